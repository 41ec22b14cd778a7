import { upTo } from '@/services/collections';
import type { Dice } from '@/services/random';

/** Five corners of a cube, each one change from the next. Every trait splits them three to two. */
export const CUBE_WALK = ['000', '100', '110', '111', '011'].map((corner) =>
  [...corner].map(Number)
);

/**
 * For each option, which of its offered values each trait takes; or null if these traits offer too
 * few. No option is the centre of the others, and each has a neighbour that differs in one trait.
 */
export function spreadOptions(offers: number[], count: number, dice: Dice): number[][] | null {
  const [first = 0, second = 0] = offers;
  if (offers.length === 1) return first >= count ? upTo(count).map((at) => [at]) : null;
  if (offers.length === 3) {
    const order = dice.shuffle(upTo(3));
    return CUBE_WALK.slice(0, count).map((corner) => order.map((axis) => corner[axis]!));
  }
  const square = upTo(4).map((at) => [at % 2, Math.floor(at / 2)]);
  if (count === 4) return square;
  if (first > 2) return [...square, [2, 0]];
  return second > 2 ? [...square, [0, 2]] : null;
}
