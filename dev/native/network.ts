import { connect, createServer, type AddressInfo, type Server, type Socket } from 'node:net';
import { DeviceEventEmitter } from 'react-native';

const LOOPBACK = '127.0.0.1';
const listenable = { addListener() {}, removeListeners() {} };

export const connection = { defaultNetwork: 'wifi', wifiAddress: LOOPBACK };

export const RNCNetInfo = {
  ...listenable,
  configure() {},
  getCurrentState: async (asked?: string) => ({
    type: asked ?? connection.defaultNetwork,
    isConnected: true,
    details: { ipAddress: connection.wifiAddress },
  }),
};

/** Calls that throw on a native thread on Android, and so end the app. */
export const nativeCrashes: string[] = [];

const sockets = new Map<number, Socket>();
const servers = new Map<number, Server>();
let lastAcceptedId = 0;

const emit = (event: string, id: number, rest = {}) => DeviceEventEmitter.emit(event, { id, connection: {}, ...rest });

function loopback(host: string) {
  if (host !== LOOPBACK) throw new Error('Tests talk only on loopback.');
  return host;
}

function adopt(id: number, socket: Socket) {
  sockets.set(id, socket);
  socket.on('connect', () => emit('connect', id));
  socket.on('data', (bytes) => emit('data', id, { data: bytes.toString('base64') }));
  socket.on('end', () => emit('end', id));
  socket.on('error', ({ message }) => emit('error', id, { error: message }));
}

function destroy(id: number) {
  sockets.get(id)?.destroy();
  if (sockets.delete(id)) void Promise.resolve().then(() => emit('close', id));
}

/** react-native-tcp-socket's Android half, the less forgiving of its two, over real TCP. */
export const TcpSockets = {
  ...listenable,
  connect: (id: number, host: string, port: number) =>
    adopt(id, connect({ host: loopback(host), port, allowHalfOpen: true })),
  end: destroy,
  destroy,

  write(id: number, base64: string, msgId: number) {
    if (!sockets.has(id)) nativeCrashes.push(`No socket with id ${id}`);
    sockets.get(id)?.write(base64, 'base64', (error) => emit('written', id, { msgId, err: error?.message }));
  },

  listen(id: number, { host, port }: { host: string; port: number }) {
    const server = createServer({ allowHalfOpen: true }, (socket) => {
      adopt(--lastAcceptedId, socket);
      emit('connection', id, { info: { id: lastAcceptedId, connection: {} } });
    });
    servers.set(id, server);
    server.listen(port, loopback(host), () =>
      emit('listening', id, { connection: { localAddress: host, localPort: (server.address() as AddressInfo).port } }),
    );
  },

  close(id: number) {
    servers.get(id)?.close();
    if (!servers.delete(id)) nativeCrashes.push(`No server socket with id ${id}`);
  },
};
