import { writeFileSync } from 'node:fs';
import { BRAND_IMAGES } from '../art/brand';
import { PICTURE_MODULES } from '../art/interfacePictures';
import { notoWebp } from '../art/noto';

const PICTURE_SIDE = 256;
const GENERATED_NOTE = '// Written by npm run art, from content/art/interfacePictures.ts.\n';

function fileTable([exported, names]: [string, string[]]): string {
  const rows = names.map((name) => `  '${name}': require('./${name}.webp') as number,\n`);
  return `export const ${exported} = {\n${rows.join('')}};\n`;
}

async function drawArt() {
  for (const [file, tables] of Object.entries(PICTURE_MODULES)) {
    for (const name of Object.values(tables).flat()) {
      writeFileSync(`assets/art/${name}.webp`, await notoWebp(name, PICTURE_SIDE));
    }
    const source = [GENERATED_NOTE, ...Object.entries(tables).map(fileTable)].join('\n');
    writeFileSync(`assets/art/${file}`, source);
  }
  for (const [file, image] of Object.entries(BRAND_IMAGES)) {
    await image.toFile(`assets/brand/${file}`);
  }
}

void drawArt();
