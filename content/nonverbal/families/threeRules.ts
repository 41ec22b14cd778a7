import { familyOf } from '../maker/family';
import { THREE_BY_THREE } from '../maker/layouts';
import type { Puzzle, Rule } from '../maker/types';
import { changing, crosswise, oneOfEach, perLine } from '../rules/arrangements';
import { turning } from '../rules/motions';
import {
  BOLD_FILL,
  counts,
  INNER,
  POINTERS,
  ROOMY,
  SHARP_POINTERS,
  STOUT,
  THREE_SIZES,
  TRIM,
} from '../rules/pools';
import { stepping } from '../rules/steps';

const grid = (...rules: Rule[]): Puzzle => ({ layout: THREE_BY_THREE, rules });

export const threeRulesFamily = familyOf({
  name: 'three-rules',
  skill: 'matrix:combined',
  daily: { 4: 3, 5: 3 },
  formSlots: { 4: [4, 5], 5: [4, 5, 5] },
  puzzles: {
    'count-shape-fill': grid(
      stepping(counts(1, 6), { staggered: true }),
      oneOfEach(STOUT),
      crosswise(oneOfEach(BOLD_FILL))
    ),
    'size-shape-fill': grid(
      stepping(THREE_SIZES),
      oneOfEach(STOUT),
      crosswise(oneOfEach(BOLD_FILL))
    ),
    'outside-center-fill': grid(oneOfEach(ROOMY), crosswise(oneOfEach(INNER)), changing(BOLD_FILL)),
    'turn-decoration-fill': grid(
      turning({ staggered: true }),
      oneOfEach(TRIM),
      crosswise(oneOfEach(BOLD_FILL)),
      perLine(SHARP_POINTERS)
    ),
    'turn-shape-fill': grid(
      turning({ staggered: true }),
      oneOfEach(POINTERS),
      crosswise(oneOfEach(BOLD_FILL))
    ),
  },
});
