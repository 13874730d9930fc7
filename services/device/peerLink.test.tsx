import { connection, nativeCrashes, TcpSockets } from '@/dev/native/network';

import { network } from './network';
import { peerLink } from './peerLink';

const HERE = '127.0.0.1';
const hello = Uint8Array.of(1, 2, 3);
const opened = [];

async function pair() {
  let accept;
  const accepted = new Promise((resolve) => (accept = resolve));
  const listener = await peerLink.serve(HERE, accept);
  const client = await peerLink.connect(HERE, listener.port);
  const ends = { listener, client, server: await accepted };
  opened.push(...Object.values(ends));
  return ends;
}

afterEach(() => {
  opened.splice(0).forEach((end) => end.close());
  Object.assign(connection, { defaultNetwork: 'wifi', wifiAddress: HERE });
  jest.restoreAllMocks();
  expect(nativeCrashes.splice(0)).toEqual([]);
});

test('a send that is never confirmed fails when the peer goes', async () => {
  const { client, server } = await pair();
  jest.spyOn(TcpSockets, 'write').mockImplementation(() => {});
  const sending = client.send(hello);
  server.close();
  await expect(sending).rejects.toThrow('closed');
});

test.each([
  ['on Wi-Fi', 'wifi', HERE, undefined],
  ['on Wi-Fi that has no internet', 'cellular', HERE, 'wifi'],
  ['that is the hotspot', 'cellular', '0.0.0.0', undefined],
])('a phone %s connects under a time limit, by the right interface', async (_, defaultNetwork, wifiAddress, named) => {
  Object.assign(connection, { defaultNetwork, wifiAddress });
  const connect = jest.spyOn(TcpSockets, 'connect');
  await pair();
  const options = connect.mock.calls[0][3];
  expect([options.connectTimeout, options.interface]).toEqual([10_000, named]);
});

test('learns the Wi-Fi address without probing the internet', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('offline'));
  expect(await network.wifiAddress()).toBe(HERE);
  connection.wifiAddress = '0.0.0.0';
  expect(await network.wifiAddress()).toBeNull();
  expect(fetch).not.toHaveBeenCalled();
});
