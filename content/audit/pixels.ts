import sharp from 'sharp';
import { inChunks } from '@/services/collections';
import { tileDrawing } from '@/services/figures/drawing';
import { standaloneSvg } from '../engine/svg';

/** About the smallest that a phone draws an option. */
const SIZE = 56;

/** Grey levels (of 255) by which a pixel must change to count as changed. */
const PLAIN_CHANGE = 48;

/** Two options look alike if fewer pixels than this differ: a spot about 7 px across. */
export const LEAST_CHANGED_PIXELS = 40;

export type Rasters = ReadonlyMap<string, Uint8Array>;

async function rasterise(image: string): Promise<Uint8Array> {
  const svg = Buffer.from(await standaloneSvg(tileDrawing(image)));
  return sharp(svg).resize(SIZE).flatten({ background: 'white' }).greyscale().raw().toBuffer();
}

export async function rasteriseAll(images: string[]): Promise<Rasters> {
  const rasters = new Map<string, Uint8Array>();
  for (const chunk of inChunks(images, 32)) {
    await Promise.all(chunk.map(async (image) => rasters.set(image, await rasterise(image))));
  }
  return rasters;
}

export function changedPixels(a: Uint8Array, b: Uint8Array): number {
  let changed = 0;
  for (let at = 0; at < a.length; at++) if (Math.abs(a[at]! - b[at]!) >= PLAIN_CHANGE) changed++;
  return changed;
}

export const inkOf = (raster: Uint8Array) => raster.reduce((ink, grey) => ink + 255 - grey, 0);

/** How many pixels tell the two most alike of these images apart. */
export const smallestDifference = (images: string[], rasters: Rasters) =>
  Math.min(
    ...images.flatMap((a, at) =>
      images.slice(at + 1).map((b) => changedPixels(rasters.get(a)!, rasters.get(b)!))
    )
  );
