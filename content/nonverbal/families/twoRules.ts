import { familyOf } from '../maker/family';
import { ROW_OF_5, THREE_BY_THREE, TWO_ROWS } from '../maker/layouts';
import type { Puzzle, Rule } from '../maker/types';
import {
  changing,
  fixed,
  kept,
  oneOfEach,
  perLine,
  repeating,
  steady,
} from '../rules/arrangements';
import {
  BOLD_FILL,
  counts,
  FLAT_FILL,
  INNER,
  PAINT,
  PLAIN,
  ROOMY,
  SIMPLE,
  SOLID,
  STOUT,
  THREE_SIZES,
  TRIM,
} from '../rules/pools';
import { stepping } from '../rules/steps';

const COUNTING = stepping(counts(1, 6), { staggered: true });

const grid = (rules: Rule[], twist?: Rule): Puzzle => ({ layout: THREE_BY_THREE, rules, twist });

export const twoRulesFamily = familyOf({
  name: 'two-rules',
  skill: 'matrix:combined',
  daily: { 2: 4, 3: 4, 4: 4, 5: 3 },
  formSlots: { 2: [3, 5], 3: [1, 2, 3, 3, 4, 4, 5], 4: [1, 1, 1, 2, 3, 3], 5: [1, 2] },
  puzzles: {
    'count-fill-row': {
      layout: ROW_OF_5,
      rules: [stepping(counts(1, 6)), repeating(FLAT_FILL, '01'), steady(SIMPLE)],
      twist: repeating(SIMPLE, '01'),
    },
    'count-shape-rows': {
      layout: TWO_ROWS,
      rules: [COUNTING, changing(SIMPLE), fixed(SOLID)],
      twist: kept(FLAT_FILL),
    },
    'size-fill-rows': {
      layout: TWO_ROWS,
      rules: [changing(BOLD_FILL), stepping(THREE_SIZES), perLine(STOUT)],
      twist: kept(STOUT),
    },
    'size-fill': grid([changing(BOLD_FILL), stepping(THREE_SIZES), perLine(STOUT)], kept(STOUT)),
    'center-fill': grid([changing(INNER), changing(BOLD_FILL), perLine(ROOMY)], kept(ROOMY)),
    'shape-decoration': grid(
      [changing(SIMPLE), changing(TRIM), perLine(BOLD_FILL)],
      kept(BOLD_FILL)
    ),
    'count-fill': grid([COUNTING, changing(BOLD_FILL), perLine(STOUT)], kept(STOUT)),
    'count-mixed-shapes': grid([COUNTING, oneOfEach(STOUT), fixed(SOLID)], kept(BOLD_FILL)),
    'size-mixed-fills': grid(
      [oneOfEach(BOLD_FILL), stepping(THREE_SIZES), perLine(STOUT)],
      kept(STOUT)
    ),
    'outside-mixed-centers': grid(
      [changing(ROOMY), oneOfEach(INNER), fixed(PAINT)],
      kept(BOLD_FILL)
    ),
    'fill-mixed-decorations': grid(
      [changing(BOLD_FILL), oneOfEach(TRIM), perLine(PLAIN)],
      kept(SIMPLE)
    ),
  },
});
