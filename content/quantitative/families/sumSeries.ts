import { upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import { gapPrompt, phrasesOf, say, told } from '../kit/lesson';
import { copyOf, lureBy } from '../kit/link';
import { additionOf, workingOf } from '../kit/moves';
import { numeralsIn } from '../kit/presentations';
import { demands, type Lesson, type Lure, type Recipe, type Rule } from '../kit/puzzle';
import { differentNumbers, missedTotal, totalLures } from '../kit/totals';

const LENGTH = 7;

const threeFrom = (first: number) => [first, first + 1, first + 2];

const sumMarks = (at: number) => [
  highlight.light(...threeFrom(at)),
  highlight.hop(at, at + 1, '+'),
  highlight.hop(at + 1, at + 2, '='),
];

function teach(numbers: number[], gap: number, keyTile: string): Lesson {
  const [first = 0, second = 0] = upTo(LENGTH - 2).filter((at) => !threeFrom(at).includes(gap));
  const adding = (
    sentence: 'addNeighbors' | 'twoBefore' | 'forward',
    at: number,
    ...shown: string[]
  ) => told(say(sentence, additionOf(numbers.slice(at, at + 2))), ...sumMarks(at), ...shown);
  const ending =
    gap < 2
      ? told(
          say('backward', workingOf(numbers[2]!, [['−', numbers[1 - gap]!]])),
          ...sumMarks(0),
          highlight.answer()
        )
      : adding('forward', gap - 2, highlight.answer());
  const steps = [adding('addNeighbors', first), adding('twoBefore', second), ending];
  return {
    prompt: gapPrompt(keyTile),
    hint: told(say('hintThree'), highlight.light(...threeFrom(first))),
    steps,
    summary: phrasesOf(steps.slice(1)),
  };
}

function lures(numbers: number[], gap: number): Lure[] {
  if (gap < 2) return totalLures([numbers[2]!], [numbers[1 - gap]!]);
  const [earlier = 0, last = 0] = numbers.slice(gap - 2);
  return [
    [2 * last - earlier, 'otherJump', last, last - earlier],
    lureBy('wrongOperation', last, [['×', 2]]),
    copyOf(last),
  ];
}

const summing = (name: string, gaps: number[], ...scenes: string[]): Rule => ({
  name,
  shownAs: numeralsIn(...scenes),
  invent(dice) {
    const numbers = differentNumbers(dice, 2, 1, 16);
    while (numbers.length < LENGTH) numbers.push(numbers.at(-1)! + numbers.at(-2)!);
    const gap = dice.pick(gaps);
    return {
      numbers,
      gap,
      // A series that dips before it rises hides its rule best.
      effort: 3 + demands(gap < LENGTH - 1, numbers[0]! > numbers[1]!),
      lures: () => lures(numbers, gap),
      otherwise: (option) =>
        gap < 2 ? missedTotal([numbers[2]!], [numbers[1 - gap]!], option) : undefined,
      teach: (keyTile) => teach(numbers, gap, keyTile),
    };
  },
});

export const sumSeries: Recipe = {
  name: 'sum-of-two',
  skill: 'series:grow',
  grades: {
    5: {
      easiest: 1,
      daily: 5,
      form: [3, 4, 5],
      rules: [
        summing('forward', [3, 4, 5, 6, 6], 'stones', 'houses', 'balloons'),
        summing('backward', [0, 1], 'flags'),
      ],
    },
  },
};
