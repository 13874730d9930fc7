import type { PeerLink, PeerSocket } from '@/types/device/peerLink';
import { createInbox } from '@/utils/inbox';
import type { Script } from '../standIns/script';

interface Call {
  wifi: string | null;
  address: string;
  port: number;
  /** The name of the channel that carries the answer, and then the bytes. */
  line: string;
}

const NO_ANSWER_MS = 5000;

function socketOver(line: BroadcastChannel, script: Script): PeerSocket {
  const inbox = createInbox();
  const { wifi } = script.get();
  let open = true;
  const stopWatchingWifi = script.subscribe(() => script.get().wifi !== wifi && close());

  function close() {
    if (!open) return;
    open = false;
    line.postMessage(null);
    line.close();
    inbox.end();
    stopWatchingWifi();
    window.removeEventListener('pagehide', close);
  }

  window.addEventListener('pagehide', close);
  line.onmessage = ({ data }: MessageEvent<Uint8Array | null>) => (data ? inbox.push(data) : close());
  return { send: async (bytes) => line.postMessage(bytes.slice()), receive: inbox.receive, close };
}

/** Joins tabs whose phones are on the same scripted Wi-Fi. It opens no real socket. */
export function createTabLink(ownAddress: string, script: Script): PeerLink {
  const air = new BroadcastChannel('suvadi.wifi');
  // A channel does not hear itself, and a phone can call its own address.
  const caller = new BroadcastChannel(air.name);
  const listeners = new Map<number, (socket: PeerSocket) => void>();

  air.onmessage = ({ data: call }: MessageEvent<Call>) => {
    if (call.address !== ownAddress) return;
    const onSocket = call.wifi !== null && call.wifi === script.get().wifi && listeners.get(call.port);
    const line = new BroadcastChannel(call.line);
    line.postMessage(Boolean(onSocket));
    if (onSocket) onSocket(socketOver(line, script));
    else line.close();
  };

  return {
    async serve(_address, onSocket) {
      const port = 49_152 + Math.floor(Math.random() * 16_384);
      listeners.set(port, onSocket);
      return { port, close: () => void listeners.delete(port) };
    },
    connect: (address, port) =>
      new Promise((resolve, reject) => {
        const line = new BroadcastChannel(`suvadi.line.${crypto.randomUUID()}`);
        const timer = setTimeout(() => settle(false), NO_ANSWER_MS);
        function settle(accepted: boolean) {
          clearTimeout(timer);
          if (accepted) return resolve(socketOver(line, script));
          line.close();
          reject(new Error(`Cannot reach ${address}:${port}`));
        }
        line.onmessage = ({ data }: MessageEvent<boolean>) => settle(data);
        caller.postMessage({ wifi: script.get().wifi, address, port, line: line.name } satisfies Call);
      }),
  };
}
