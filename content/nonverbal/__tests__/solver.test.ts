import { writeFigure } from '@/services/figures/nonverbal/figure';
import { KITS } from '@/services/figures/nonverbal/kits';
import { SHAPES } from '@/services/figures/nonverbal/outlines';
import { fittingOptions } from '../checks/solver';

const shape = (name, traits = {}) =>
  writeFigure('shape', { shape: SHAPES.indexOf(name) + 1, ...traits });
const stars = (count) => shape('star', { count });
const flag = (pose) => shape('flag', { pose });
const arrow = (pose) => shape('arrow', { pose });
const spokes = (parts) => writeFigure('parts', { kit: KITS.indexOf('spokes') + 1, parts });
const dotAt = (dot) => writeFigure('track', { kit: KITS.indexOf('border') + 1, dot });

/** The values that fit the gap, which is written as null. */
function solve(tile, columns, cells, options, kind = 'grid') {
  const stem = [kind, columns, ...cells.map((cell) => (cell === null ? '?' : tile(cell)))].join(
    '|'
  );
  const fitting = fittingOptions(
    stem,
    options.map((option) => tile(option))
  );
  return options.filter((option) => fitting.includes(tile(option)));
}

describe('a fair question has one answer', () => {
  test.each([
    [
      'a repeating row',
      shape,
      5,
      ['star', 'moon', 'star', 'moon', null],
      ['moon', 'star', 'heart'],
      'star',
    ],
    ['a rising count', stars, 3, [1, 2, 3, 3, 4, null], [3, 4, 5, 6], 5],
    ['a turn, with its mirror image on offer', flag, 4, [0, 2, 4, null], [0, 2, 6, 10, 14], 6],
    ['a mirror', flag, 2, [0, 8, 2, 14, 4, null], [4, 8, 12, 6], 12],
    ['a quickening dot', dotAt, 5, [1, 2, 4, 7, null], [1, 2, 3, 4], 3],
    ['one of each', stars, 3, [1, 4, 2, 4, 2, 1, 2, 1, null], [1, 2, 3, 4], 4],
    ['an overlay', spokes, 3, [3, 6, 7, 40, 24, 56, 65, 129, null], [1, 192, 193, 65], 193],
    ['what is shared', spokes, 3, [3, 6, 2, 40, 24, 8, 65, 129, null], [1, 192, 193, 65], 1],
    ['what is not shared', spokes, 3, [3, 6, 5, 40, 24, 48, 65, 129, null], [1, 192, 193, 64], 192],
    [
      'an overlay down the columns',
      spokes,
      3,
      [3, 40, 65, 6, 24, 129, 7, 56, null],
      [1, 192, 193],
      193,
    ],
  ])('%s', (_, tile, columns, cells, options, answer) => {
    expect(solve(tile, columns, cells, options)).toEqual([answer]);
  });

  test('a pipe that must meet its neighbours', () => {
    const pipes = (value) => writeFigure('pipes', { pipes: value });
    const [across, thinAcross, withBranch] = [30, 60, 31];
    const cells = [across, across, across, across, null, across];
    expect(solve(pipes, 3, cells, [thinAcross, across, withBranch], 'panel')).toEqual([across]);
  });
});

describe('an ambiguous question has two', () => {
  test.each([
    ['one more, or twice as many', stars, 2, [1, 2, 3, null], [4, 6]],
    ['a turn of an arrow, or a flip on the slant', arrow, 2, [0, 2, 6, null], [0, 4]],
    ['a mirror along rows, or a turn down columns', flag, 2, [0, 8, 2, null], [14, 10]],
    [
      'a row that alternates, or is symmetric',
      shape,
      5,
      ['star', 'moon', null, 'moon', 'star'],
      ['star', 'moon'],
    ],
    [
      'examples that never show what an overlap does',
      spokes,
      3,
      [1, 2, 3, 4, 8, 12, 48, 96, null],
      [112, 80],
    ],
    [
      'taking away, or an overlay read backward',
      spokes,
      3,
      [7, 1, 6, 28, 4, 24, 224, 96, null],
      [128, 192],
    ],
    [
      'a circle and the same circle turned',
      (pose) => shape('circle', { pose }),
      4,
      [0, 2, 4, null],
      [6, 2],
    ],
    ['a turn with one visible step, or alternation', arrow, 4, [4, null, 0, 2], [6, 2]],
    ['a move with one visible step, or alternation', dotAt, 4, [1, 3, null, 7], [5, 1]],
    ['an arrow and its own mirror image', arrow, 4, [2, 4, 6, null], [0, 8]],
  ])('%s', (_, tile, columns, cells, options) => {
    expect(solve(tile, columns, cells, options)).toEqual(options);
  });
});

describe('a broken question has none', () => {
  test.each([
    ['the answer is not offered', stars, 4, [1, 2, 3, null], [2, 3, 5]],
    ['one row breaks the rule', stars, 3, [1, 2, 3, 2, 2, 6, 3, 4, null], [4, 5, 6]],
    ['a flag flips in the middle of its turns', flag, 5, [0, 2, 12, 6, null], [0, 2, 4, 8]],
  ])('%s', (_, tile, columns, cells, options) => {
    expect(solve(tile, columns, cells, options)).toEqual([]);
  });
});
