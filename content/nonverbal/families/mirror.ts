import { familyOf } from '../maker/family';
import { downward, THREE_BY_THREE, THREE_PAIRS, TWO_BY_TWO } from '../maker/layouts';
import { changing, fixed, oneOfEach, perLine } from '../rules/arrangements';
import { mirroring } from '../rules/motions';
import { BOLD_FILL, FLAT_FILL, LOPSIDED, PAINT } from '../rules/pools';

const TIPPED = { tipped: true };
const ANY_START = { tipped: true, staggered: true };

export const mirrorFamily = familyOf({
  name: 'mirror',
  skill: 'matrix:rotation',
  daily: { 2: 4, 3: 5, 4: 4, 5: 4 },
  formSlots: { 2: [4, 5], 3: [1, 2, 4], 4: [1, 2, 3], 5: [2] },
  puzzles: {
    'side-by-side': {
      layout: TWO_BY_TWO,
      rules: [mirroring('x'), perLine(LOPSIDED), fixed(PAINT)],
      twist: mirroring('x', TIPPED),
    },
    pond: {
      layout: downward(THREE_PAIRS),
      rules: [mirroring('y', { staggered: true }), perLine(LOPSIDED), fixed(PAINT)],
      twist: mirroring('y', ANY_START),
    },
    'tipped-pairs': {
      layout: THREE_PAIRS,
      rules: [mirroring('x', ANY_START), perLine(LOPSIDED), fixed(PAINT)],
    },
    'flip-and-fill': {
      layout: TWO_BY_TWO,
      rules: [mirroring('x', { staggered: true }), changing(FLAT_FILL), perLine(LOPSIDED)],
      twist: mirroring('x', ANY_START),
    },
    'pond-and-fill': {
      layout: downward(THREE_PAIRS),
      rules: [mirroring('y', ANY_START), changing(BOLD_FILL), perLine(LOPSIDED)],
      from: '3',
    },
    'flip-mixed-fills': {
      layout: THREE_BY_THREE,
      rules: [mirroring('y', { staggered: true }), oneOfEach(BOLD_FILL), perLine(LOPSIDED)],
    },
  },
});
