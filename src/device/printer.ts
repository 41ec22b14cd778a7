/** Half an inch on every side, which home printers can reach. */
export const PAGE_MARGIN_POINTS = 36;

export interface Printer {
  /** A bundled picture as a data URI, because a page being printed cannot load the app's files. */
  embed(pictureFile: number): Promise<string>;
  /** Opens the system's print dialog. Closing it without printing is not a failure. */
  print(html: string): Promise<void>;
}
