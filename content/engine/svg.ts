import sharp from 'sharp';
import type { Drawing } from '@/services/figures/drawing';
import { svgMarkup } from '@/services/figures/markup';
import { picturePath } from './files';

const EMBEDDED_SIZE = 192;
const embedded = new Map<string, string>();

/** An SVG that needs no other file. Its pictures go in as PNG, which every SVG reader knows. */
export async function standaloneSvg(drawing: Drawing, margin = 0): Promise<string> {
  for (const shape of drawing.layers.flatMap(({ shapes }) => shapes)) {
    if (!('picture' in shape) || embedded.has(shape.picture)) continue;
    const png = await sharp(picturePath(shape.picture)).resize(EMBEDDED_SIZE).png().toBuffer();
    embedded.set(shape.picture, `data:image/png;base64,${png.toString('base64')}`);
  }
  return svgMarkup(drawing, { margin, pictureHref: (name) => embedded.get(name)! });
}
