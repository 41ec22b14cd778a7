import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { PAGE_MARGIN_POINTS as MARGIN, type Printer } from '../printer';

/** iOS takes its margins from here, and Android from the page's own `@page` rule. */
const margins = { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN };

export const systemPrinter: Printer = {
  async embed(pictureFile) {
    // In an Android release, `fromModule` calls a picture downloaded although its address is only
    // a drawable's name. A new Asset with that address does copy the drawable to a file.
    const { name, type, hash, uri } = Asset.fromModule(pictureFile);
    const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
    return `data:image/${type};base64,${await new File(localUri!).base64()}`;
  },
  print: (html) =>
    printAsync({ html, margins }).catch((error: { code?: string }) => {
      // iOS rejects with this code when its dialog is closed.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }),
};
