import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Question } from '@/services/bank/question';
import { describeTile, layOutStem } from '@/services/figures';
import { stemDrawing, tileDrawing, type Drawing } from '@/services/figures/drawing';
import { readPhrase } from '@/services/wording/phrase';
import { standaloneSvg } from '../engine/svg';

/** Named by a hash, so that a file's name tells a blind solver nothing. */
export const imagePath = (image: string) =>
  `images/${createHash('sha256').update(image).digest('hex').slice(0, 12)}.svg`;

export async function writeImages(folder: string, questions: Question[]) {
  mkdirSync(join(folder, 'images'), { recursive: true });
  const written = new Set<string>();
  const write = async (image: string, draw: () => Drawing, margin: number) => {
    if (written.has(image)) return;
    written.add(image);
    writeFileSync(join(folder, imagePath(image)), await standaloneSvg(draw(), margin));
  };
  for (const { stemImage, area, options } of questions) {
    if (stemImage) await write(stemImage, () => stemDrawing(layOutStem(stemImage), area), 4);
    for (const { image } of options) await write(image, () => tileDrawing(image), 0);
  }
}

export function reviewRecord({ steps: _steps, hint: _hint, ...question }: Question) {
  return {
    ...question,
    stemImage: question.stemImage && imagePath(question.stemImage),
    options: question.options.map(({ id, image, slip }) => ({
      id,
      image: imagePath(image),
      label: describeTile(image, 'en'),
      slip: slip && question.area !== 'verbal' ? readPhrase(slip).key : undefined,
    })),
  };
}
