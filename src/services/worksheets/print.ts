import { pictureFiles } from '@assets/pictures';
import type { Printer } from '@/device/printer';
import { distinct } from '../collections';
import { drawTile } from '../figures';
import type { Worksheet } from './choose';
import { worksheetHtml } from './html';

export async function printWorksheet(printer: Printer, sheet: Worksheet) {
  const pictures = sheet.questions
    .flatMap(({ options }) => options.flatMap(({ image }) => drawTile(image)))
    .flatMap((shape) => ('picture' in shape ? shape.picture : []));
  const embed = async (name: string) => [name, await printer.embed(pictureFiles[name]!)] as const;
  const embedded = new Map(await Promise.all(distinct(pictures).map(embed)));
  await printer.print(worksheetHtml(sheet, (name) => embedded.get(name)!));
}
