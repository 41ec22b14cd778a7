import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, type FilePrintOptions } from 'expo-print';
import { PAGE_MARGIN_POINTS as MARGIN, type Printer } from '../printer';

const LAYOUT_OPTIONS: FilePrintOptions = {
  // iOS only. Android reads the document's `@page` rule.
  margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN },
  // Android only. Its WebView otherwise applies the system font scale to the printed page.
  textZoom: 100,
};

/** iOS rejects with this code when the user cancels. Android resolves as its dialog opens. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const systemPrinter: Printer = {
  async readDataUri(assetModule) {
    // In an Android release, `fromModule` marks an image as downloaded although its `localUri` is
    // only a drawable resource name. A new Asset with that `uri` copies the resource to the cache.
    const { name, type, hash, uri } = Asset.fromModule(assetModule);
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    return `data:image/${type};base64,${await new File(localUri!).base64()}`;
  },
  print: (html) =>
    printAsync({ ...LAYOUT_OPTIONS, html }).catch((error: { code?: string }) => {
      if (error.code !== CANCELLED_CODE) throw error;
    }),
};
