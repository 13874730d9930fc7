import jsQR from 'jsqr';

const SIDE = 900;
const MARGIN = 40;

export async function decodePicture(picture: Blob): Promise<string | undefined> {
  const image = Object.assign(new Image(), { src: URL.createObjectURL(picture) });
  await image.decode().finally(() => URL.revokeObjectURL(image.src));
  const zoom = (SIDE - 2 * MARGIN) / Math.max(image.width, image.height);
  const canvas = new OffscreenCanvas(SIDE, SIDE).getContext('2d')!;
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, SIDE, SIDE);
  canvas.drawImage(image, MARGIN, MARGIN, image.width * zoom, image.height * zoom);
  return jsQR(canvas.getImageData(0, 0, SIDE, SIDE).data, SIDE, SIDE)?.data;
}
