import jsQR from 'jsqr';

const MARGIN = 40;

export async function decodePicture(picture: Blob, side = 900): Promise<string | undefined> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(picture) });
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const zoom = (side - 2 * MARGIN) / Math.max(image.width, image.height);
  const canvas = new OffscreenCanvas(side, side).getContext('2d')!;
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, side, side);
  canvas.drawImage(image, MARGIN, MARGIN, image.width * zoom, image.height * zoom);
  return jsQR(canvas.getImageData(0, 0, side, side).data, side, side)?.data;
}
