import { upTo } from '@/services/collections';
import { highlight } from '@/services/figures/highlights';
import type { AmountKind } from '@/services/figures/quantitative/names';
import { counting, countTags, phrasesOf, say, told } from '../kit/lesson';
import { copyOf } from '../kit/link';
import { picturesIn } from '../kit/presentations';
import { demands, type Lesson, type Presentation, type Recipe, type Rule } from '../kit/puzzle';
import { differentNumbers } from '../kit/totals';

type Looks = [given: AmountKind, wanted: AmountKind];

/** The first half of the stem is drawn one way, and the rest, like the options, in another. */
function twoLooks(scene: string, [given, wanted]: Looks): Presentation {
  const [first, second] = picturesIn(scene, given, wanted) as [Presentation, Presentation];
  return {
    name: `${given}-${wanted}`,
    tile: wanted,
    largest: Math.min(first.largest, second.largest),
    stem: (tiles) =>
      second.stem(
        tiles.map((tile, at) => (at < tiles.length / 2 ? tile.replace(wanted, given) : tile))
      ),
  };
}

const single = (looks: Looks): Rule => ({
  name: 'one',
  shownAs: [twoLooks('sum', looks)],
  invent(dice) {
    const amount = dice.between(1, 10);
    return {
      numbers: [amount, amount],
      gap: 1,
      effort: 1,
      lures: () => [],
      teach: (keyTile) => ({
        prompt: {
          en: 'Which picture shows the same amount?',
          es: '¿Qué dibujo tiene la misma cantidad?',
        },
        hint: told(say('hintTouch'), highlight.light(0)),
        steps: [
          told(
            say('countOne', `${looks[0]}:${amount}`),
            highlight.light(0),
            highlight.tag(0, amount)
          ),
          told(
            say('needs', keyTile),
            highlight.tag(0, amount),
            highlight.tag(1, amount),
            highlight.answer()
          ),
        ],
      }),
    };
  },
});

function teachPartners(numbers: number[], gap: number, given: AmountKind, keyTile: string): Lesson {
  const upper = upTo(numbers.length / 2);
  const alone = numbers.indexOf(numbers[gap]!);
  const matched = upper.filter((at) => at !== alone);
  const steps = [
    told(
      say('partners', ...matched.map((at) => numbers[at]!)),
      ...matched.map((at) => highlight.hop(at, numbers.lastIndexOf(numbers[at]!), '='))
    ),
    told(
      say('alone', `${given}:${numbers[gap]}`),
      highlight.light(alone),
      ...countTags(numbers, [alone])
    ),
    told(say('needs', keyTile), highlight.hop(alone, gap, '='), highlight.answer()),
  ];
  return {
    prompt: {
      en: 'Match equal amounts. Which partner is missing?',
      es: 'Une cantidades iguales. ¿Qué pareja falta?',
    },
    hint: told(say('hintPartner'), highlight.light(...upper)),
    steps: [counting(numbers, gap), ...steps],
    summary: phrasesOf(steps),
  };
}

/** Each amount on the upper shelf has its equal somewhere on the lower one. */
const partners = (count: number, looks: Looks): Rule => ({
  name: count === 2 ? 'two' : 'three',
  shownAs: [twoLooks('shelves', looks)],
  invent(dice) {
    const upper = differentNumbers(dice, count, 1, dice.pick([6, 10]));
    // A rotation aligns all columns or none. One aligned column would suggest matching by column.
    // Two crossed columns would put one amount both above and beside the gap, so two stay aligned.
    const offset = count > 2 ? dice.between(0, count - 1) : 0;
    const lower = [...upper.slice(offset), ...upper.slice(0, offset)];
    const [numbers, gap] = [[...upper, ...lower], dice.between(count, 2 * count - 1)];
    return {
      numbers,
      gap,
      effort:
        count -
        1 +
        demands(
          upper.join() !== lower.join(),
          Math.max(...upper) > 6,
          count > 2 && Math.min(...upper) > 3
        ),
      lures: () => upper.map(copyOf),
      teach: (keyTile) => teachPartners(numbers, gap, looks[0], keyTile),
    };
  },
});

export const sameAmount: Recipe = {
  name: 'same-amount',
  skill: 'amount:same',
  grades: {
    K: {
      easiest: 1,
      daily: 3,
      form: [1, 1, 2, 2, 3, 4, 5],
      rules: [
        single(['stars', 'dots']),
        single(['dots', 'beads']),
        partners(2, ['dots', 'tower']),
        partners(2, ['cubes', 'stars']),
        partners(2, ['stars', 'ten']),
        partners(3, ['beads', 'dots']),
        partners(3, ['dots', 'cubes']),
        partners(3, ['tower', 'stars']),
        partners(3, ['ten', 'beads']),
      ],
    },
  },
};
