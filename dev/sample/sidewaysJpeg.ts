/** 64 by 32 as stored, with its left half black. */
const PIXELS = Buffer.from(
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAA0JCgsKCA0LCgsODg0PEyAVExISEyccHhcgLikxMC4pLSwzOko+MzZGNywtQFdBRkxOUlNSMj5aYVpQYEpRUk//2wBDAQ4ODhMREyYVFSZPNS01T09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT09PT0//wAARCAAgAEADASIAAhEBAxEB/8QAFgABAQEAAAAAAAAAAAAAAAAAAAgH/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/EABQBAQAAAAAAAAAAAAAAAAAAAAD/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwDMAAAAU6AAACYgAAAU6AAAD//Z',
  'base64',
);

export const PLACE_TAKEN = '10.7870N 79.1378E';

/** An Exif block of two entries: a description, which is the place, and "turn a quarter clockwise". */
function exif() {
  const entries = '0002' + '010e00020000001200000026' + '011200030000000100060000' + '00000000';
  const body = Buffer.concat([
    Buffer.from(`4578696600004d4d002a00000008${entries}`, 'hex'),
    Buffer.from(`${PLACE_TAKEN}\0`),
  ]);
  return Buffer.concat([Buffer.of(0xff, 0xe1, 0, body.length + 2), body]);
}

/** A JPEG as a phone's camera leaves it: on its side, and saying where it was taken. */
export const sidewaysJpeg = (jpeg: Buffer = PIXELS) => Buffer.concat([jpeg.subarray(0, 2), exif(), jpeg.subarray(2)]);
