/** A byte stream to the other phone. Framing, encryption and time limits belong to the sync protocol. */
export interface PeerSocket {
  /** Resolves once the bytes are written; rejects if the socket closes first. */
  send(bytes: Uint8Array): Promise<void>;
  /** The next bytes to arrive, in chunks of any size, or `null` once the socket has closed. */
  receive(): Promise<Uint8Array | null>;
  /** Safe to call more than once. */
  close(): void;
}

export interface PeerListener {
  port: number;
  /** Stops accepting. Safe to call more than once. */
  close(): void;
}

export interface PeerLink {
  serve(address: string, onSocket: (socket: PeerSocket) => void): Promise<PeerListener>;
  connect(address: string, port: number): Promise<PeerSocket>;
}

export interface Network {
  /** This phone's address on Wi-Fi; `null` with no Wi-Fi, and on the phone that is the hotspot. */
  wifiAddress(): Promise<string | null>;
  /** iOS asks for "Local Network" at the first connection, fails every one until allowed, and never tells the answer. */
  needsPermission(): boolean;
}
