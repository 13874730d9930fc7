/** Turns bytes that are pushed as they arrive into a socket's `receive`. */
export function createInbox() {
  const chunks: Uint8Array[] = [];
  const readers: ((chunk: Uint8Array | null) => void)[] = [];
  let ended = false;
  return {
    push(chunk: Uint8Array) {
      if (ended) return;
      const reader = readers.shift();
      if (reader) reader(chunk);
      else chunks.push(chunk);
    },
    end() {
      ended = true;
      readers.splice(0).forEach((reader) => reader(null));
    },
    receive: async (): Promise<Uint8Array | null> =>
      chunks.shift() ?? (ended ? null : new Promise((resolve) => readers.push(resolve))),
  };
}
