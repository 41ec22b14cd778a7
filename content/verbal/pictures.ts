import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { icons } from '@iconify-json/noto';
import sharp from 'sharp';
import { distinct, inChunks } from '@/services/collections';
import { itemOf, picturesIn } from '@/services/figures/verbal/items';
import { skills } from '@/services/wording/verbal/skills';
import { ASSETS, picturePath } from '../engine/files';
import { catalogue, thingNamed } from './things';

/** Pixels a side: twice the largest option on a tablet. */
const SIZE = 384;

const FOLDER = join(ASSETS, 'pictures');

/** Saved sessions may show any picture that a release has held, so these are never deleted. */
const RELEASED = join(__dirname, 'released.json');

export const recordRelease = (names: string[]) =>
  writeFileSync(RELEASED, `${JSON.stringify(names, null, 2)}\n`);

/** The pictures of these items, of the skills' emblems and of earlier releases. */
export const picturesToShip = (items: string[]) =>
  distinct([
    ...[...items, ...Object.values(skills).map(({ emblem }) => itemOf(emblem))].flatMap(picturesIn),
    ...(JSON.parse(readFileSync(RELEASED, 'utf8')) as string[]),
  ]).sort();

export const drawnPictures = () =>
  readdirSync(FOLDER)
    .filter((file) => file.endsWith('.webp'))
    .map((file) => basename(file, '.webp'))
    .sort();

function drawPicture(name: string) {
  const icon = icons.icons[thingNamed(name).icon];
  if (!icon) throw new Error(`Noto has no picture for "${name}"`);
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}" ` +
    `viewBox="0 0 ${icons.width} ${icons.height}">${icon.body}</svg>`;
  return sharp(Buffer.from(svg)).webp({ quality: 80 }).toFile(picturePath(name));
}

/** The whole catalogue, so that an edit to a concept's lists can be built straight away. */
export function writeNames() {
  const lines = catalogue.map(({ name, nouns }) => `"${name}":${JSON.stringify(nouns)}`).sort();
  writeFileSync(join(FOLDER, 'names.json'), `{\n${lines.join(',\n')}\n}\n`);
}

/** Writes the pictures in `names`, their index and their manifest, and deletes all others. */
export async function writePictures(names: string[]) {
  for (const chunk of inChunks(names, 16)) await Promise.all(chunk.map(drawPicture));
  writeFileSync(
    join(FOLDER, 'index.ts'),
    '// Written by `npm run bank:pictures`.\n' +
      'export const pictureFiles: Record<string, number> = {\n' +
      names.map((name) => `  ${name}: require('./${name}.webp'),\n`).join('') +
      '};\n'
  );
  // Validation imports this list, because importing the index would add it to the initial bundle.
  writeFileSync(join(FOLDER, 'manifest.json'), `${JSON.stringify(names, null, 1)}\n`);
  for (const name of drawnPictures()) if (!names.includes(name)) rmSync(picturePath(name));
}
