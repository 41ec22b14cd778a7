import { Asset } from 'expo-asset';
import type { Printer } from '@/device/printer';

/**
 * In a browser expo-print ignores its HTML and prints the app, so this prints from a hidden frame.
 * Each page's HTML is also added to `printed`.
 */
export function framePrinter(printed: string[]): Printer {
  let frame: HTMLIFrameElement | undefined;
  return {
    async embed(pictureFile) {
      const { uri, type } = Asset.fromModule(pictureFile);
      const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      return `data:image/${type};base64,${btoa(String.fromCharCode(...bytes))}`;
    },
    async print(html) {
      // The last frame stays until now, because some browsers return before their dialog closes.
      frame?.remove();
      const next = (frame = document.createElement('iframe'));
      next.style.cssText = 'position: fixed; visibility: hidden';
      next.srcdoc = html;
      await new Promise((loaded) => {
        next.onload = loaded;
        document.body.append(next);
      });
      next.contentWindow!.print();
      printed.push(html);
    },
  };
}
