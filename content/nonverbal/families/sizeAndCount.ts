import { familyOf } from '../maker/family';
import {
  downward,
  fixedGap,
  ROW_OF_4,
  THREE_BY_THREE,
  THREE_PAIRS,
  TWO_BY_TWO,
  TWO_ROWS,
} from '../maker/layouts';
import { changing, fixed, kept, perLine, steady } from '../rules/arrangements';
import {
  BIG,
  BOLD_FILL,
  counts,
  FLAT_FILL,
  FOUR_SIZES,
  PAINT,
  SIMPLE,
  SOLID,
  STOUT,
  THREE_SIZES,
  TWO_SIZES,
} from '../rules/pools';
import { stepping } from '../rules/steps';

const STAGGERED = stepping(counts(1, 6), { staggered: true });

/** The smallest of four sizes is too small for an option, so the gap stays between the ends. */
const INSIDE_A_ROW = { ...fixedGap(ROW_OF_4), gaps: ROW_OF_4.hardGaps, load: 1 };

export const sizeAndCountFamily = familyOf({
  name: 'size-and-count',
  skill: 'matrix:amount',
  daily: { K: 4, 1: 3, 2: 3 },
  formSlots: { K: [2, 2, 3, 3, 4, 4, 4], 1: [1, 1, 2, 2, 3, 4, 5], 2: [1, 1, 1, 2, 3, 4] },
  puzzles: {
    'size-pair': {
      layout: TWO_BY_TWO,
      rules: [changing(TWO_SIZES), perLine(SIMPLE), fixed(SOLID)],
      twist: kept(FLAT_FILL),
    },
    'size-row': {
      layout: INSIDE_A_ROW,
      rules: [stepping(FOUR_SIZES), steady(SIMPLE), fixed(SOLID)],
    },
    'size-rows': {
      layout: TWO_ROWS,
      rules: [stepping(THREE_SIZES), perLine(SIMPLE), fixed(SOLID)],
      twist: kept(FLAT_FILL),
    },
    'group-size': {
      layout: THREE_PAIRS,
      rules: [changing(TWO_SIZES), perLine(counts(2, 4)), fixed(SIMPLE), fixed(PAINT)],
    },
    'count-pair': {
      layout: TWO_BY_TWO,
      rules: [changing(counts(1, 4)), perLine(STOUT), fixed(BIG), fixed(PAINT)],
      twist: kept(BOLD_FILL),
    },
    'count-row': {
      layout: ROW_OF_4,
      rules: [stepping(counts(1, 6)), steady(SIMPLE), fixed(SOLID)],
    },
    'count-rows': {
      layout: TWO_ROWS,
      rules: [stepping(counts(1, 5)), perLine(SIMPLE), fixed(SOLID)],
      twist: STAGGERED,
    },
    'one-more-pairs': { layout: THREE_PAIRS, rules: [STAGGERED, perLine(SIMPLE), fixed(SOLID)] },
    'two-more-pairs': {
      layout: THREE_PAIRS,
      rules: [stepping(counts(1, 6), { by: 2, staggered: true }), perLine(SIMPLE), fixed(SOLID)],
      from: '1',
    },
    'size-grid': {
      layout: THREE_BY_THREE,
      rules: [stepping(THREE_SIZES), perLine(STOUT), fixed(SOLID)],
      twist: kept(BOLD_FILL),
    },
    'count-grid': {
      layout: THREE_BY_THREE,
      rules: [STAGGERED, perLine(STOUT), fixed(SOLID)],
      twist: kept(BOLD_FILL),
    },
    'count-columns': {
      layout: downward(THREE_BY_THREE),
      rules: [stepping(counts(1, 4)), perLine(BOLD_FILL), fixed(STOUT), fixed(BIG)],
      twist: kept(STOUT),
    },
  },
});
