import { isLocalAddress, pairingCode, parsePairingCode, SECRET_BYTES, type Pairing } from '@/rules/pairingCode';
import type { HeadlessDevice } from '@/types/device';
import type { PeerListener, PeerSocket } from '@/types/device/peerLink';
import { Refusal } from '@/utils/refusal';

import { openChannel, type Channel } from './channel';

/** Connections that have proved nothing yet. One more pushes the oldest out. */
const MAX_CALLERS = 16;
const CONNECT_TRIES = 3;
const RETRY_MS = 1000;

const apart = () => new Refusal('sync.sameWifi');

function onAbort(signal: AbortSignal, act: () => void) {
  if (signal.aborted) act();
  else signal.addEventListener('abort', act);
}

/** Listens until one phone proves that it has read the code. Aborting ends the listening, and later the channel. */
export async function awaitGuest(
  { network, peerLink, crypto }: HeadlessDevice,
  showCode: (code: string) => void,
  signal: AbortSignal,
) {
  const address = await network.wifiAddress();
  if (!address || !isLocalAddress(address)) throw apart();
  const secret = crypto.randomBytes(SECRET_BYTES);
  const callers = new Set<PeerSocket>();
  let listening: Promise<PeerListener> | undefined;
  let open = true;

  function dismiss(socket: PeerSocket) {
    callers.delete(socket);
    socket.close();
  }

  try {
    return await new Promise<Channel>((resolve, reject) => {
      async function greet(socket: PeerSocket) {
        if (callers.size === MAX_CALLERS) dismiss([...callers][0]!);
        callers.add(socket);
        const channel = open && (await openChannel(crypto, socket, secret, 'host').catch(() => null));
        if (!channel || !open) return dismiss(socket);
        open = false;
        callers.delete(socket);
        onAbort(signal, channel.close);
        resolve(channel);
      }
      onAbort(signal, () => reject(new Refusal('sync.cut')));
      listening = peerLink.serve(address, greet);
      listening.then(
        ({ port }) => !signal.aborted && showCode(pairingCode({ address, port, secret })),
        () => reject(apart()),
      );
    });
  } finally {
    open = false;
    callers.forEach(dismiss);
    (await listening?.catch(() => null))?.close();
  }
}

/** Keeps trying while the phone's question about the local network covers the app, and a few times more. */
async function connectOnceAllowed({ peerLink, lifecycle }: HeadlessDevice, pairing: Pairing, signal: AbortSignal) {
  let triesLeft = CONNECT_TRIES;
  const stopFollowing = lifecycle.onChange((phase) => {
    triesLeft = { active: CONNECT_TRIES, inactive: Infinity, background: 0 }[phase];
  });
  try {
    while (triesLeft-- > 0 && !signal.aborted) {
      const socket = await peerLink.connect(pairing.address, pairing.port).catch(() => null);
      if (socket) return socket;
      await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
    }
    throw new Refusal('sync.localNetwork');
  } finally {
    stopFollowing();
  }
}

/** Connects to the phone that shows this code. It needs no Wi-Fi address of its own, so a hotspot can do it. */
export async function joinHost(device: HeadlessDevice, code: string, signal: AbortSignal) {
  const pairing = parsePairingCode(code);
  if (!pairing) throw new Refusal('sync.notOurCode');
  const socket = device.network.needsPermission()
    ? await connectOnceAllowed(device, pairing, signal)
    : await device.peerLink.connect(pairing.address, pairing.port).catch(() => Promise.reject(apart()));
  try {
    onAbort(signal, () => socket.close());
    return await openChannel(device.crypto, socket, pairing.secret, 'guest');
  } catch {
    socket.close();
    throw apart();
  }
}
