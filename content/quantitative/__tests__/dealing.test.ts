import { groupBy, upTo } from '@/services/collections';
import { diceFor } from '@/services/random';
import { judgeGuesser } from '../../audit/guessers';
import { numberGuessers } from '../guessers';
import { dealOptionsFirst } from '../kit/deal';
import { shiftBy } from '../kit/moves';
import { answerOf } from '../kit/puzzle';
import { repeated, seriesPuzzle, teachOneMove } from '../kit/series';
import { numeral } from './figures';

const stock = groupBy(
  upTo(60).map((at) =>
    seriesPuzzle({
      start: 1 + (at % 20),
      moves: repeated(shiftBy(3 + Math.floor(at / 20)), 4),
      gap: 3,
      effort: 1,
      teach: teachOneMove,
    })
  ),
  answerOf
);

const asQuestion = (options, key) => ({
  skill: 'series:add',
  options: options.map((option) => ({ id: option, image: numeral(option) })),
  correctOptionId: key,
});

const winners = (bank) =>
  Object.entries(numberGuessers(bank))
    .filter(([, guesser]) => judgeGuesser(guesser, bank).faults.length > 0)
    .map(([name]) => name);

test('no guesser can tell the key from the options that are dealt', () => {
  const deals = upTo(1500).map((at) =>
    dealOptionsFirst(diceFor(`deal ${at}`), stock, 5, () => true)
  );
  expect(
    winners(deals.map(({ options, puzzle }) => asQuestion(options, answerOf(puzzle))))
  ).toEqual([]);
});

test('the guessers catch options that were built around their key', () => {
  const bank = upTo(100).map((at) =>
    asQuestion(
      [0, 1, -1, 10, -3].map((offset) => 20 + at + offset),
      20 + at
    )
  );
  expect(winners(bank)).toEqual(expect.arrayContaining(['middle number', 'most: neighbours at 1']));
});

test('a number whose stems are used up is not offered, since it could not be the key', () => {
  const offered = upTo(50).flatMap(
    (at) =>
      dealOptionsFirst(diceFor(`used ${at}`), stock, 5, (puzzle) => answerOf(puzzle) % 2 === 0)
        .options
  );
  expect(offered.filter((option) => option % 2 === 1)).toEqual([]);
});

test('nothing is dealt when too few numbers can be the key', () => {
  expect(
    dealOptionsFirst(diceFor('few'), stock, 5, (puzzle) => answerOf(puzzle) < 14)
  ).toBeUndefined();
});
