import { bytesToHex } from '@noble/hashes/utils';

import { fails, same, Skipped, type Checks } from './check';

export const securityChecks: Checks = {
  async 'the keystore keeps, replaces and forgets each secret apart'({ keystore, passphraseStore }) {
    const both = async () => [await keystore.read(), await passphraseStore.read()];
    same(await both(), [null, null]);
    await keystore.save('first');
    await keystore.save('second');
    await passphraseStore.save('ஒரு கடவுச்சொல்');
    same(await both(), ['second', 'ஒரு கடவுச்சொல்']);
    await keystore.forget();
    same(await both(), [null, 'ஒரு கடவுச்சொல்']);
  },

  async 'random bytes and ids have their shape, and do not repeat'({ crypto }) {
    const keys = [crypto.randomBytes(32), crypto.randomBytes(32)].map(bytesToHex);
    const ids = [crypto.uuid(), crypto.uuid()];
    same([keys[0]!.length, new Set([...keys, ...ids]).size], [64, 4]);
    same(ids[0]!.replace(/[0-9a-f]/g, 'x'), 'xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx');
  },

  async 'sealing gives test case 14 of the GCM specification, and an altered frame is refused'({ crypto }) {
    const [key, nonce, plain] = [new Uint8Array(32), new Uint8Array(12), new Uint8Array(16)];
    const sealed = await crypto.seal(key, nonce, plain);
    same(bytesToHex(sealed), 'cea7403d4d606b6e074ec5d3baf39d18d0d1c8a799996bf0265b98b5d48ab919');
    same(await crypto.unseal(key, nonce, sealed), plain);
    sealed[0]! ^= 1;
    await fails(crypto.unseal(key, nonce, sealed));
  },

  async 'an enrolled fingerprint is accepted'({ biometric }, user) {
    if (!(await biometric.available())) throw new Skipped();
    await user.will('giveFingerprint');
    same(await biometric.authenticate({ prompt: 'திற', cancel: 'வேண்டாம்' }), 'ok');
  },
};
