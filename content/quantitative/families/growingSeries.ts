import { upTo } from '@/services/collections';
import type { Dice } from '@/services/random';
import { say, told } from '../kit/lesson';
import { hopAlong, jumpOf, landing } from '../kit/link';
import { labelOf, shiftBy, totalOf } from '../kit/moves';
import { numeralsIn } from '../kit/presentations';
import { demands, type Recipe, type Rule } from '../kit/puzzle';
import { jumpHint, pickGap, seriesPuzzle, type Chain } from '../kit/series';

const LENGTH = 6;

/** The size of each jump, the phrase that says how they change, and how hard that is to see. */
type Jumps = (dice: Dice) => { sizes: number[]; phrase: string; effort: number };

const changingBy =
  (...changes: number[]): Jumps =>
  (dice) => {
    const [change, least] = [dice.pick(changes), dice.between(1, 7)];
    const sizes = upTo(LENGTH - 1).map((at) => least + at * Math.abs(change));
    return {
      sizes: change > 0 ? sizes : sizes.reverse(),
      phrase: say('jumpsChange', labelOf(shiftBy(change))),
      effort: 1 + demands(least > 3, change < 0, Math.abs(change) > 1),
    };
  };

const doubling: Jumps = (dice) => {
  const least = dice.between(1, 5);
  return {
    sizes: upTo(LENGTH - 1).map((at) => least * 2 ** at),
    phrase: say('jumpsDouble'),
    effort: 3 + demands(least > 2),
  };
};

function teach({ numbers, links, known, into }: Chain, phrase: string) {
  const leading = links.slice(0, into.from);
  return {
    hint: jumpHint(say('hintJumps'), known),
    steps: [
      told(
        say('jumpsAre', ...leading.map((link) => Math.abs(jumpOf(numbers, link)))),
        ...leading.map(hopAlong)
      ),
      told(phrase, ...links.map(hopAlong)),
      landing(numbers, into),
    ],
  };
}

const growing = (name: string, direction: 1 | -1, jumps: Jumps, ...scenes: string[]): Rule => ({
  name,
  shownAs: numeralsIn(...scenes),
  invent(dice) {
    const { sizes, phrase, effort } = jumps(dice);
    const gap = pickGap(dice, LENGTH, 3);
    return seriesPuzzle({
      start: dice.between(1, 40) + (direction < 0 ? totalOf(sizes) : 0),
      moves: sizes.map((size) => shiftBy(direction * size)),
      gap,
      effort: effort + demands(direction < 0, gap < LENGTH - 1),
      teach: (chain) => teach(chain, phrase),
    });
  },
});

export const growingSeries: Recipe = {
  name: 'growing',
  skill: 'series:grow',
  grades: {
    4: {
      easiest: 1,
      daily: 5,
      form: [2, 3, 3, 4, 4, 5],
      rules: [
        growing('up-by-one', 1, changingBy(1), 'stones', 'train', 'balloons'),
        growing('up-by-two', 1, changingBy(2), 'houses', 'caterpillar'),
        growing('down', -1, changingBy(1, 2), 'flags', 'boxes'),
        growing('slowing', 1, changingBy(-1, -2), 'train', 'stones'),
      ],
    },
    5: {
      easiest: 2,
      daily: 4,
      form: [2, 3, 4, 5],
      rules: [
        growing('up-by-more', 1, changingBy(3, 4, 5), 'flags'),
        growing('down', -1, changingBy(2, 3, 4), 'balloons'),
        growing('slowing', 1, changingBy(-2, -3), 'houses'),
        growing('up-doubling', 1, doubling, 'caterpillar'),
        growing('down-doubling', -1, doubling, 'stones'),
      ],
    },
  },
};
