import { upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import { gapPrompt, say, told } from '../kit/lesson';
import {
  borrowedJump,
  hopAlong,
  landing,
  linkInto,
  misjudgedJump,
  moveLures,
  type Link,
} from '../kit/link';
import { timesAndShift, twoShifts, type MovePair } from '../kit/movePairs';
import { labelOf, moved, scales, unroll } from '../kit/moves';
import { numeralsIn } from '../kit/presentations';
import { demands, type Lesson, type Lure, type Recipe, type Rule } from '../kit/puzzle';
import { pickGap, repeated } from '../kit/series';

/** Four of each series, so that the one with the gap still shows three. */
const LENGTH = 8;

const strandOf = (cell: number) => upTo(LENGTH).filter((at) => at % 2 === cell % 2);

function teach(numbers: number[], links: Link[], gap: number, keyTile: string): Lesson {
  const strand = (sentence: 'otherStrand' | 'gapStrand', cell: number) => {
    const along = links.filter(({ from }) => from % 2 === cell % 2);
    return told(say(sentence, numbers[cell % 2]!, labelOf(along[0]!.move)), ...along.map(hopAlong));
  };
  const steps = [
    strand('otherStrand', gap - 1),
    strand('gapStrand', gap),
    landing(numbers, linkInto(gap, links)),
  ];
  return {
    prompt: gapPrompt(keyTile),
    hint: told(say('hintSkip'), highlight.light(...strandOf(gap))),
    steps,
    summary: [say('twoSeries'), steps[1]!.say, steps[2]!.say],
  };
}

function lures(numbers: number[], links: Link[], gap: number): Lure[] {
  const [into, other] = [linkInto(gap, links), linkInto(gap - 1, links)];
  return [
    [moved(numbers[gap - 1]!, other.move), 'otherSeries'],
    borrowedJump('otherJump', numbers, into, other),
    ...moveLures(numbers[into.from]!, into.move),
  ];
}

const interleaving = (name: string, strands: MovePair, ...scenes: string[]): Rule => ({
  name,
  shownAs: numeralsIn(...scenes),
  // Eight cells leave room for two digits each.
  largest: 99,
  invent(dice) {
    const moves = strands(dice);
    const series = moves.map((move) =>
      unroll(dice.between(1, scales(move) ? 12 : 50), repeated(move, LENGTH / 2))
    );
    const numbers = upTo(LENGTH).map((at) => series[at % 2]![Math.floor(at / 2)]!);
    const links = upTo(LENGTH - 2).map((at) => ({ from: at, to: at + 2, move: moves[at % 2]! }));
    const [gap, operations] = [pickGap(dice, LENGTH, 4), moves.flat()];
    // Two series that share a stretch of numbers are harder to tell apart.
    const overlap = series.every((one, at) => Math.max(...one) > Math.min(...series[1 - at]!));
    return {
      numbers,
      gap,
      effort:
        (scales(operations) ? 2 : 1) +
        demands(
          overlap,
          operations.some(([sign]) => sign === '−'),
          operations.some(([, by]) => by > 5),
          gap < LENGTH - 2
        ),
      lures: () => lures(numbers, links, gap),
      otherwise: (option) => misjudgedJump(numbers, linkInto(gap, links), option),
      teach: (keyTile) => teach(numbers, links, gap, keyTile),
    };
  },
});

export const interleavedSeries: Recipe = {
  name: 'interleaved',
  skill: 'series:alternate',
  grades: {
    4: {
      easiest: 1,
      daily: 5,
      form: [2, 3, 4, 5],
      rules: [
        interleaving('both-up', twoShifts([1, 1], 2, 10), 'flags', 'stones'),
        interleaving('up-and-down', twoShifts([1, -1], 2, 10), 'houses', 'boxes', 'balloons'),
        interleaving('both-down', twoShifts([-1, -1], 2, 10), 'flags'),
      ],
    },
    5: {
      easiest: 2,
      daily: 4,
      form: [2, 4, 5],
      rules: [
        interleaving('up-and-down', twoShifts([1, -1], 2, 12), 'flags', 'stones'),
        interleaving('both-down', twoShifts([-1, -1], 2, 12), 'houses'),
        interleaving(
          'one-multiplies',
          timesAndShift([2, 3], [-9, -7, -6, -4, -3, 3, 4, 6, 7, 9]),
          'boxes',
          'balloons'
        ),
      ],
    },
  },
};
