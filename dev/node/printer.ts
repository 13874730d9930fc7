import { readFile } from 'node:fs/promises';
import type { Printer } from '@/types/device/files';

export interface RecordingPrinter extends Printer {
  /** A page that was shared as a PDF has a file name. */
  printed: { html: string; fileName?: string }[];
}

const FONTS = {
  regular: '@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans-tamil/700Bold/NotoSansTamil_700Bold.ttf',
};

export function createRecordingPrinter(): RecordingPrinter {
  const printed: RecordingPrinter['printed'] = [];
  return {
    printed,
    print: async (html) => void printed.push({ html }),
    sharePdf: async (html, fileName) => void printed.push({ html, fileName }),
    tamilFont: (weight) => readFile(require.resolve(FONTS[weight]), 'base64'),
  };
}
