import type { Bilingual } from '@/i18n/language';
import type { Step } from '@/services/bank/question';
import { upTo } from '@/services/collections';
import { highlight, together } from '@/services/figures/highlights';
import { writePhrase, type PhraseWriter } from '@/services/wording/phrase';
import type { quantitativeSentences } from '@/services/wording/quantitative/sentences';

export const say: PhraseWriter<typeof quantitativeSentences> = writePhrase;

export const told = (phrase: string, ...shown: string[]): Step => ({
  say: phrase,
  show: together(...shown),
});

export const phrasesOf = (steps: Step[]) => steps.map((step) => step.say);

export const shownCells = (numbers: number[], gap: number) =>
  upTo(numbers.length).filter((at) => at !== gap);

export const countTags = (numbers: number[], cells: number[]) =>
  cells.map((at) => highlight.tag(at, numbers[at]!));

/** Pins its count on every picture. */
export function counting(numbers: number[], gap: number): Step {
  const cells = shownCells(numbers, gap);
  return told(say('count', ...cells.map((at) => numbers[at]!)), ...countTags(numbers, cells));
}

export const isNumeral = (tile: string) => tile.startsWith('n:');

export const gapPrompt = (keyTile: string): Bilingual =>
  isNumeral(keyTile)
    ? { en: 'Which number goes in the empty box?', es: '¿Qué número va en la casilla vacía?' }
    : { en: 'Which picture goes in the empty box?', es: '¿Qué dibujo va en la casilla vacía?' };
