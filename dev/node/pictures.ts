import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Pictures, PictureSize } from '@/types/device/pictures';

interface Jimp {
  bitmap: PictureSize & { data: Buffer };
  resize(width: number, height: number): Jimp;
  quality(percent: number): Jimp;
  getBufferAsync(mimeType: string): Promise<Buffer>;
}

// Loaded at its first use, since few tests have a picture.
const read = (source: Buffer | Jimp['bitmap']): Promise<Jimp> => createRequire(__filename)('jimp-compact').read(source);

/** The Exif entry for "turn a quarter clockwise". Jimp's compact build reads no Exif, and this stand-in only that. */
const SIDEWAYS = Buffer.from('01120003000000010006', 'hex');

function turned({ width, height, data }: Jimp['bitmap']) {
  const upright = Buffer.alloc(data.length);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const [x, y] = [pixel % width, Math.floor(pixel / width)];
    upright.writeUInt32BE(data.readUInt32BE(pixel * 4), (x * height + height - 1 - y) * 4);
  }
  return { width: height, height: width, data: upright };
}

export const nodePictures: Pictures = {
  async open(path) {
    const file = readFileSync(path);
    const whole = await read(file).catch(() => null);
    if (!whole) return null;
    const { width, height, data } = file.includes(SIDEWAYS) ? turned(whole.bitmap) : whole.bitmap;
    return {
      width,
      height,
      async toJpeg(size, quality) {
        const resized = (await read({ width, height, data })).resize(size.width, size.height);
        return (await resized.quality(quality * 100).getBufferAsync('image/jpeg')).toString('base64');
      },
      release() {},
    };
  },
};
