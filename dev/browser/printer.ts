import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { Asset } from 'expo-asset';
import type { Printer } from '@/types/device/files';

const FONTS = { regular: NotoSansTamil_400Regular, bold: NotoSansTamil_700Bold };

async function openInTab(html: string) {
  const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
  if (!tab) throw new Error('The browser blocked the new tab');
}

/** Opens the page in a new tab, from which the browser prints it or saves it as a PDF. */
export const browserPrinter: Printer = {
  print: openInTab,
  sharePdf: openInTab,
  async tamilFont(weight) {
    const response = await fetch(Asset.fromModule(FONTS[weight]).uri);
    return btoa(Array.from(new Uint8Array(await response.arrayBuffer()), (byte) => String.fromCharCode(byte)).join(''));
  },
};
