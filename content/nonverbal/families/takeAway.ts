import { familyOf } from '../maker/family';
import { THREE_BY_THREE } from '../maker/layouts';
import { fixed, oneOfEach } from '../rules/arrangements';
import { layered, layeredPuzzles } from '../rules/layers';
import { SIMPLE, SOLID } from '../rules/pools';

export const takeAwayFamily = familyOf({
  name: 'take-away',
  skill: 'matrix:overlay',
  daily: { 4: 4, 5: 3 },
  formSlots: { 4: [2, 2, 3, 3, 4, 5], 5: [1, 2, 3, 4, 5] },
  puzzles: {
    ...layeredPuzzles('takeAway'),
    'pegs-mixed-shapes': layered('takeAway', 'pegs', THREE_BY_THREE, [
      oneOfEach(SIMPLE),
      fixed(SOLID),
    ]),
  },
});
