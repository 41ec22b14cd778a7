import { phrasesOf } from '../kit/lesson';
import { moved, undone, type Move } from '../kit/moves';
import { numeralsIn } from '../kit/presentations';
import { demands, type Recipe, type Rule } from '../kit/puzzle';
import { pickGap, repeated, seriesPuzzle, teachOneMove } from '../kit/series';

const LENGTH = 5;

const twoSteps = (
  name: string,
  first: '×' | '÷',
  second: '+' | '−',
  ...scenes: string[]
): Rule => ({
  name,
  shownAs: numeralsIn(...scenes),
  invent(dice) {
    const [factor, extra] = [first === '×' ? dice.between(2, 3) : 2, dice.between(1, 6)];
    const move: Move = [
      [first, factor],
      [second, extra],
    ];
    const moves = repeated(move, LENGTH);
    // From the number that the move leaves as it is, the series would stand still.
    const standstill = first === '÷' ? 2 * extra : second === '−' ? extra : 0;
    const [least, gap] = [standstill + dice.between(1, 12), pickGap(dice, LENGTH, 3)];
    return seriesPuzzle({
      start: first === '×' ? least : moved(least, undone(moves.flat())),
      moves,
      gap,
      effort: 3 + demands(extra > 2, factor > 2 || first === '÷' || second === '−'),
      teach(chain, keyTile) {
        const lesson = teachOneMove(chain, keyTile);
        return { ...lesson, summary: phrasesOf(lesson.steps.slice(1)) };
      },
    });
  },
});

export const twoStepSeries: Recipe = {
  name: 'two-step-series',
  skill: 'series:multiply',
  grades: {
    5: {
      easiest: 1,
      daily: 5,
      form: [3, 4, 5, 5],
      rules: [
        twoSteps('times-add', '×', '+', 'stones', 'flags', 'balloons'),
        twoSteps('times-take', '×', '−', 'houses', 'train'),
        twoSteps('halve-add', '÷', '+', 'balloons'),
      ],
    },
  },
};
