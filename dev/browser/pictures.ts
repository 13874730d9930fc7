import type { Files } from '@/types/device/files';
import type { Picture, Pictures } from '@/types/device/pictures';

/** The browser turns a picture upright as it decodes it, and a canvas holds nothing but pixels. */
export async function pictureFrom(source: ImageBitmapSource): Promise<Picture> {
  const bitmap = await createImageBitmap(source);
  return {
    width: bitmap.width,
    height: bitmap.height,
    async toJpeg({ width, height }, quality) {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const pen = canvas.getContext('2d')!;
      pen.imageSmoothingQuality = 'high';
      pen.drawImage(bitmap, 0, 0, width, height);
      return canvas.toDataURL('image/jpeg', quality).split(',')[1]!;
    },
    release: () => bitmap.close(),
  };
}

export const createBrowserPictures = (files: Files): Pictures => ({
  open: async (path) => pictureFrom(new Blob([(await files.read(path)).slice()])).catch(() => null),
});
