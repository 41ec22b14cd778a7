/** Half an inch on every side, which is inside the printable area of home printers. */
export const PAGE_MARGIN_POINTS = 36;

export interface Printer {
  /** Reads a bundled image as a data URI, because the print renderer cannot load app assets. */
  readDataUri(assetModule: number): Promise<string>;
  /** Opens the system's print dialog. Resolves also when the user cancels it. */
  print(html: string): Promise<void>;
}
