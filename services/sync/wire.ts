import type { PeerSocket } from '@/types/device/peerLink';
import { Refusal } from '@/utils/refusal';

export const IDLE_MS = 60_000;

export const cutOff = () => new Refusal('sync.cut');
export const garbled = () => new Refusal('sync.garbled');

/** Reads a socket in exact lengths, and ends it when nothing has moved for a minute. */
export function wireOver(socket: PeerSocket) {
  let unread: Uint8Array = new Uint8Array();

  function unlessIdle<Value>(work: Promise<Value>) {
    return new Promise<Value>((resolve, reject) => {
      const timer = setTimeout(() => {
        socket.close();
        reject(cutOff());
      }, IDLE_MS);
      work.then(resolve, () => reject(cutOff())).finally(() => clearTimeout(timer));
    });
  }

  return {
    write: (bytes: Uint8Array) => unlessIdle(socket.send(bytes)),
    async read(count: number) {
      const bytes = new Uint8Array(count);
      for (let filled = 0; filled < count;) {
        const chunk = unread.length > 0 ? unread : await unlessIdle(socket.receive());
        if (!chunk) throw cutOff();
        const part = chunk.subarray(0, count - filled);
        bytes.set(part, filled);
        filled += part.length;
        unread = chunk.subarray(part.length);
      }
      return bytes;
    },
  };
}
