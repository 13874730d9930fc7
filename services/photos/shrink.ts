import { shrunkTo } from '@/rules/photos';
import type { Picture } from '@/types/device/pictures';

const AIMED_BYTES = 220 * 1024;

/** Tried in turn until one is small enough. Small print needs pixels more than it needs quality. */
const STEPS = [
  { pixels: 3_000_000, quality: 0.6 },
  { pixels: 3_000_000, quality: 0.4 },
  { pixels: 2_000_000, quality: 0.4 },
  { pixels: 2_000_000, quality: 0.25 },
  { pixels: 1_200_000, quality: 0.25 },
  { pixels: 500_000, quality: 0.25 },
];
const THUMBNAIL = { pixels: 50_000, quality: 0.5 };

/** The two JPEGs that are kept, in base64. */
export async function shrink(picture: Picture) {
  const encode = ({ pixels, quality }: typeof THUMBNAIL) => picture.toJpeg(shrunkTo(picture, pixels), quality);
  let image = '';
  for (const step of STEPS) {
    image = await encode(step);
    if ((image.length * 3) / 4 <= AIMED_BYTES) break;
  }
  return { image, thumbnail: await encode(THUMBNAIL) };
}
