import type { BURSTS } from '@/services/figures/nonverbal/panelTiles';
import { familyOf } from '../maker/family';
import { fixedGap, PANEL } from '../maker/layouts';
import type { Puzzle } from '../maker/types';
import { fixed } from '../rules/arrangements';
import { plumbing, spreading } from '../rules/panels';
import { bursts } from '../rules/pools';

const piped = (gauges: number[], load: number): Puzzle => ({
  kind: 'pipes',
  layout: fixedGap(PANEL),
  rules: [plumbing(gauges, load)],
});

function bursting(name: (typeof BURSTS)[number], load: number): Puzzle {
  const pool = bursts(name);
  return {
    kind: 'burst',
    layout: fixedGap(PANEL),
    rules: [spreading(pool.values[0]!, load), fixed(pool)],
  };
}

export const linePanelFamily = familyOf({
  name: 'line-panel',
  skill: 'pattern:piece',
  daily: { K: 3, 1: 4, 2: 3 },
  formSlots: { K: [3, 4], 1: [2, 4], 2: [1, 2] },
  puzzles: {
    pipes: piped([0, 1], 3),
    'thick-and-thin-pipes': { ...piped([1, 2], 4), twist: plumbing([0, 1, 2], 5), from: '1' },
    ripples: bursting('circle', 3),
    sunburst: bursting('ray', 4),
  },
});
