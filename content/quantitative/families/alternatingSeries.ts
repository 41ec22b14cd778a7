import { upTo } from '@/services/collections';
import { phrasesOf, say, told } from '../kit/lesson';
import { firstJump, hopAlong, landing } from '../kit/link';
import { timesAndShift, twoShifts, type MovePair } from '../kit/movePairs';
import { labelOf, scales } from '../kit/moves';
import { numeralsIn } from '../kit/presentations';
import { demands, type Recipe, type Rule } from '../kit/puzzle';
import { jumpHint, pickGap, seriesPuzzle, type Chain } from '../kit/series';

function teach({ numbers, links, known, into }: Chain) {
  const opening = links.slice(0, 2);
  const steps = [
    told(say('takeTurns', ...opening.map(({ move }) => labelOf(move))), ...links.map(hopAlong)),
    landing(numbers, into),
  ];
  return {
    hint: jumpHint(say('hintJumps'), known),
    steps: [...opening.map((link) => firstJump(numbers, link)), ...steps],
    summary: phrasesOf(steps),
  };
}

const alternating = (name: string, turns: MovePair, ...scenes: string[]): Rule => ({
  name,
  shownAs: numeralsIn(...scenes),
  invent(dice) {
    const pair = turns(dice);
    const operations = pair.flat();
    const length = scales(operations) ? 7 : dice.between(6, 7);
    const gap = pickGap(dice, length, 3);
    const takesAway = operations.some(([sign]) => sign === '−');
    return seriesPuzzle({
      start: scales(operations) ? dice.between(takesAway ? 13 : 2, 20) : dice.between(1, 70),
      moves: upTo(length - 1).map((at) => pair[at % 2]!),
      gap,
      effort:
        (scales(operations) ? 4 : 1) +
        demands(
          takesAway,
          operations.some(([, by]) => by > 6),
          gap < length - 1
        ),
      teach,
    });
  },
});

export const alternatingSeries: Recipe = {
  name: 'alternating',
  skill: 'series:alternate',
  grades: {
    3: {
      easiest: 0,
      daily: 5,
      form: [2, 3, 4, 4, 5, 5],
      rules: [
        alternating('up-up', twoShifts([1, 1], 1, 10), 'train', 'stones', 'flags'),
        alternating('up-down', twoShifts([1, -1], 1, 10), 'balloons', 'houses', 'caterpillar'),
        alternating('down-down', twoShifts([-1, -1], 1, 10), 'boxes', 'stones', 'train'),
      ],
    },
    4: {
      easiest: 1,
      daily: 4,
      form: [1, 2, 3, 5],
      rules: [
        alternating('up-up', twoShifts([1, 1], 2, 12), 'houses', 'balloons'),
        alternating('up-down', twoShifts([1, -1], 2, 12), 'flags', 'stones'),
        alternating('down-down', twoShifts([-1, -1], 2, 12), 'caterpillar'),
        alternating('times-add', timesAndShift([2], [1, 2, 3, 4]), 'boxes'),
      ],
    },
    5: {
      easiest: 2,
      daily: 4,
      form: [2, 3, 5],
      rules: [
        alternating('up-down', twoShifts([1, -1], 3, 15), 'train'),
        alternating('times-add', timesAndShift([2, 3], [2, 3, 4, 5, 6]), 'flags'),
        alternating('times-take', timesAndShift([2, 3], [-2, -3, -4, -5, -6]), 'houses', 'stones'),
      ],
    },
  },
};
