import { fileURLToPath } from 'node:url';

import { nodePictures } from '@/dev/node/pictures';
import type { Picture, PictureSize } from '@/types/device/pictures';

import { cacheCopy } from './dialogs';
import { codedError } from './platform';

/** The bitmaps and contexts that have not been released. */
export const heldNatively = new Set<object>();

class SharedObject {
  constructor() {
    heldNatively.add(this);
  }
  release() {
    heldNatively.delete(this);
  }
}

class ImageRef extends SharedObject {
  constructor(
    public picture: Picture,
    public width: number,
    public height: number,
  ) {
    super();
  }
  async saveAsync({ compress = 1, base64 = false }) {
    const jpeg = await this.picture.toJpeg(this, compress);
    return { uri: cacheCopy('ImageManipulator', jpeg), base64: base64 ? jpeg : null };
  }
}

class Context extends SharedObject {
  size?: PictureSize;
  constructor(public source: string | ImageRef) {
    super();
  }
  resize(size: PictureSize) {
    this.size = size;
    return this;
  }
  async renderAsync() {
    const { source } = this;
    if (typeof source !== 'string' && !heldNatively.has(source)) throw codedError('ERR_USING_RELEASED_SHARED_OBJECT');
    const picture = typeof source === 'string' ? await nodePictures.open(fileURLToPath(source)) : source.picture;
    if (!picture) throw codedError('ERR_IMAGE_LOADING_FAILED');
    const { width, height } = this.size ?? picture;
    return new ImageRef(picture, width, height);
  }
}

export const ExpoImageManipulator = { manipulate: (source: string | ImageRef) => new Context(source) };
