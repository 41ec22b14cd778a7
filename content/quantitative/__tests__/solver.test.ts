import { answerFaults } from '../solver';
import { essenceOf } from '../solver/read';
import { numeral, withNumerals } from './figures';

const faultsOf = (stem, key, ...wrong) =>
  answerFaults(withNumerals(stem), numeral(key), wrong.map(numeral));

const SOLVED = [
  ['train|3|?|11|15|19', 7],
  ['flags|2|5|5|2|5|?', 5],
  ['boxes|?|24|12|6', 48],
  ['stones|5|8|4|7|3|?', 6],
  ['houses|3|5|9|15|23|?', 33],
  ['balloons|4|28|8|25|16|?|32|19', 22],
  ['boxes|4|13|31|67|?', 139],
  ['boxes|?|9|23|32|55|87', 14],
  ['arrows|2|4|5|7|9|?', 11],
  ['machine|2|4|5|10|?|18', 9],
  ['cards|2|9|5|15|11|27|8|?', 21],
  ['board|3|10|13|6|2|8|7|6|?', 13],
  ['net|5|10|7|14|5|3|70|50|?', 21],
  ['bricks|50|_|_|5|?|13', 16],
  ['bond|4|?|9', 5],
  ['shelves|2|7|4|7|?|2', 4],
  ['scales|7 8=2 ?', 13],
  ['hanger|circle=triangle 6|circle triangle=26|triangle', 10],
];

describe('the solver', () => {
  test.each(SOLVED)('accepts %s with the key %i', (stem, key) => {
    expect(faultsOf(stem, key, key + 1, key + 10)).toEqual([]);
  });

  test.each(SOLVED)('rejects %s with a wrong key', (stem, key) => {
    expect(faultsOf(stem, key + 1, key + 10)).toEqual(['the key fits no rule']);
  });

  test.each([
    ['doubling or growing steps', 'boxes|1|2|4|?', 8, 7],
    ['adding or multiplying, from one pair', 'arrows|2|4|5|?', 10, 7],
    ['counting on or adding the two before', 'boxes|1|2|3|?', 4, 5],
    ['rows or columns', 'board|1|2|2|2|3|6|3|4|?', 12, 10],
    ['adding nine or swapping digits', 'arrows|12|21|34|43|25|?', 34, 52],
    ['balances that say too little', 'scales|circle triangle=10|circle', 4, 6],
  ])('rejects a choice between %s', (_, stem, key, rival) => {
    expect(faultsOf(stem, key, rival)).toEqual([expect.stringContaining(`n:${rival} also fits`)]);
  });

  test('reads pictured amounts as numbers', () => {
    const stem = 'train|dots:2|dots:4|dots:6|?';
    expect(answerFaults(stem, 'dots:8', ['dots:7'])).toEqual([]);
    expect(answerFaults(stem, 'dots:7', ['dots:8'])).toHaveLength(2);
  });
});

describe('local runs', () => {
  test.each([
    ['equal steps in a series', 'flags|48|40|38|33|28|?|18|19', 26, 23],
    ['equal ratios in a series', 'boxes|2|4|8|?|22|32', 14, 16],
    ['consecutive steps in a series', 'houses|5|6|8|?|20', 12, 11],
    ['equal steps in a grid column', 'net|7|4|29|6|6|37|?|8|33', 4, 5],
    ['equal steps in a grid row', 'net|3|4|12|7|9|63|2|5|?', 10, 8],
    ['equal steps on a shelf', 'shelves|2|4|1|1|2|?', 4, 3],
  ])('rejects a wrong option that completes %s', (_, stem, key, wrongOption) => {
    expect(faultsOf(stem, key, wrongOption)).toEqual([
      expect.stringContaining(`n:${wrongOption} completes the local run`),
    ]);
  });

  test('accepts a wrong option that repeats a single step of a series', () => {
    expect(faultsOf('boxes|3|6|12|24|?', 48, 36)).toEqual([]);
  });

  test('accepts a wrong option that forms a single step on a shelf of two', () => {
    expect(faultsOf('shelves|1|4|1|?', 4, 2)).toEqual([]);
  });

  test('rejects a product grid whose key completes a coincidental run', () => {
    expect(faultsOf('net|9|6|56|8|4|34|?|9|65', 7, 5)).toEqual(['a local run gives the key away']);
  });

  test('accepts a grid whose rule is equal steps', () => {
    expect(faultsOf('board|1|4|7|11|14|17|21|24|?', 27, 28)).toEqual([]);
  });
});

describe('the essence of a stem', () => {
  const alike = (one, other) => essenceOf(withNumerals(one)) === essenceOf(withNumerals(other));

  test('ignores decoration and the order of examples', () => {
    expect(alike('train|dots:2|dots:4|?', 'flags|2|4|?')).toBe(true);
    expect(alike('bond|4|?|9', 'scales|9=4 ?')).toBe(true);
    expect(alike('arrows|1|3|5|7|2|?', 'cards|5|7|1|3|2|?')).toBe(true);
  });

  test('keeps the numbers and the gap', () => {
    expect(alike('train|2|4|6|?', 'train|2|4|?|8')).toBe(false);
    expect(alike('bond|4|?|9', 'bond|4|9|?')).toBe(false);
  });
});
