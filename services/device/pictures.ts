import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { Picture, Pictures, PictureSize } from '@/types/device/pictures';

import { clear, fileAt } from './paths';

type Source = Parameters<typeof ImageManipulator.manipulate>[0];

/** The library turns a picture upright as it loads it. */
function render(source: Source, size?: PictureSize) {
  const context = ImageManipulator.manipulate(source);
  if (size) context.resize(size);
  return context.renderAsync().finally(() => context.release());
}

export async function pictureFrom(source: Source): Promise<Picture> {
  const whole = await render(source);
  return {
    width: whole.width,
    height: whole.height,
    async toJpeg(size, compress) {
      const resized = await render(whole, size);
      try {
        return (await resized.saveAsync({ format: SaveFormat.JPEG, compress, base64: true })).base64!;
      } finally {
        resized.release();
        // The library cannot encode without also writing a file.
        clear(new Directory(Paths.cache, 'ImageManipulator'));
      }
    },
    release: () => whole.release(),
  };
}

export const pictures: Pictures = { open: (path) => pictureFrom(fileAt(path).uri).catch(() => null) };
