import type { Step } from '@/services/bank/question';
import { upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import type { Dice } from '@/services/random';
import { gapPrompt, say, told } from './lesson';
import {
  borrowedJump,
  clearOf,
  copyOf,
  firstJump,
  hopAlong,
  landing,
  linkInto,
  misjudgedJump,
  moveLures,
  type Link,
} from './link';
import { labelOf, scales, unroll, type Move } from './moves';
import type { Lesson, Lure, Puzzle } from './puzzle';

/** A series as its lesson sees it. `known` are the links that the child can read off. */
export interface Chain {
  numbers: number[];
  links: Link[];
  known: Link[];
  into: Link;
}

interface SeriesPlan {
  start: number;
  moves: Move[];
  gap: number;
  effort: number;
  teach(chain: Chain, keyTile: string): Omit<Lesson, 'prompt'>;
}

export const repeated = (move: Move, length: number) => upTo(length - 1).map(() => move);

/** The last place about half of the time, and otherwise any from `first` on. */
export const pickGap = (dice: Dice, length: number, first = 0) =>
  dice.pick([length - 1, dice.between(first, length - 2)]);

export const jumpHint = (phrase: string, links: Link[]): Step =>
  told(phrase, ...links.map(({ from, to }) => highlight.hop(from, to)));

function seriesLures({ numbers, known, into }: Chain): Lure[] {
  const slip = scales(into.move) ? 'sameDifference' : 'otherJump';
  const besideSource = known.filter(({ from, to }) => from === into.from || to === into.from);
  return [
    ...besideSource.map((link) => borrowedJump(slip, numbers, into, link)),
    ...numbers.slice(into.to + 1, into.to + 2).map(copyOf),
    ...moveLures(numbers[into.from]!, into.move),
  ];
}

/** A series in which each number comes from the one before it. */
export function seriesPuzzle({ start, moves, gap, effort, teach }: SeriesPlan): Puzzle {
  const numbers = unroll(start, moves);
  const chain = (): Chain => {
    const links = moves.map((move, at) => ({ from: at, to: at + 1, move }));
    return { numbers, links, known: clearOf(gap, links), into: linkInto(gap, links) };
  };
  return {
    numbers,
    gap,
    effort,
    lures: () => seriesLures(chain()),
    otherwise: (option) => misjudgedJump(numbers, chain().into, option),
    teach: (keyTile) => ({ prompt: gapPrompt(keyTile), ...teach(chain(), keyTile) }),
  };
}

/** The lesson of a series whose every move is the same. */
export const teachOneMove: SeriesPlan['teach'] = ({ numbers, links, known, into }) => ({
  hint: jumpHint(say('hintJump'), known),
  steps: [
    firstJump(numbers, known[0]!),
    told(say('eachTime', labelOf(known[0]!.move)), ...links.map(hopAlong)),
    landing(numbers, into),
  ],
});
