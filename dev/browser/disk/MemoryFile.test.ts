import fc from 'fast-check';
import { MemoryFile } from './MemoryFile';

const place = fc.oneof(fc.nat(200_000), fc.constantFrom(0, 65_535, 65_536, 131_072));
const step = fc.record({ cut: fc.boolean(), offset: place, length: place, byte: fc.integer({ min: 1, max: 255 }) });

function contents(file) {
  const bytes = Buffer.alloc(file.size, 9);
  file.read(bytes, 0);
  return bytes;
}

test('each snapshot keeps what a plain buffer held at the time, through later writes and cuts', () => {
  fc.assert(
    fc.property(fc.array(step), (steps) => {
      const file = new MemoryFile();
      let plain = Buffer.alloc(0);
      const history = steps.map(({ cut, offset, length, byte }) => {
        if (cut) {
          file.truncate(offset);
          plain = Buffer.concat([plain], offset);
        } else {
          file.write(Buffer.alloc(length, byte), offset);
          plain = Buffer.concat([plain], Math.max(plain.length, offset + length)).fill(byte, offset, offset + length);
        }
        return { snapshot: file.snapshot(), expected: plain };
      });
      for (const { snapshot, expected } of history) {
        expect(contents(new MemoryFile().restore(snapshot)).equals(expected)).toBe(true);
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
