import type { Step } from '@/services/bank/question';
import { highlight } from '@/services/figures/highlights';
import { say, told } from './lesson';
import {
  isCountable,
  labelOf,
  moved,
  scales,
  shiftBy,
  undone,
  unroll,
  workingOf,
  type Move,
} from './moves';
import type { Lure, Slip } from './puzzle';

/** A move that leads from one cell of a stem to another. */
export interface Link {
  from: number;
  to: number;
  move: Move;
}

export const hopAlong = ({ from, to, move }: Link) => highlight.hop(from, to, labelOf(move));

export const clearOf = (gap: number, links: Link[]) =>
  links.filter(({ from, to }) => from !== gap && to !== gap);

/** The link that ends in the gap or, failing that, the one that starts there, turned round. */
export function linkInto(gap: number, links: Link[]): Link {
  const arriving = links.find(({ to }) => to === gap);
  if (arriving) return arriving;
  const { to, move } = links.find(({ from }) => from === gap)!;
  return { from: to, to: gap, move: undone(move) };
}

export const jumpOf = (numbers: number[], { from, to }: Link) => numbers[to]! - numbers[from]!;

export const firstJump = (numbers: number[], link: Link): Step =>
  told(
    say('jump', numbers[link.from]!, numbers[link.to]!, labelOf(link.move)),
    highlight.light(link.from, link.to),
    hopAlong(link)
  );

export const landing = (numbers: number[], link: Link): Step =>
  told(
    say(link.from < link.to ? 'forward' : 'backward', workingOf(numbers[link.from]!, link.move)),
    hopAlong(link),
    highlight.answer()
  );

export const picturedLanding = (link: Link, keyTile: string): Step =>
  told(say('needs', keyTile), hopAlong(link), highlight.answer());

/** A lure that is one wrong sum on a number of the stem. */
export const lureBy = (
  slip: 'halfRule' | 'wrongFactor' | 'wrongOperation',
  start: number,
  move: Move
): Lure => [moved(start, move), slip, start, labelOf(move)];

export const copyOf = (number: number): Lure => [number, 'copied', number];

/** The ways to go wrong in making one move. */
export function moveLures(start: number, move: Move): Lure[] {
  if (move.length > 1) {
    return [...move.map((operation) => lureBy('halfRule', start, [operation])), copyOf(start)];
  }
  const [sign, by] = move[0]!;
  const reversed = moved(start, undone(move));
  const lures: Lure[] = [
    [reversed, 'wrongWay', start, reversed > start ? '+' : '−'],
    [moved(start, [...move, ...move]), 'twice', start],
    copyOf(start),
  ];
  if (!scales(move)) return lures;
  return [
    ...lures,
    lureBy('wrongOperation', start, shiftBy(sign === '×' ? by : -by)),
    ...[by - 1, by + 1]
      .filter((other) => other > 1)
      .map((other) => lureBy('wrongFactor', start, [[sign, other]])),
  ];
}

/** Carries the size of another link's jump over to the gap. */
export function borrowedJump(
  slip: 'otherJump' | 'sameDifference',
  numbers: number[],
  into: Link,
  other: Link
): Lure {
  const [start, jump] = [numbers[into.from]!, jumpOf(numbers, other)];
  return [start + Math.sign(into.to - into.from) * jump, slip, start, Math.abs(jump)];
}

/** Puts an option through the move that takes the answer to a number already known. */
export function failedCheck(
  answer: number,
  check: Move,
  option: number,
  slipKey: 'failsCheck' | 'failsReverseCheck' = 'failsCheck'
): Slip | undefined {
  const results = unroll(
    option,
    check.map((operation) => [operation])
  );
  return results.every(isCountable)
    ? [slipKey, workingOf(option, check), moved(answer, check)]
    : undefined;
}

export function misjudgedJump(numbers: number[], link: Link, option: number): Slip | undefined {
  const [start, jump] = [numbers[link.from]!, jumpOf(numbers, link)];
  if ((option - start) * jump < 0) return ['wrongWay', start, option > start ? '+' : '−'];
  if (scales(link.move)) {
    // The check inverts `link.move`, so on a forward link it applies the puzzle's rule in reverse.
    const slipKey = link.from < link.to ? 'failsReverseCheck' : 'failsCheck';
    return failedCheck(numbers[link.to]!, undone(link.move), option, slipKey);
  }
  return ['jumpSize', start, Math.abs(option - start), Math.abs(jump)];
}
