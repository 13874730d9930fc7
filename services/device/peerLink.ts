import type TcpSockets from 'react-native-tcp-socket';

import type { PeerLink } from '@/types/device/peerLink';

import { bypassesWifi } from './network';
import { peerSocket } from './peerSocket';

const CONNECT_MS = 10_000;

// The library touches native code as it loads, so it waits for a sync: a fault in it must not stop the app starting.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const tcp = (): typeof TcpSockets => require('react-native-tcp-socket');

export const peerLink: PeerLink = {
  serve: (address, onSocket) =>
    new Promise((resolve, reject) => {
      // Closing twice throws natively on Android, where JavaScript cannot catch it.
      let closed = false;
      const server = tcp().createServer((socket) => (closed ? socket.destroy() : onSocket(peerSocket(socket))));
      const close = () => {
        if (!closed) server.close();
        closed = true;
      };
      server.on('error', (error) => {
        closed = true;
        reject(error);
      });
      server.listen({ host: address, port: 0 }, () => resolve({ port: server.address()!.port, close }));
    }),

  async connect(address, port) {
    // Naming the interface fails on a phone that is the hotspot, and elsewhere binds the whole app to that network.
    const route = (await bypassesWifi()) ? { interface: 'wifi' as const } : {};
    return new Promise((resolve, reject) => {
      const options = { host: address, port, connectTimeout: CONNECT_MS, ...route };
      const socket = tcp().createConnection(options, () => resolve(peerSocket(socket)));
      socket.on('error', reject);
      socket.on('close', () => reject(new Error('The connection closed before it opened.')));
    });
  },
};
