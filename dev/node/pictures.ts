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

export const nodePictures: Pictures = {
  async open(path) {
    const whole = await read(readFileSync(path)).catch(() => null);
    if (!whole) return null;
    const { width, height, data } = whole.bitmap;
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
