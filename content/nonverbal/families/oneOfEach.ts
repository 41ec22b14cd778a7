import { familyOf } from '../maker/family';
import { THREE_BY_THREE } from '../maker/layouts';
import type { Puzzle, Rule } from '../maker/types';
import { crosswise, fixed, kept, oneOfEach, perLine, steady } from '../rules/arrangements';
import {
  ACROSS,
  BIG,
  BOLD_FILL,
  COUNTABLE_POINTERS,
  counts,
  DOWN,
  FILL,
  HEADING,
  INNER,
  PAINT,
  PLAIN,
  POINTERS,
  ROOMY,
  SIMPLE,
  SOLID,
  STOUT,
  THREE_SIZES,
  TRIM,
} from '../rules/pools';

const square = (rules: Rule[], twist?: Rule): Puzzle => ({ layout: THREE_BY_THREE, rules, twist });

export const oneOfEachFamily = familyOf({
  name: 'one-of-each',
  skill: 'matrix:one-of-each',
  daily: { 2: 4, 3: 3, 4: 5, 5: 3 },
  formSlots: {
    2: [2, 3, 4, 4, 4],
    3: [1, 1, 2, 3, 3, 4, 4, 5, 5, 5],
    4: [2, 3, 4, 4, 4],
    5: [1, 2, 2, 3, 3],
  },
  puzzles: {
    shape: square([oneOfEach(PLAIN), steady(FILL)], kept(FILL)),
    fill: square([oneOfEach(FILL), perLine(PLAIN)]),
    size: square([oneOfEach(THREE_SIZES), perLine(STOUT), fixed(SOLID)], kept(BOLD_FILL)),
    count: square(
      [oneOfEach(counts(1, 4)), perLine(STOUT), fixed(BIG), fixed(PAINT)],
      kept(BOLD_FILL)
    ),
    center: square([oneOfEach(INNER), perLine(ROOMY), fixed(PAINT)], kept(BOLD_FILL)),
    decoration: square([oneOfEach(TRIM), perLine(SIMPLE), fixed(SOLID)], kept(BOLD_FILL)),
    heading: square([oneOfEach(HEADING), perLine(POINTERS), fixed(PAINT)], kept(BOLD_FILL)),
    lines: { ...square([oneOfEach(ACROSS), perLine(DOWN)]), kind: 'weave' },
    'shape-fill': square([oneOfEach(PLAIN), crosswise(oneOfEach(BOLD_FILL))], kept(TRIM)),
    'shape-size': square(
      [oneOfEach(THREE_SIZES), crosswise(oneOfEach(STOUT)), fixed(SOLID)],
      kept(BOLD_FILL)
    ),
    'count-fill': square(
      [oneOfEach(counts(1, 4)), crosswise(oneOfEach(BOLD_FILL)), fixed(STOUT), fixed(BIG)],
      kept(STOUT)
    ),
    'outside-center': square(
      [oneOfEach(INNER), crosswise(oneOfEach(ROOMY)), fixed(PAINT)],
      kept(BOLD_FILL)
    ),
    'shape-decoration': square(
      [oneOfEach(TRIM), crosswise(oneOfEach(SIMPLE)), fixed(SOLID)],
      kept(BOLD_FILL)
    ),
    'heading-fill': square(
      [oneOfEach(HEADING), crosswise(oneOfEach(BOLD_FILL)), fixed(POINTERS)],
      kept(POINTERS)
    ),
    'heading-count': square([
      oneOfEach(HEADING),
      crosswise(oneOfEach(counts(1, 4))),
      fixed(COUNTABLE_POINTERS),
      fixed(BIG),
      fixed(SOLID),
    ]),
    'lines-shape': {
      ...square([oneOfEach(ACROSS), crosswise(oneOfEach(STOUT))], kept(DOWN)),
      kind: 'weave',
    },
  },
});
