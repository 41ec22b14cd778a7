import { upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import { countTags, isNumeral, say, shownCells, told } from '../kit/lesson';
import { additionOf, totalOf } from '../kit/moves';
import { numeralsIn, picturesIn } from '../kit/presentations';
import { demands, type Lesson, type Presentation, type Recipe, type Rule } from '../kit/puzzle';
import { carries, missedTotal, splitInto, totalLures } from '../kit/totals';

function teach(numbers: number[], gap: number, keyTile: string): Lesson {
  const parts = numbers.slice(0, -1);
  const [whole, answer, shown] = [totalOf(parts), numbers[gap]!, shownCells(numbers, gap)];
  const tagged = (cells: number[]) => (isNumeral(keyTile) ? [] : countTags(numbers, cells));
  const sum = gap === parts.length ? parts.join('+') : `${whole}−${whole - answer}`;
  const result = isNumeral(keyTile) ? [highlight.tag(gap, sum)] : tagged(upTo(numbers.length));
  const lesson = (prompt: Lesson['prompt'], given: string, found: string) => ({
    prompt,
    hint: told(say('hintParts'), highlight.light(...upTo(parts.length))),
    steps: [
      told(given, highlight.light(...shown), ...tagged(shown)),
      told(found, ...result, highlight.answer()),
    ],
  });
  return gap === parts.length
    ? lesson(
        {
          en: 'Put the parts together. How many in all?',
          es: 'Junta las partes. ¿Cuánto hay en total?',
        },
        say('parts', ...parts),
        say('join', additionOf(parts))
      )
    : lesson(
        {
          en: 'Which part is missing to make the total?',
          es: '¿Qué parte falta para llegar al total?',
        },
        say('soFar', whole, whole - answer),
        say('countOn', whole - answer, whole, answer)
      );
}

const finding = (
  hidden: 'whole' | 'part',
  count: number,
  largest: number,
  ...shownAs: Presentation[][]
): Rule => ({
  name: `${hidden}-of-${count === 2 ? 'two' : 'three'}`,
  shownAs: shownAs.flat(),
  invent(dice) {
    const whole = dice.between(Math.ceil(largest / 4), largest);
    const parts = splitInto(dice, whole, count);
    const [numbers, gap] = [
      [...parts, whole],
      hidden === 'whole' ? count : dice.between(0, count - 1),
    ];
    const [opposite, beside] =
      hidden === 'whole' ? [parts, []] : [[whole], parts.filter((_, at) => at !== gap)];
    return {
      numbers,
      gap,
      effort:
        count +
        (hidden === 'part' ? 1 : -1) +
        demands(gap === 0, whole > 5 && !parts.includes(1), carries(parts)),
      lures: () => totalLures(opposite, beside),
      otherwise: (option) => missedTotal(opposite, beside, option),
      teach: (keyTile) => teach(numbers, gap, keyTile),
    };
  },
});

const withNumerals = (largest: number) =>
  [2, 3].flatMap((count) => [
    finding('whole', count, largest, numeralsIn('sum', 'bond')),
    finding('part', count, largest, numeralsIn('sum', 'bond')),
  ]);

export const partsAndWhole: Recipe = {
  name: 'parts',
  skill: 'amount:parts',
  grades: {
    K: {
      easiest: 1,
      daily: 3,
      form: [1, 2, 3, 4, 4, 5, 5],
      rules: [
        finding(
          'whole',
          2,
          10,
          picturesIn('sum', 'dots', 'cubes'),
          picturesIn('bond', 'stars', 'tower', 'ten')
        ),
        finding(
          'part',
          2,
          10,
          picturesIn('sum', 'tower', 'ten'),
          picturesIn('bond', 'dots', 'beads', 'cubes')
        ),
      ],
    },
    1: { easiest: 1, daily: 4, form: [1, 2, 3, 4, 5], rules: withNumerals(20) },
    2: { easiest: 2, daily: 4, form: [1, 2, 3, 4, 5], rules: withNumerals(70) },
  },
};
