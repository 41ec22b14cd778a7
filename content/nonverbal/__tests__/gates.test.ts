import { keyOf } from '@/services/bank/question';
import { distinct, upTo } from '@/services/collections';
import { readFigure, writeFigure } from '@/services/figures/nonverbal/figure';
import { SHAPES } from '@/services/figures/nonverbal/outlines';
import { diceFor } from '@/services/random';
import { slips } from '@/services/wording/nonverbal/slips';
import { readPhrase } from '@/services/wording/phrase';
import { judgeGuesser } from '../../audit/guessers';
import { readShipped } from '../../engine/files';
import { nonverbalFaults } from '../checks/faults';
import { traitGuessers } from '../checks/guessers';
import { neatnessFaults } from '../checks/neatness';
import { isTrueSlip } from '../checks/slipTruth';

const bank = readShipped('nonverbal');
const inGroup = (group) => bank.find(({ similarGroup }) => similarGroup === group);

describe('the fairness gate', () => {
  test('passes a question of every group, and fails it once another option is called the key', () => {
    for (const group of distinct(bank.map(({ similarGroup }) => similarGroup))) {
      const question = inGroup(group);
      const wrong = question.options.find(({ slip }) => slip);
      expect(nonverbalFaults(question)).toEqual([]);
      expect(nonverbalFaults({ ...question, correctOptionId: wrong.id })).toContain(
        'the key follows no rule'
      );
    }
  });

  test('sees through a second spelling of the key', () => {
    const question = inGroup('turn/quarter-row');
    const key = readFigure(keyOf(question).image);
    const twin = writeFigure('shape', { ...key, pose: key.pose + 8 });
    const faults = nonverbalFaults({
      ...question,
      options: [...question.options, { id: 'f', image: twin }],
    });
    expect(faults).toEqual(
      expect.arrayContaining([
        `${twin} fits too`,
        'two options look the same',
        'two options share a label (es)',
      ])
    );
  });

  test.each([
    ['six big squares', 'sh:s2z4n6', /touch/],
    ['a square inside a moon', 'sh:s9i2', /touch/],
    ['a dot under a star', 'tr:k3d2r2', /touch/],
    ['five big stars', 'sh:s5z4n5', /leaves its tile/],
    ['six arrows tip to tail', 'sh:s14n6p2', /pointers are under 9 units apart/],
    ['a badge with no parts', 'pa:k10', /blank/],
  ])('finds fault with %s', (_, image, fault) => {
    expect(neatnessFaults(image).join()).toMatch(fault);
  });
});

test('no shipped tile has multiple rockets, whose heading is unclear at that size', () => {
  const rocket = SHAPES.indexOf('rocket') + 1;
  const figures = bank
    .flatMap(({ stemImage, options }) => [
      ...stemImage.split('|'),
      ...options.map(({ image }) => image),
    ])
    .filter((image) => image.startsWith('sh:'))
    .map(readFigure);
  expect(figures.filter(({ shape, count }) => shape === rocket && count > 1)).toEqual([]);
});

describe('the check on slips', () => {
  const uses = bank.flatMap((question) =>
    question.options.filter(({ slip }) => slip).map((option) => ({ question, ...option }))
  );

  test.each(Object.keys(slips))('%s is true of its option, and false of the key', (name) => {
    const { question, slip, image } = uses.findLast((use) => readPhrase(use.slip).key === name);
    const key = keyOf(question).image;
    expect(isTrueSlip(slip, question.stemImage, image, key)).toBe(true);
    expect(isTrueSlip(slip, question.stemImage, key, key)).toBe(false);
  });

  describe('with a moving shaded cell and a static star', () => {
    const stem = 'grid|4|tr:k1h1r4|tr:k1h2r4|tr:k1h3r4|?';
    const key = 'tr:k1h4r4';

    test('rejects wrongPlace for the star', () => {
      expect(isTrueSlip('wrongPlace|r', stem, 'tr:k1h4r2', key)).toBe(false);
    });

    test('rejects movedStaticMarker for the shaded cell', () => {
      expect(isTrueSlip('movedStaticMarker|h', stem, 'tr:k1h1r4', key)).toBe(false);
    });
  });
});

describe('the blind guessers', () => {
  const leaky = (imagesFrom) =>
    upTo(200).map((at) => ({
      skill: 'matrix:change',
      correctOptionId: 'a',
      options: imagesFrom(diceFor(`leak ${at}`)).map((traits, place) => ({
        id: 'abcde'[place],
        image: writeFigure('shape', traits),
      })),
    }));
  const scoreOf = (name, questions) =>
    judgeGuesser(traitGuessers(questions)[name], questions).score;

  test('catch wrong options that are each the key with one change', () => {
    const questions = leaky((dice) => {
      const key = { shape: dice.between(1, 9), fill: 1, size: 2, count: dice.between(1, 3) };
      return [key, ...Object.keys(key).map((trait) => ({ ...key, [trait]: key[trait] + 1 }))];
    });
    expect(scoreOf('least unusual traits', questions)).toBe(1);
    expect(scoreOf('most neighbours', questions)).toBe(1);
  });

  test('catch a shape that is always the key', () => {
    const questions = leaky((dice) =>
      [20, ...dice.sample(upTo(14).slice(1), 4)].map((shape) => ({ shape }))
    );
    expect(scoreOf('most often the key elsewhere', questions)).toBe(1);
  });
});
