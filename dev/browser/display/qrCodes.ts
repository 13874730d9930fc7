import type { Unsubscribe } from '@/types/device/system';
import { decodePicture } from './decodePicture';

/** A tab asks `null` to look at the others' screens, and each answers with the text of the code that it shows. */
const camera = new BroadcastChannel('suvadi.camera');
const SMALLEST_CODE = 100;
const ENOUGH_PIXELS = 360;

export function showCodesToOtherTabs(): void {
  camera.addEventListener('message', async ({ data }: MessageEvent<string | null>) => {
    if (data !== null) return;
    for (const drawing of Array.from(document.querySelectorAll('svg'))) {
      const { width, height } = drawing.getBoundingClientRect();
      if (width < SMALLEST_CODE || Math.abs(width - height) > 1) continue;
      const markup = new XMLSerializer().serializeToString(drawing);
      const text = await decodePicture(new Blob([markup], { type: 'image/svg+xml' }), ENOUGH_PIXELS);
      if (text) camera.postMessage(text);
    }
  });
}

export function watchOtherTabs(onCode: (text: string) => void): Unsubscribe {
  const hear = ({ data }: MessageEvent<string | null>) => data !== null && onCode(data);
  const timer = setInterval(() => camera.postMessage(null), 700);
  camera.addEventListener('message', hear);
  return () => {
    clearInterval(timer);
    camera.removeEventListener('message', hear);
  };
}
