import { isLocalAddress, pairingCode, parsePairingCode } from './pairingCode';

const secret = Uint8Array.from({ length: 32 }, (_, index) => index * 7);
const code = (address, port = 50_000) => pairingCode({ address, port, secret });

test.each(['10.0.0.1', '172.16.0.1', '172.20.10.2', '172.31.255.254', '192.168.43.17', '169.254.3.4', '127.0.0.1'])(
  'a code for %s reads back whole',
  (address) => expect(parsePairingCode(code(address))).toEqual({ address, port: 50_000, secret }),
);

test.each([
  ...['203.0.113.5', '172.15.0.1', '172.32.0.1', '192.169.0.1', '100.64.0.1', '101.0.0.1', '0.0.0.0', '224.0.0.1'],
  ...['010.0.0.1', '10.0.0', '10.0.0.256', '10.0.0.1.example', '10.0.0.1\n', '167772161', 'localhost', '::1', ''],
])('%j is not a local address', (address) => {
  expect(isLocalAddress(address)).toBe(false);
  expect(parsePairingCode(code(address))).toBeNull();
});

test.each([
  code('10.0.0.1', 0),
  code('10.0.0.1', 65_536),
  code('10.0.0.1').slice(0, -1),
  `${code('10.0.0.1')}0`,
  'upi://pay',
  '',
])('%j is not our code', (text) => expect(parsePairingCode(text)).toBeNull());
