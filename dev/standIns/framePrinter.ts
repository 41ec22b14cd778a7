import { Asset } from 'expo-asset';
import type { Printer } from '@/device/printer';

/**
 * In a browser expo-print ignores `html` and prints the app, so this prints from a hidden iframe.
 * Each document is also appended to `printLog`.
 */
export function createFramePrinter(printLog: string[]): Printer {
  let previousFrame: HTMLIFrameElement | undefined;
  return {
    async readDataUri(assetModule) {
      const { uri, type } = Asset.fromModule(assetModule);
      const bytes = new Uint8Array(await (await fetch(uri)).arrayBuffer());
      return `data:image/${type};base64,${btoa(String.fromCharCode(...bytes))}`;
    },
    async print(html) {
      // Removed only now, because in some browsers `print()` returns before the dialog closes.
      previousFrame?.remove();
      const frame = document.createElement('iframe');
      previousFrame = frame;
      frame.style.cssText = 'position: fixed; visibility: hidden';
      frame.srcdoc = html;
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      frame.contentWindow!.print();
      printLog.push(html);
    },
  };
}
