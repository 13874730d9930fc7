import type { HeadlessDevice } from '@/types/device';

import { same, type Checks } from './check';

const PLACE = '10.7870N';
/** Stored 64 by 32, with an Exif block that names the place and says to turn it a quarter. */
const SIDEWAYS_JPEG =
  '/9j/4QBARXhpZgAATU0AKgAAAAgAAgEOAAIAAAASAAAAJgESAAMAAAABAAYAAAAAAAAxMC43ODcwTiA3OS4xMzc4RQD/4AAQSkZJRgABAQAAAQABAAD/2wBDAA0JCgsKCA0LCgsODg0PEyAVExISEyccHhcgLikxMC4pLSwzOko+MzZGNywtQFdBRkxOUlNSMj5aYVpQYEpRUk//2wBDAQ4ODhMREyYVFSZPNS01T09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT0//wAARCAAgAEADASIAAhEBAxEB/8QAFgABAQEAAAAAAAAAAAAAAAAAAAgH/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/EABQBAQAAAAAAAAAAAAAAAAAAAAD/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwDMAAAAU6AAACYgAAAU6AAAD//Z';

async function open({ files, pictures }: HeadlessDevice, name: string, base64: string) {
  const path = files.pathOf('scratch', name);
  const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
  await files.write(path, bytes);
  return pictures.open(path);
}

export const pictureChecks: Checks = {
  async 'a photo is turned upright, and resized without its place'(device) {
    const photo = (await open(device, 'photo', SIDEWAYS_JPEG))!;
    same([photo.width, photo.height], [32, 64]);
    const jpeg = await photo.toJpeg({ width: 16, height: 32 }, 0.8).finally(photo.release);
    same([atob(SIDEWAYS_JPEG).includes(PLACE), atob(jpeg).includes(PLACE)], [true, false]);
    const small = (await open(device, 'small', jpeg))!;
    same([small.width, small.height], [16, 32]);
    small.release();
  },

  async 'a file that is not a picture is no error'(device) {
    same(await open(device, 'words', btoa('Only words')), null);
  },
};
