import { familyOf } from '../maker/family';
import { PANEL } from '../maker/layouts';
import type { Puzzle, Rule } from '../maker/types';
import {
  allOver,
  crosswise,
  fixed,
  kept,
  keptDown,
  repeating,
  steady,
} from '../rules/arrangements';
import { tiling } from '../rules/panels';
import {
  ACROSS,
  BIG,
  BLOCK,
  BOLD_FILL,
  counts,
  DOWN,
  FILL,
  FLAT_FILL,
  PLAIN,
  SIMPLE,
  STOUT,
} from '../rules/pools';

const WALLPAPER = [fixed(counts(4, 4)), fixed(BIG)];

const woven = (...rules: Rule[]): Puzzle => ({ kind: 'weave', layout: PANEL, rules });

const quilted = (...units: string[]): Puzzle => ({
  kind: 'quilt',
  layout: PANEL,
  rules: [tiling(...units), steady(BLOCK)],
  twist: kept(BLOCK),
});

export const patternedPanelFamily = familyOf({
  name: 'patterned-panel',
  skill: 'pattern:piece',
  daily: { K: 3, 1: 4, 2: 3, 3: 3 },
  formSlots: { K: [1, 1, 2, 2, 3, 5, 5], 1: [1, 2, 3, 4, 5, 5], 2: [1, 1, 2, 3, 4], 3: [1, 2] },
  puzzles: {
    wallpaper: { layout: PANEL, rules: [allOver(SIMPLE), steady(FLAT_FILL), ...WALLPAPER] },
    'even-lines': woven({ ...allOver(DOWN), offer: (dice) => dice.shuffle(DOWN.values) }),
    ribbons: woven(kept(ACROSS), steady(STOUT)),
    checkerboard: {
      layout: PANEL,
      rules: [repeating(PLAIN, '01'), steady(FILL)],
      twist: repeating(FILL, '01'),
    },
    'slanting-wallpaper': {
      layout: PANEL,
      rules: [repeating(PLAIN, '012'), crosswise(repeating(BOLD_FILL, '012'))],
      from: '2',
    },
    'wallpaper-bands': { layout: PANEL, rules: [kept(STOUT), keptDown(BOLD_FILL), ...WALLPAPER] },
    plaid: woven(kept(ACROSS), keptDown(DOWN)),
    'studded-plaid': {
      ...woven(repeating(STOUT, '01'), kept(ACROSS), keptDown(DOWN)),
      twist: repeating(STOUT, '012'),
      from: '1',
    },
    'slanting-beads': {
      ...woven(repeating(STOUT, '012'), repeating(BOLD_FILL, '01'), keptDown(DOWN)),
      from: '2',
    },
    'zigzag-quilt': quilted('0101', '0220'),
    'pinwheel-quilt': quilted('0132'),
    patchwork: {
      kind: 'quilt',
      layout: PANEL,
      rules: [tiling('0132'), repeating(BLOCK, '01')],
      from: '2',
    },
    'arrow-quilt': { ...quilted('0123', '0213'), from: '1' },
  },
});
