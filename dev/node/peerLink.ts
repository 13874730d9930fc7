import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import type { PeerLink, PeerSocket } from '@/types/device/peerLink';
import { createInbox } from '@/utils/inbox';
import type { Script } from '../standIns/script';

const LOOPBACK = '127.0.0.1';

function peerSocket(socket: Socket): PeerSocket {
  const inbox = createInbox();
  socket.setNoDelay();
  socket.on('data', (chunk: Buffer) => inbox.push(new Uint8Array(chunk)));
  socket.on('error', inbox.end).on('close', inbox.end);
  return {
    send: (bytes) =>
      new Promise((resolve, reject) => socket.write(bytes, (error) => (error ? reject(error) : resolve()))),
    receive: inbox.receive,
    close: () => void socket.destroy(),
  };
}

/** Real TCP. It listens on loopback whatever address it is given, and opens no socket to any other. */
export const createLoopbackLink = (script: Script): PeerLink => ({
  async serve(_address, onSocket) {
    const server = createServer((socket) => onSocket(peerSocket(socket))).listen(0, LOOPBACK);
    await once(server, 'listening');
    return { port: (server.address() as AddressInfo).port, close: () => void server.close() };
  },
  async connect(address, port) {
    if (address !== LOOPBACK || script.get().wifi === null) throw new Error(`No route to ${address}`);
    const socket = connect(port, LOOPBACK);
    await once(socket, 'connect');
    return peerSocket(socket);
  },
});
