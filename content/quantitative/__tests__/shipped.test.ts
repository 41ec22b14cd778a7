import { LANGUAGES } from '@/i18n/language';
import { explanationOf, keyOf } from '@/services/bank/question';
import { inChunks } from '@/services/collections';
import { describeTile, drawTile, layOutStem } from '@/services/figures';
import { readHighlights } from '@/services/figures/highlights';
import { GAP } from '@/services/figures/types';
import { wordSentence, wordSlip } from '@/services/wording';
import { quantitativeSkills } from '@/services/wording/quantitative/skills';
import { readShipped } from '../../engine/files';
import { moved } from '../kit/moves';
import { amountIn, filledWith, numbersIn, sightOf } from '../solver/read';

const bank = readShipped('quantitative');

const stemsWhere = (isFaulty) => bank.filter(isFaulty).map(({ stemImage }) => stemImage);

test.each(LANGUAGES)(
  'every sentence in %s is whole, and has no sign for a voice to miss',
  (language) => {
    const sentences = bank.flatMap(({ steps, hint, options }) => [
      ...[...steps, hint].map(({ say }) => wordSentence('quantitative', say, language)),
      ...options.flatMap(({ slip }) => (slip ? [wordSlip('quantitative', slip, language)] : [])),
    ]);
    expect(sentences.length).toBeGreaterThan(bank.length);
    expect(sentences.filter((sentence) => / [.,]|[+−×÷=]|\d: \d|^[a-z]/.test(sentence))).toEqual(
      []
    );
  }
);

test('the last sentence of every explanation names the answer', () => {
  const omitsAnswer = (question) =>
    !explanationOf(question, 'en')
      .split('. ')
      .at(-1)
      .match(/\d+/g)
      .map(Number)
      .includes(amountIn(keyOf(question).image));
  expect(stemsWhere(omitsAnswer)).toEqual([]);
});

test('every hop with a move on it is true of the cells that it joins', () => {
  const hops = bank.flatMap((question) => {
    const { cells } = layOutStem(question.stemImage);
    const amountAt = (cell) =>
      amountIn(cells[cell].image === GAP ? keyOf(question).image : cells[cell].image);
    return (
      question.steps
        .map(({ show }) => readHighlights(show).filter(({ kind }) => kind === 'hop'))
        // After a bare sign, the next hop carries on from the result, not from a cell.
        .filter((marks) => marks.every(({ label }) => /^([+−×÷]\d+)+$/.test(label)))
        .flat()
        .map(({ from, to, label }) => ({ from: amountAt(from), to: amountAt(to), label }))
    );
  });
  const moveOf = (label) => label.match(/\D\d+/g).map((part) => [part[0], Number(part.slice(1))]);
  expect(hops.length).toBeGreaterThan(bank.length);
  expect(hops.filter(({ from, to, label }) => moved(from, moveOf(label)) !== to)).toEqual([]);
});

test('tiles stay inside their stem and clear of each other', () => {
  const overlap = (a, b) =>
    a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
  const isCramped = ({ stemImage }) => {
    const { width, height, cells } = layOutStem(stemImage);
    const tiles = cells.filter(({ image }) => image);
    return tiles.some(
      (tile, at) =>
        Math.min(tile.x, tile.y, width - tile.x - tile.width, height - tile.y - tile.height) < 0 ||
        tiles.slice(at + 1).some((other) => overlap(tile, other))
    );
  };
  expect(stemsWhere(isCramped)).toEqual([]);
});

test('no item on a balance is stacked on another', () => {
  const hasStackedItems = ({ stemImage }) => {
    if (sightOf(stemImage).arrangement !== 'balances') return false;
    const { cells } = layOutStem(stemImage);
    const panBottom = cells[0].y + cells[0].height;
    const items = cells.filter(({ image, y }) => image && y < panBottom);
    return new Set(items.map(({ y }) => y)).size !== 1;
  };
  expect(stemsWhere(hasStackedItems)).toEqual([]);
});

test('no tile has more than eight stars', () => {
  const hasCrowdedStars = ({ stemImage, options }) =>
    [stemImage, ...options.map(({ image }) => image)].some((image) => /stars:(9|\d\d)/.test(image));
  expect(stemsWhere(hasCrowdedStars)).toEqual([]);
});

test('the incomplete pair of a grade 5 multiplying analogy is beyond the times tables', () => {
  const pairNumbers = bank
    .filter(
      ({ grade, similarGroup }) => grade === '5' && similarGroup.startsWith('multiplying-analogy/')
    )
    .map((question) => filledWith(sightOf(question.stemImage), amountIn(keyOf(question).image)))
    .flatMap((completedStem) => numbersIn(completedStem).slice(-2));
  expect(pairNumbers).not.toHaveLength(0);
  expect(Math.min(...pairNumbers)).toBeGreaterThan(12);
});

test('pictured amounts are drawn to the scale of their options, and numerals are free', () => {
  const isMisscaled = (question) => {
    const { cells, optionsToScale } = layOutStem(question.stemImage);
    if (keyOf(question).image.startsWith('n:')) return optionsToScale;
    return !optionsToScale || cells.some(({ image, width }) => image && width !== 100);
  };
  expect(stemsWhere(isMisscaled)).toEqual([]);
});

test('the English label of every option starts with its digits', () => {
  const isMislabelled = ({ options }) =>
    options.some(({ image }) => parseInt(describeTile(image, 'en')) !== amountIn(image));
  expect(stemsWhere(isMislabelled)).toEqual([]);
});

test.each(Object.entries(quantitativeSkills))(
  '%s has an emblem that can be drawn',
  (_, { emblem }) => {
    expect(
      drawTile(emblem)
        .map(({ d }) => d)
        .join('')
    ).toMatch(/^M[^N]+$/);
  }
);

test.each([
  [
    'needs|stars:1',
    'So the empty box needs 1 star.',
    'Así que la casilla vacía lleva una estrella.',
  ],
  [
    'needsBeforeArrow|−2|3|stars:1',
    'Going back, 2 fewer than 3 is 1 star.',
    'Antes hay 2 menos que 3, o sea, una estrella.',
  ],
  ['countOn|4|5|1', 'Going from 4 to 5 takes 1 more.', 'Para ir de 4 a 5 falta 1.'],
  ['backward|3−2=1', 'Work backward: 3 minus 2 is 1.', 'Ve hacia atrás: 3 menos 2 es 1.'],
  [
    'forward|5×2=10+1=11',
    'For the empty box, 5 times 2 is 10, plus 1 is 11.',
    'En la casilla vacía, 5 por 2 son 10, más 1 son 11.',
  ],
])('%s is worded with agreement', (phrase, ...expected) => {
  expect(LANGUAGES.map((language) => wordSentence('quantitative', phrase, language))).toEqual(
    expected
  );
});

test('matching amounts are aligned in every column or in none', () => {
  const partlyAligned = readShipped('quantitative').filter((question) => {
    const [kind, ...tiles] = question.stemImage.replace('?', keyOf(question).image).split('|');
    if (kind !== 'shelves') return false;
    const amounts = tiles.map((tile) => tile.split(':')[1]);
    const [upper, lower] = inChunks(amounts, amounts.length / 2);
    const alignedCount = upper.filter((amount, index) => amount === lower[index]).length;
    return alignedCount > 0 && alignedCount < upper.length;
  });
  expect(partlyAligned).toEqual([]);
});
