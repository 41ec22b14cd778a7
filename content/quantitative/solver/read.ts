import { inChunks } from '@/services/collections';
import { balanceStems } from '@/services/figures/quantitative/balances';
import { pairStems } from '@/services/figures/quantitative/pairs';
import { rowStems } from '@/services/figures/quantitative/rows';
import { pyramidStems, squareStems } from '@/services/figures/quantitative/squares';
import { wholeStems } from '@/services/figures/quantitative/wholes';
import { GAP } from '@/services/figures/types';

const SCENES = {
  row: Object.keys(rowStems),
  pairs: Object.keys(pairStems),
  grid: Object.keys(squareStems),
  pyramid: Object.keys(pyramidStems),
  whole: Object.keys(wholeStems),
  balances: Object.keys(balanceStems),
  shelves: ['shelves'],
};

export type Arrangement = keyof typeof SCENES;

const ARRANGEMENTS = new Map(
  Object.entries(SCENES).flatMap(([arrangement, scenes]) =>
    scenes.map((scene) => [scene, arrangement as Arrangement])
  )
);

/** A stem without its decoration: `train|dots:2|dots:4|?` is a row that reads `2|4|?`. */
export interface Sight {
  arrangement: Arrangement;
  text: string;
}

export function sightOf(stem: string): Sight {
  const bar = stem.indexOf('|');
  const arrangement = ARRANGEMENTS.get(stem.slice(0, bar));
  if (!arrangement) throw new Error(`The solver cannot read "${stem}"`);
  return { arrangement, text: stem.slice(bar + 1).replace(/[a-z]+:/g, '') };
}

export const amountIn = (tile: string) => Number(tile.slice(tile.indexOf(':') + 1));

export const numbersIn = (text: string) => (text.match(/\d+/g) ?? []).map(Number);

export const filledWith = ({ text }: Sight, number: number) => text.replace(GAP, String(number));

/** Equal for two stems that hold the same numbers and gap, however they are drawn. */
export function essenceOf(stem: string): string {
  const { arrangement, text } = sightOf(stem);
  const cells = text.split('|');
  switch (arrangement) {
    case 'balances':
      return essenceOfBalances(text);
    case 'whole':
      // Parts and their whole are a balance with the whole alone on one side.
      return essenceOfBalances(`${cells.slice(0, -1).join(' ')}=${cells.at(-1)}`);
    case 'pairs':
      return `pairs ${inChunks(cells, 2).map(String).sort().join('|')}`;
    case 'shelves':
      return `shelves ${cells.sort().join('|')}`;
    default:
      return `${arrangement} ${text}`;
  }
}

const essenceOfBalances = (text: string) =>
  text
    .replace(/[a-z]+/g, 'shape')
    .split('|')
    .map((balance) => balance.split('=').sort().join('='))
    .join('|');
