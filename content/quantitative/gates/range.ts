import type { Grade } from '@/services/bank/vocabulary';
import { rulesFitting } from '../solver';
import { amountIn, filledWith, numbersIn, sightOf } from '../solver/read';

export const LARGEST: Record<Grade, number> = { K: 20, 1: 20, 2: 100, 3: 200, 4: 500, 5: 1000 };

/** The grade's range, widened or narrowed by what the solver finds that the question asks for. */
function largestAllowed(grade: Grade, stem: string, key: string): number {
  const sight = sightOf(stem);
  const asks = (rule: RegExp) =>
    rulesFitting(stem, [key])
      .flat()
      .some((name) => rule.test(name));
  const [first = 0, second = 0] = numbersIn(filledWith(sight, amountIn(key)));
  if (grade === 'K' && sight.arrangement !== 'row') return 10;
  if (grade === '1' && [1, 10].includes(Math.abs(second - first)) && asks(/^equal steps/))
    return 100;
  if (grade === '3' && asks(/ratios|product/)) return 100;
  return LARGEST[grade];
}

export function rangeFaults(grade: Grade, stem: string, key: string, wrong: string[]): string[] {
  const largest = largestAllowed(grade, stem, key);
  const tiles = [...(stem.match(/[a-z]+:-?[\d.]+/g) ?? []), key, ...wrong];
  return tiles.flatMap((tile) => {
    const amount = amountIn(tile);
    if (!Number.isInteger(amount) || amount < 1 || amount > largest)
      return [`${tile} is outside 1 to ${largest}`];
    if (tile.startsWith('n:')) return grade === 'K' ? [`${tile} is a numeral in kindergarten`] : [];
    return amount > 10 && !tile.startsWith('ten:') ? [`${tile} needs ten-frames`] : [];
  });
}
