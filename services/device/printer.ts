import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import type { Printer } from '@/types/device/files';

import { nullIfCancelled } from './cancelled';
import { files } from './files';
import { fileAt } from './paths';

/** In points. The library's default is US Letter. Only iOS reads the margins; Android takes the page's CSS. */
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 50, left: 40 } };
/** Android would otherwise print at the phone's text size. */
const PAGE = { ...A4, textZoom: 100 };
const FONTS = { regular: NotoSansTamil_400Regular, bold: NotoSansTamil_700Bold };

export const printer: Printer = {
  async print(html) {
    await printAsync({ html, ...PAGE }).catch(nullIfCancelled('ERR_PRINT_INCOMPLETE'));
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...PAGE });
    const path = files.pathOf('scratch', fileName);
    await new File(uri).move(fileAt(path), { overwrite: true });
    await files.share(path, 'application/pdf');
  },

  async tamilFont(weight) {
    // Despite its name, this only copies the font out of the app's own package.
    const { localUri } = await Asset.fromModule(FONTS[weight]).downloadAsync();
    return new File(localUri!).base64();
  },
};
