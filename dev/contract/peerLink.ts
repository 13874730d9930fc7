import type { PeerLink, PeerListener, PeerSocket } from '@/types/device/peerLink';

import { fails, same, sameBytes, someBytes, type Checks } from './check';

const LOOPBACK = '127.0.0.1';

interface Ends {
  listener: PeerListener;
  host: PeerSocket;
  guest: PeerSocket;
}

/** Closes every end afterwards, so one that the job has closed is closed twice. */
async function connected(peerLink: PeerLink, job: (ends: Ends) => Promise<void>) {
  let accept!: (socket: PeerSocket) => void;
  const accepted = new Promise<PeerSocket>((resolve) => (accept = resolve));
  const listener = await peerLink.serve(LOOPBACK, accept);
  const ends = { listener, guest: await peerLink.connect(LOOPBACK, listener.port), host: await accepted };
  await job(ends).finally(() => Object.values(ends).forEach((end) => end.close()));
}

async function receive(socket: PeerSocket, count: number) {
  const bytes: number[] = [];
  for (let chunk; bytes.length < count && (chunk = await socket.receive());) chunk.forEach((byte) => bytes.push(byte));
  return bytes;
}

async function carry(from: PeerSocket, to: PeerSocket, count: number) {
  const [arrived] = await Promise.all([receive(to, count), from.send(someBytes(count))]);
  sameBytes(arrived, someBytes(count));
}

export const peerLinkChecks: Checks = {
  'a socket carries bytes both ways, whole and in order': ({ peerLink }) =>
    connected(peerLink, async ({ host, guest }) => {
      await carry(host, guest, 3);
      await carry(guest, host, 300_000);
    }),

  'what was sent before a close arrives, and then neither side can send': ({ peerLink }) =>
    connected(peerLink, async ({ host, guest }) => {
      await guest.send(someBytes(3));
      guest.close();
      sameBytes(await receive(host, Infinity), someBytes(3));
      for (const socket of [guest, host]) {
        same(await socket.receive(), null);
        await fails(socket.send(someBytes(3)));
      }
    }),

  'a closed listener keeps its guest and takes no other': ({ peerLink }) =>
    connected(peerLink, async ({ listener, host, guest }) => {
      listener.close();
      await carry(guest, host, 3);
      await fails(peerLink.connect(LOOPBACK, listener.port));
    }),

  async 'on Wi-Fi, the phone knows its IPv4 address'({ network }) {
    same((await network.wifiAddress())?.replace(/\d+/g, 'n'), 'n.n.n.n');
  },
};
