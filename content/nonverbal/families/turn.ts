import { familyOf } from '../maker/family';
import {
  downward,
  fixedGap,
  MOTION_ROW_OF_4,
  ROW_OF_5,
  THREE_BY_THREE,
  THREE_PAIRS,
  TWO_BY_TWO,
  TWO_ROWS,
} from '../maker/layouts';
import {
  changing,
  fixed,
  kept,
  oneOfEach,
  perLine,
  repeating,
  steady,
} from '../rules/arrangements';
import { turning } from '../rules/motions';
import {
  BIG,
  BOLD_FILL,
  COUNTABLE_POINTERS,
  counts,
  FLAT_FILL,
  LOPSIDED,
  PAINT,
  POINTERS,
  SHARP_POINTERS,
  SOLID,
  TRIM,
} from '../rules/pools';
import { stepping } from '../rules/steps';

const STAGGERED = turning({ staggered: true });
const WITH_LURES = turning({ staggered: true, mirrorLures: true });
const EIGHTHS = turning({ by: 1, staggered: true });

export const turnFamily = familyOf({
  name: 'turn',
  skill: 'matrix:rotation',
  daily: { 1: 4, 2: 4, 3: 4, 4: 4, 5: 4 },
  formSlots: {
    1: [3, 4, 4, 5, 5],
    2: [1, 3, 3, 4, 4, 5, 5],
    3: [1, 1, 2, 3, 3, 4, 5],
    4: [1, 2, 3, 4, 5, 5],
    5: [1, 2, 3, 4],
  },
  puzzles: {
    'quarter-row': {
      layout: MOTION_ROW_OF_4,
      rules: [turning(), steady(FLAT_FILL), fixed(POINTERS)],
    },
    'quarter-pair': {
      layout: TWO_BY_TWO,
      rules: [turning(), perLine(POINTERS), fixed(PAINT)],
      twist: kept(BOLD_FILL),
    },
    'quarter-rows': {
      layout: TWO_ROWS,
      rules: [turning(), perLine(LOPSIDED), fixed(PAINT)],
      twist: STAGGERED,
    },
    'quarter-grid': {
      layout: THREE_BY_THREE,
      rules: [STAGGERED, perLine(POINTERS), fixed(PAINT)],
      twist: kept(BOLD_FILL),
    },
    'quarter-columns': {
      layout: downward(THREE_BY_THREE),
      rules: [turning(), perLine(BOLD_FILL), fixed(POINTERS)],
      twist: STAGGERED,
    },
    'quarter-pairs-down': {
      layout: downward(THREE_PAIRS),
      rules: [STAGGERED, perLine(LOPSIDED), fixed(PAINT)],
      twist: kept(FLAT_FILL),
    },
    'half-pairs': {
      layout: THREE_PAIRS,
      rules: [turning({ by: 4 }), perLine(POINTERS), fixed(PAINT)],
      twist: turning({ by: 4, staggered: true }),
    },
    'quarter-fill-row': {
      layout: fixedGap(ROW_OF_5),
      rules: [turning(), repeating(FLAT_FILL, '01'), fixed(LOPSIDED)],
    },
    'eighth-row': {
      layout: ROW_OF_5,
      rules: [turning({ by: 1 }), fixed(SHARP_POINTERS), fixed(PAINT)],
      twist: repeating(BOLD_FILL, '01'),
      from: '2',
    },
    'turn-or-flip-pairs': {
      layout: THREE_PAIRS,
      rules: [WITH_LURES, perLine(LOPSIDED), fixed(PAINT)],
      from: '2',
    },
    'turn-or-flip-grid': {
      layout: THREE_BY_THREE,
      rules: [WITH_LURES, perLine(LOPSIDED), fixed(PAINT)],
      from: '3',
    },
    'eighth-grid': {
      layout: THREE_BY_THREE,
      rules: [EIGHTHS, perLine(SHARP_POINTERS), fixed(PAINT)],
      twist: kept(BOLD_FILL),
      from: '3',
    },
    'turn-and-fill-pair': {
      layout: TWO_BY_TWO,
      rules: [STAGGERED, changing(FLAT_FILL), perLine(LOPSIDED)],
      twist: WITH_LURES,
      from: '2',
    },
    'turn-and-count': {
      layout: THREE_BY_THREE,
      rules: [
        STAGGERED,
        stepping(counts(1, 4)),
        perLine(COUNTABLE_POINTERS),
        fixed(BIG),
        fixed(SOLID),
      ],
    },
    'turn-mixed-fills': {
      layout: THREE_BY_THREE,
      rules: [STAGGERED, oneOfEach(BOLD_FILL), perLine(LOPSIDED)],
      twist: WITH_LURES,
    },
    'eighth-mixed-decorations': {
      layout: THREE_BY_THREE,
      rules: [EIGHTHS, oneOfEach(TRIM), fixed(SHARP_POINTERS), fixed(SOLID)],
    },
    'quickening-row': {
      layout: fixedGap(ROW_OF_5),
      rules: [turning({ by: 1, quickening: true }), fixed(SHARP_POINTERS), fixed(PAINT)],
      twist: repeating(BOLD_FILL, '01'),
      from: '4',
    },
  },
});
