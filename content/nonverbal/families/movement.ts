import { slotsOf } from '@/services/figures/nonverbal/kits';
import { familyOf } from '../maker/family';
import {
  downward,
  fixedGap,
  MOTION_ROW_OF_4,
  ROW_OF_5,
  THREE_BY_THREE,
  TWO_ROWS,
} from '../maker/layouts';
import type { Layout, Puzzle } from '../maker/types';
import { fixed } from '../rules/arrangements';
import { createStaticMarkerRule, moving, type Marker, type Pace } from '../rules/motions';
import { kits } from '../rules/pools';

type Track = 'window' | 'necklace' | 'wheel' | 'border';

/** In a grid each line starts somewhere else, or the answer could be copied from the line before. */
function onTrack(track: Track, layout: Layout, paces: Partial<Record<Marker, Pace>>): Puzzle {
  const pool = kits(track);
  const places = slotsOf(pool.values[0]!).length;
  const staggered = layout.lines.length > 1;
  const markers = Object.entries(paces).map(([marker, pace]) =>
    moving(marker as Marker, places, { staggered, ...pace })
  );
  return { kind: 'track', layout, rules: [...markers, fixed(pool)] };
}

/** Adds a marker that stays where it is. */
function past(marker: Marker, puzzle: Puzzle): Puzzle {
  return { ...puzzle, rules: [...puzzle.rules, createStaticMarkerRule(marker, [1, 2, 3, 4])] };
}

const [ONE, TWO, THREE] = [{ by: 1 }, { by: 2 }, { by: 3 }];
const FASTER = { quickening: true };

export const movementFamily = familyOf({
  name: 'movement',
  skill: 'matrix:movement',
  daily: { 2: 4, 3: 4, 4: 4, 5: 4 },
  formSlots: {
    2: [1, 2, 3, 4, 5, 5],
    3: [1, 2, 3, 4, 5],
    4: [1, 2, 3, 4, 5, 5],
    5: [3, 4, 5, 5, 5],
  },
  puzzles: {
    'corners-row': past('shade', onTrack('window', MOTION_ROW_OF_4, { star: ONE })),
    'wheel-row': onTrack('wheel', ROW_OF_5, { shade: ONE }),
    'border-row': onTrack('border', ROW_OF_5, { dot: ONE }),
    'skipping-row': onTrack('border', MOTION_ROW_OF_4, { star: TWO }),
    'necklace-rows': onTrack('necklace', TWO_ROWS, { shade: ONE }),
    'corners-grid': past('star', onTrack('window', THREE_BY_THREE, { shade: ONE })),
    'wheel-columns': onTrack('wheel', downward(THREE_BY_THREE), { dot: ONE }),
    'skipping-grid': onTrack('border', THREE_BY_THREE, { shade: TWO }),
    'two-in-corners-row': onTrack('window', MOTION_ROW_OF_4, { shade: ONE, dot: ONE }),
    'two-on-wheel-row': onTrack('wheel', ROW_OF_5, { shade: ONE, star: ONE }),
    'two-speeds-row': { ...onTrack('border', ROW_OF_5, { dot: ONE, star: TWO }), from: '3' },
    'long-leaps-row': { ...onTrack('border', ROW_OF_5, { shade: THREE, star: ONE }), from: '4' },
    'quickening-row': { ...onTrack('border', fixedGap(ROW_OF_5), { shade: FASTER }), from: '4' },
    'two-on-wheel-grid': onTrack('wheel', THREE_BY_THREE, { shade: ONE, dot: ONE }),
    'two-speeds-grid': onTrack('border', THREE_BY_THREE, { shade: TWO, star: ONE }),
    'three-markers-row': onTrack('border', ROW_OF_5, { shade: ONE, dot: ONE, star: TWO }),
    'quick-and-steady-row': onTrack('border', fixedGap(ROW_OF_5), { star: FASTER, shade: TWO }),
  },
});
