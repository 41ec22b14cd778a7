import { quantitativeSlips } from '@/services/wording/quantitative/slips';
import { getFingerprints } from '../gates/duplicates';
import { rangeFaults } from '../gates/range';
import { isSlipTrue } from '../gates/slipTruth';
import { numeral, withNumerals } from './figures';

describe('the number range', () => {
  test.each([
    ['1', 'train|60|70|80|?', 90, 100, true],
    ['1', 'train|22|24|26|?', 28, 30, false],
    ['1', 'train|14|16|18|?', 20, 22, false],
    ['2', 'train|5|4|3|2|?', 1, 0, false],
    ['3', 'train|120|130|140|?', 150, 160, true],
    ['3', 'train|15|30|60|?', 120, 90, false],
    ['4', 'train|15|30|60|?', 120, 90, true],
    ['K', 'train|1|2|3|?', 4, 6, false],
  ])('grade %s, %s with %i and %i: allowed is %s', (grade, stem, key, other, allowed) => {
    expect(
      rangeFaults(grade, withNumerals(stem), numeral(key), [numeral(other)]).length === 0
    ).toBe(allowed);
  });

  test('kindergarten passes ten only in series of ten-frames', () => {
    expect(rangeFaults('K', 'boxes|ten:8|ten:9|ten:10|?', 'ten:11', [])).toEqual([]);
    expect(rangeFaults('K', 'boxes|dots:8|dots:9|dots:10|?', 'dots:11', [])).toEqual([
      'dots:11 needs ten-frames',
    ]);
    expect(rangeFaults('K', 'sum|ten:8|ten:3|?', 'ten:11', [])).toEqual([
      'ten:11 is outside 1 to 10',
    ]);
  });
});

describe('duplicate detection', () => {
  function shareFingerprint([firstStem, firstAnswer], [secondStem, secondAnswer]) {
    const first = getFingerprints('3', withNumerals(firstStem), firstAnswer);
    const second = getFingerprints('3', withNumerals(secondStem), secondAnswer);
    return first.some((fingerprint) => second.includes(fingerprint));
  }

  test('matches the same series with another gap', () => {
    expect(shareFingerprint(['train|1|3|?|27|81', 9], ['flags|1|3|9|?|81', 27])).toBe(true);
  });

  test('matches the same gap in a longer series', () => {
    expect(shareFingerprint(['flags|?|40|20|10', 80], ['flags|?|40|20|10|5', 80])).toBe(true);
  });

  test('accepts overlapping series with different gaps', () => {
    expect(shareFingerprint(['flags|?|40|20|10', 80], ['flags|40|20|10|?', 5])).toBe(false);
  });

  test('accepts a pictured series with another gap', () => {
    expect(
      shareFingerprint(['boxes|dots:1|dots:2|dots:3|?', 4], ['boxes|dots:1|?|dots:3|dots:4', 2])
    ).toBe(false);
  });
});

/** A slip, a stem and its key, an option that the slip is true of, and one that it is not. */
const SLIPS = [
  ['offByOne|+', 'boxes|3|6|9|?', 12, 13, 11],
  ['offByTen|−', 'boxes|23|26|29|?', 32, 22, 42],
  ['estimate|+', 'boxes|3|6|9|?', 12, 17, 8],
  ['copied|9', 'boxes|3|6|9|?', 12, 9, 10],
  ['wrongWay|9|−', 'boxes|3|6|9|?', 12, 6, 10],
  ['twice|9', 'boxes|3|6|9|?', 12, 15, 14],
  ['jumpSize|9|5|3', 'boxes|3|6|9|?', 12, 14, 15],
  ['otherJump|9|2', 'boxes|1|3|7|9|?|15', 13, 11, 12],
  ['sameDifference|12|6', 'boxes|3|6|12|?', 24, 18, 20],
  ['wrongFactor|5|×4', 'arrows|2|6|4|12|5|?', 15, 20, 10],
  ['halfRule|5|×2', 'arrows|2|5|3|7|8|17|5|?', 11, 10, 6],
  ['wrongOperation|9|+4', 'bond|4|?|9', 5, 13, 12],
  ['otherSeries', 'boxes|1|20|2|30|3|40|4|?', 50, 5, 60],
  ['leftOut|2', 'scales|7 8=2 ?', 13, 15, 14],
  ['failsCheck|7+4=11|9', 'bond|4|?|9', 5, 7, 8],
  ['failsReverseCheck|20÷2=10|12', 'boxes|3|6|12|?', 24, 20, 22],
  ['countedOnce', 'bricks|?|_|_|2|3|4', 12, 9, 10],
  ['notShared|2|circle', 'scales|circle circle 3=11|circle', 4, 8, 11],
  ['otherShape|circle', 'scales|circle circle=6|circle triangle=8|triangle', 5, 3, 6],
  ['outOfTurn', 'boxes|2|5|2|5|2|?', 5, 2, 3],
  ['notInPattern|3', 'boxes|2|5|2|5|2|?', 5, 3, 2],
];

describe('the truth of a slip', () => {
  const holds = (slip, stem, key, option) =>
    isSlipTrue(withNumerals(stem), numeral(key), numeral(option), slip);

  test.each(SLIPS)('%s', (slip, stem, key, trueOf, falseOf) => {
    expect(holds(slip, stem, key, trueOf)).toBe(true);
    expect(holds(slip, stem, key, falseOf)).toBe(false);
  });

  test('is tried here for every slip', () => {
    expect(SLIPS.map(([slip]) => slip.split('|')[0]).sort()).toEqual(
      Object.keys(quantitativeSlips).sort()
    );
  });

  test.each([
    ['copied|10', 10],
    ['otherJump|9|5', 14],
    ['jumpSize|9|5|4', 14],
    ['halfRule|9|+1', 10],
    ['failsCheck|14−3=10|9', 14],
    ['notInPattern|14', 14],
    ['unheardOf', 14],
  ])('does not take the word of %s against the stem', (slip, option) => {
    expect(holds(slip, 'boxes|3|6|9|?', 12, option)).toBe(false);
  });
});
