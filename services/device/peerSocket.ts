import type TcpSockets from 'react-native-tcp-socket';

import type { PeerSocket } from '@/types/device/peerLink';
import { createInbox } from '@/utils/inbox';

const closedError = () => new Error('The connection is closed.');

export function peerSocket(socket: TcpSockets.Socket): PeerSocket {
  const inbox = createInbox();
  const unsent = new Set<(error: Error) => void>();
  // Writing after either side has ended throws natively on Android, where JavaScript cannot catch it.
  let closed = false;

  function end() {
    closed = true;
    inbox.end();
    unsent.forEach((reject) => reject(closedError()));
    unsent.clear();
  }
  // A plain copy: the library's Buffer has a `slice` that shares its bytes.
  socket.on('data', (chunk) => inbox.push(new Uint8Array(chunk as Uint8Array)));
  socket.on('end', end).on('error', end).on('close', end);

  return {
    send: (bytes) =>
      new Promise((resolve, reject) => {
        if (closed) throw closedError();
        unsent.add(reject);
        socket.write(bytes, undefined, (error) => {
          unsent.delete(reject);
          if (error) reject(error);
          else resolve();
        });
      }),

    receive: inbox.receive,

    close() {
      if (!closed) socket.destroy();
      end();
    },
  };
}
