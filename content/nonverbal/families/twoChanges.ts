import { familyOf } from '../maker/family';
import { TWO_BY_TWO } from '../maker/layouts';
import type { Puzzle, Rule } from '../maker/types';
import { added, changing, fixed, perLine } from '../rules/arrangements';
import {
  BIG,
  BOLD_FILL,
  counts,
  FLAT_FILL,
  INNER,
  MEDIUM,
  PAINT,
  PLAIN,
  ROOMY,
  SIMPLE,
  STOUT,
  TRIM,
  TWO_SIZES,
} from '../rules/pools';

const pair = (...rules: Rule[]): Puzzle => ({ layout: TWO_BY_TWO, rules });

export const twoChangesFamily = familyOf({
  name: 'two-changes',
  skill: 'matrix:combined',
  daily: { K: 3, 1: 4, 2: 4 },
  formSlots: { K: [4, 5, 5, 5], 1: [3, 3, 4, 4, 4], 2: [2, 2, 2, 3, 3] },
  puzzles: {
    'size-fill': pair(changing(TWO_SIZES), changing(BOLD_FILL), perLine(STOUT)),
    'count-fill': pair(changing(counts(1, 4)), changing(BOLD_FILL), perLine(STOUT), fixed(BIG)),
    'center-fill': pair(added(INNER), changing(FLAT_FILL), perLine(ROOMY)),
    'decoration-fill': pair(added(TRIM), changing(BOLD_FILL), perLine(PLAIN), fixed(MEDIUM)),
    'shape-size': pair(changing(SIMPLE), changing(TWO_SIZES), perLine(FLAT_FILL)),
    'shape-decoration': pair(changing(SIMPLE), added(TRIM), perLine(BOLD_FILL), fixed(MEDIUM)),
    'outside-center': pair(changing(ROOMY), changing(INNER), perLine(FLAT_FILL)),
    'count-size': pair(changing(counts(2, 4)), changing(TWO_SIZES), perLine(SIMPLE), fixed(PAINT)),
  },
});
