import { bytesToHex, hexToBytes } from '@noble/hashes/utils';
import { z } from 'zod';

export const SECRET_BYTES = 32;

export interface Pairing {
  address: string;
  port: number;
  secret: Uint8Array;
}

const CODE = /^SUVADI:([\d.]{7,15}):([1-9]\d{0,4}):([0-9A-F]{64})$/;
const LOCAL_RANGES = /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\./;

/** A private, link-local or loopback IPv4 address, in the one spelling that every resolver reads alike. */
export const isLocalAddress = (address: string) => z.ipv4().safeParse(address).success && LOCAL_RANGES.test(address);

/** Capitals and digits alone make a coarser QR code, which a cheap camera reads sooner. */
export const pairingCode = ({ address, port, secret }: Pairing) =>
  `SUVADI:${address}:${port}:${bytesToHex(secret).toUpperCase()}`;

/** `null` unless the text is one of our codes and points into a local network. */
export function parsePairingCode(text: string): Pairing | null {
  const [, address, port, secret] = CODE.exec(text) ?? [];
  if (!address || !secret || !isLocalAddress(address) || Number(port) > 65_535) return null;
  return { address, port: Number(port), secret: hexToBytes(secret) };
}
