import { pictureFiles } from '@assets/pictures';
import type { Printer } from '@/device/printer';
import { distinct } from '../collections';
import { drawTile } from '../figures';
import type { Worksheet } from './compose';
import { renderWorksheet } from './html';

/** Only options contain bitmap pictures. Stems are vector paths. */
const listPictureNames = ({ questions }: Worksheet) =>
  distinct(
    questions
      .flatMap(({ options }) => options.flatMap(({ image }) => drawTile(image)))
      .flatMap((shape) => ('picture' in shape ? shape.picture : []))
  );

export async function printWorksheet(printer: Printer, worksheet: Worksheet) {
  const pictureUris = await Promise.all(
    listPictureNames(worksheet).map(
      async (name) => [name, await printer.readDataUri(pictureFiles[name]!)] as const
    )
  );
  await printer.print(renderWorksheet(worksheet, new Map(pictureUris)));
}
