import { familyOf } from '../maker/family';
import { THREE_BY_THREE } from '../maker/layouts';
import type { Puzzle, Rule } from '../maker/types';
import { changing, fixed, oneOfEach, perLine } from '../rules/arrangements';
import { turning } from '../rules/motions';
import {
  BIG,
  BOLD_FILL,
  counts,
  INNER,
  ROOMY,
  SHARP_POINTERS,
  SIMPLE,
  THREE_SIZES,
  TRIM,
} from '../rules/pools';
import { stepping } from '../rules/steps';

const grid = (...rules: Rule[]): Puzzle => ({ layout: THREE_BY_THREE, rules });

export const threeRulesFamily = familyOf({
  name: 'three-rules',
  skill: 'matrix:combined',
  daily: { 4: 3, 5: 3 },
  formSlots: { 4: [4, 5], 5: [3, 4, 5] },
  puzzles: {
    'count-shape-fill': grid(
      stepping(counts(1, 6), { staggered: true }),
      oneOfEach(SIMPLE),
      oneOfEach(BOLD_FILL)
    ),
    'size-shape-fill': grid(stepping(THREE_SIZES), oneOfEach(SIMPLE), oneOfEach(BOLD_FILL)),
    'outside-center-fill': grid(oneOfEach(ROOMY), oneOfEach(INNER), changing(BOLD_FILL)),
    'turn-decoration-fill': grid(
      turning({ staggered: true }),
      oneOfEach(TRIM),
      oneOfEach(BOLD_FILL),
      perLine(SHARP_POINTERS)
    ),
    'turn-count-fill': grid(
      turning({ staggered: true }),
      oneOfEach(counts(1, 4)),
      oneOfEach(BOLD_FILL),
      fixed(SHARP_POINTERS),
      fixed(BIG)
    ),
  },
});
