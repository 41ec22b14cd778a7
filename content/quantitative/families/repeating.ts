import { inChunks, upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import { counting, countTags, gapPrompt, isNumeral, say, shownCells, told } from '../kit/lesson';
import { numeralsIn, picturesIn } from '../kit/presentations';
import {
  demands,
  type Lesson,
  type Lure,
  type Presentation,
  type Recipe,
  type Rule,
} from '../kit/puzzle';
import { pickGap } from '../kit/series';
import { differentNumbers } from '../kit/totals';

function teach(numbers: number[], gap: number, period: number, keyTile: string): Lesson {
  const unit = numbers.slice(0, period);
  const rounds = inChunks(upTo(numbers.length), period);
  const whole = rounds.find((cells) => !cells.includes(gap))!;
  const again = rounds.find((cells) => cells !== whole)!;
  const twin = gap < period ? gap + period : gap - period;
  const tagged = (cells: number[]) =>
    isNumeral(keyTile)
      ? []
      : countTags(
          numbers,
          cells.filter((at) => at !== gap)
        );
  const ending = isNumeral(keyTile) ? say('missing', numbers[gap]!) : say('needs', keyTile);
  return {
    prompt: gapPrompt(keyTile),
    hint: told(say('hintRepeat'), highlight.light(...shownCells(numbers, gap))),
    steps: [
      ...(isNumeral(keyTile) ? [] : [counting(numbers, gap)]),
      told(say('unit', ...unit), highlight.light(...whole), ...tagged(whole)),
      told(say('repeats', ...unit), highlight.light(...again), ...tagged(again)),
      told(ending, highlight.hop(twin, gap, '='), highlight.answer()),
    ],
    summary: [say('sayAll', ...numbers), say('repeats', ...unit), ending],
  };
}

/** A unit such as `001` says which of the amounts stands in each place of the part that repeats. */
const pattern = (
  name: string,
  units: string[],
  largest: number,
  ...shownAs: Presentation[][]
): Rule => ({
  name,
  shownAs: shownAs.flat(),
  invent(dice) {
    const unit = dice.pick(units);
    const amounts = differentNumbers(dice, 3, 1, largest);
    // Numerals are drawn smaller than pictures, so a row holds one more of them.
    const length = shownAs[0]![0]!.tile === 'n' ? 7 : 6;
    const numbers = upTo(length).map((at) => amounts[Number(unit[at % unit.length])]!);
    const gap = pickGap(dice, length);
    return {
      numbers,
      gap,
      effort:
        1 +
        demands(
          unit.length > 2,
          gap < length - 1,
          gap < unit.length,
          Math.max(...numbers) > largest * 0.7
        ),
      lures: () => numbers.map((number): Lure => [number, 'outOfTurn']),
      otherwise: (option) => ['notInPattern', option],
      teach: (keyTile) => teach(numbers, gap, unit.length, keyTile),
    };
  },
});

const DOUBLED = ['001', '011'];

export const repeating: Recipe = {
  name: 'repeating',
  skill: 'series:repeat',
  grades: {
    K: {
      easiest: 1,
      daily: 3,
      form: [1, 1, 1, 2, 2, 3, 4, 5],
      rules: [
        pattern(
          'two',
          ['01'],
          8,
          picturesIn('boxes', 'dots', 'beads'),
          picturesIn('houses', 'tower'),
          picturesIn('flags', 'stars')
        ),
        pattern(
          'doubled',
          DOUBLED,
          8,
          picturesIn('flags', 'dots'),
          picturesIn('boxes', 'tower'),
          picturesIn('houses', 'cubes')
        ),
        pattern(
          'three',
          ['012'],
          8,
          picturesIn('houses', 'dots'),
          picturesIn('flags', 'tower'),
          picturesIn('boxes', 'stars')
        ),
      ],
    },
    1: {
      easiest: 1,
      daily: 4,
      form: [1, 2, 3, 4],
      rules: [
        pattern('two', ['01'], 20, numeralsIn('caterpillar', 'flags')),
        pattern('doubled', DOUBLED, 20, numeralsIn('train', 'balloons')),
        pattern('three', ['012'], 20, numeralsIn('stones', 'houses')),
        pattern('three', ['012'], 10, picturesIn('flags', 'beads'), picturesIn('boxes', 'cubes')),
      ],
    },
  },
};
