const CHUNK = 65_536;

export interface Snapshot {
  size: number;
  /** A missing chunk reads as zeros. */
  chunks: readonly (Uint8Array | undefined)[];
}

/** A file in chunks that are copied on write, so that two snapshots share every chunk that did not change. */
export class MemoryFile {
  size = 0;
  private chunks: (Uint8Array | undefined)[] = [];
  private unshared = new WeakSet<Uint8Array>();

  /** Fills `target`, with zeros past the end of the file. */
  read(target: Uint8Array, offset: number): void {
    target.fill(0);
    for (const [index, start, part] of split(target, offset)) {
      part.set(this.chunks[index]?.subarray(start, start + part.length) ?? []);
    }
  }

  write(source: Uint8Array, offset: number): void {
    for (const [index, start, part] of split(source, offset)) this.writable(index).set(part, start);
    this.size = Math.max(this.size, offset + source.length);
  }

  truncate(size: number): void {
    this.size = size;
    this.chunks.length = Math.ceil(size / CHUNK);
    if (size % CHUNK) this.writable(this.chunks.length - 1).fill(0, size % CHUNK);
  }

  snapshot(): Snapshot {
    this.unshared = new WeakSet();
    return { size: this.size, chunks: [...this.chunks] };
  }

  restore({ size, chunks }: Snapshot): this {
    this.size = size;
    this.chunks = [...chunks];
    return this;
  }

  private writable(index: number): Uint8Array {
    const chunk = this.chunks[index];
    if (chunk && this.unshared.has(chunk)) return chunk;
    const copy = chunk?.slice() ?? new Uint8Array(CHUNK);
    this.chunks[index] = copy;
    this.unshared.add(copy);
    return copy;
  }
}

function* split(bytes: Uint8Array, offset: number): Generator<[index: number, start: number, part: Uint8Array]> {
  for (let done = 0; done < bytes.length;) {
    const start = (offset + done) % CHUNK;
    const part = bytes.subarray(done, done + CHUNK - start);
    yield [Math.floor((offset + done) / CHUNK), start, part];
    done += part.length;
  }
}
