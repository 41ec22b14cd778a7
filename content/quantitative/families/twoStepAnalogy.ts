import { analogyPuzzle } from '../kit/analogy';
import { numeralsIn } from '../kit/presentations';
import { demands, type Recipe, type Rule } from '../kit/puzzle';
import { differentNumbers } from '../kit/totals';

const twoSteps = (
  name: string,
  first: '×' | '÷',
  second: '+' | '−',
  ...scenes: string[]
): Rule => ({
  name,
  shownAs: numeralsIn(...scenes),
  invent(dice) {
    const [factor, extra] = [dice.between(2, first === '×' ? 5 : 3), dice.between(1, 5)];
    // Any two pairs fit some rule of two steps, so a third is shown to confirm it.
    const [asked = 0, ...examples] = differentNumbers(dice, 4, 2, 12);
    const smaller = [...examples.sort((a, b) => a - b), asked];
    const backward = first === '×' && dice.between(1, 4) === 1;
    return analogyPuzzle({
      starts: first === '×' ? smaller : smaller.map((number) => number * factor),
      move: [
        [first, factor],
        [second, extra],
      ],
      backward,
      effort: 2 + demands(factor > 2, extra > 1, first === '÷' || second === '−', backward),
    });
  },
});

export const twoStepAnalogy: Recipe = {
  name: 'two-step-analogy',
  skill: 'analogy:multiply',
  grades: {
    5: {
      easiest: 1,
      daily: 5,
      form: [2, 3, 4, 5],
      rules: [
        twoSteps('times-add', '×', '+', 'machine', 'cards'),
        twoSteps('times-take', '×', '−', 'arrows', 'drops'),
        twoSteps('divide-add', '÷', '+', 'machine', 'cards'),
      ],
    },
  },
};
