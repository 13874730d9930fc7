export interface PictureSize {
  width: number;
  height: number;
}

/** Pixels in memory, turned upright. */
export interface Picture extends PictureSize {
  /** A JPEG of this size in base64, with none of the source's metadata. `quality` is from 0 to 1. It leaves no file. */
  toJpeg(size: PictureSize, quality: number): Promise<string>;
  release(): void;
}

export interface Pictures {
  /** Takes a path from `Files`. `null` when the file is not a picture that this phone can read. */
  open(path: string): Promise<Picture | null>;
}
