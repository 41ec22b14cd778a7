import { familyOf } from '../maker/family';
import { THREE_BY_THREE } from '../maker/layouts';
import { changing, fixed, kept, perLine } from '../rules/arrangements';
import {
  BIG,
  BOLD_FILL,
  counts,
  INNER,
  PAINT,
  PLAIN,
  ROOMY,
  SIMPLE,
  SOLID,
  STOUT,
  TRIM,
} from '../rules/pools';

export const oneRuleFamily = familyOf({
  name: 'one-rule',
  skill: 'matrix:change',
  daily: { 1: 4 },
  formSlots: { 1: [2, 3, 4] },
  puzzles: {
    shape: {
      layout: THREE_BY_THREE,
      rules: [changing(STOUT), perLine(counts(1, 4)), fixed(BIG), fixed(PAINT)],
      twist: kept(BOLD_FILL),
    },
    fill: {
      layout: THREE_BY_THREE,
      rules: [changing(BOLD_FILL), perLine(PLAIN)],
      twist: kept(TRIM),
    },
    center: {
      layout: THREE_BY_THREE,
      rules: [changing(INNER), perLine(ROOMY), fixed(PAINT)],
      twist: kept(BOLD_FILL),
    },
    decoration: {
      layout: THREE_BY_THREE,
      rules: [changing(TRIM), perLine(SIMPLE), fixed(SOLID)],
      twist: kept(BOLD_FILL),
    },
  },
});
