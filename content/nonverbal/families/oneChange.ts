import { familyOf } from '../maker/family';
import { THREE_PAIRS, TWO_BY_TWO, TWO_ROWS } from '../maker/layouts';
import { added, changing, fixed, kept, perLine } from '../rules/arrangements';
import {
  BIG,
  BOLD_FILL,
  counts,
  DOWN,
  FILL,
  FLAT_FILL,
  INNER,
  MEDIUM,
  PAINT,
  PLAIN,
  ROOMY,
  SIMPLE,
  SOLID,
  STOUT,
  TRIM,
} from '../rules/pools';

export const oneChangeFamily = familyOf({
  name: 'one-change',
  skill: 'matrix:change',
  daily: { K: 4, 1: 4 },
  formSlots: { K: [2, 2, 2, 3, 3, 3, 4, 4, 4], 1: [1, 1, 2, 2, 3, 3] },
  puzzles: {
    shape: { layout: TWO_BY_TWO, rules: [changing(PLAIN), perLine(FILL)] },
    fill: { layout: TWO_BY_TWO, rules: [changing(FILL), perLine(PLAIN)] },
    'added-center': {
      layout: TWO_BY_TWO,
      rules: [added(INNER), perLine(ROOMY), fixed(PAINT)],
      twist: kept(FLAT_FILL),
    },
    'added-decoration': {
      layout: TWO_BY_TWO,
      rules: [added(TRIM), perLine(PLAIN), fixed(MEDIUM), fixed(SOLID)],
      twist: kept(BOLD_FILL),
    },
    'new-center': {
      layout: TWO_BY_TWO,
      rules: [changing(INNER), perLine(ROOMY), fixed(PAINT)],
      twist: kept(FLAT_FILL),
    },
    'new-outside': {
      layout: TWO_BY_TWO,
      rules: [changing(ROOMY), perLine(INNER), fixed(PAINT)],
      twist: kept(FLAT_FILL),
    },
    'new-decoration': {
      layout: THREE_PAIRS,
      rules: [changing(TRIM), perLine(SIMPLE), fixed(SOLID)],
      twist: kept(BOLD_FILL),
    },
    'three-fills': { layout: TWO_ROWS, rules: [changing(FILL), perLine(PLAIN)] },
    'new-line': {
      kind: 'weave',
      layout: TWO_BY_TWO,
      rules: [changing(DOWN), perLine(STOUT)],
      twist: kept(FLAT_FILL),
    },
    'group-fill': {
      layout: THREE_PAIRS,
      rules: [changing(BOLD_FILL), perLine(counts(1, 4)), fixed(STOUT), fixed(BIG)],
      twist: kept(STOUT),
    },
  },
});
