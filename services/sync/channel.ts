// The handshake and the frames: see docs/sync.md. They stay the same in every format.
import { hkdf } from '@noble/hashes/hkdf';
import { sha256 } from '@noble/hashes/sha2';
import { bytesToHex, bytesToUtf8, concatBytes, createView, utf8ToBytes } from '@noble/hashes/utils';
import { z } from 'zod';

import type { PeerSocket } from '@/types/device/peerLink';
import type { Crypto } from '@/types/device/security';

import { garbled, wireOver } from './wire';

export const MAX_FRAME_BYTES = 8 * 2 ** 20;
/** Until the other side has shown that it knows the secret. */
const MAX_FIRST_FRAME_BYTES = 1024;
const GREETING_BYTES = 32;

/** The host shows the code and the guest scans it. */
export type Role = 'host' | 'guest';

export interface Channel {
  role: Role;
  /** The same on both phones, and new for each connection. */
  token: string;
  send(message: unknown): Promise<void>;
  /** The next message, which must pass the rule. */
  receive<Message>(rule: z.ZodType<Message>): Promise<Message>;
  close(): void;
}

function bigEndian(value: number, length: number) {
  const bytes = new Uint8Array(length);
  createView(bytes).setUint32(length - 4, value);
  return bytes;
}

const proofRule = z.literal('suvadi');

/** Resolves once each side has proved to the other that it knows the secret. The guest proves it first. */
export async function openChannel(crypto: Crypto, socket: PeerSocket, secret: Uint8Array, role: Role) {
  const wire = wireOver(socket);
  const hosting = role === 'host';
  const mine = crypto.randomBytes(GREETING_BYTES);
  if (!hosting) await wire.write(mine);
  const theirs = await wire.read(GREETING_BYTES);
  if (hosting) await wire.write(mine);

  const keys = hkdf(sha256, secret, hosting ? concatBytes(theirs, mine) : concatBytes(mine, theirs), 'suvadi sync', 80);
  const [guestKey, hostKey] = [keys.slice(0, 32), keys.slice(32, 64)];
  const [sendKey, receiveKey] = hosting ? [hostKey, guestKey] : [guestKey, hostKey];
  let sent = 0;
  let received = 0;

  const channel: Channel = {
    role,
    token: bytesToHex(keys.slice(64)),
    async send(message) {
      const sealed = await crypto.seal(sendKey, bigEndian(sent++, 12), utf8ToBytes(JSON.stringify(message)));
      await wire.write(concatBytes(bigEndian(sealed.length, 4), sealed));
    },
    async receive(rule) {
      const length = createView(await wire.read(4)).getUint32(0);
      if (length > (received === 0 ? MAX_FIRST_FRAME_BYTES : MAX_FRAME_BYTES)) throw garbled();
      const sealed = await wire.read(length);
      try {
        return rule.parse(JSON.parse(bytesToUtf8(await crypto.unseal(receiveKey, bigEndian(received++, 12), sealed))));
      } catch {
        throw garbled();
      }
    },
    close: () => socket.close(),
  };

  if (!hosting) await channel.send(proofRule.value);
  await channel.receive(proofRule);
  if (hosting) await channel.send(proofRule.value);
  return channel;
}
