import { familyOf } from '../maker/family';
import { THREE_BY_THREE } from '../maker/layouts';
import { changing, fixed } from '../rules/arrangements';
import { layered, layeredPuzzles } from '../rules/layers';
import { SIMPLE, SOLID } from '../rules/pools';

export const notSharedFamily = familyOf({
  name: 'not-shared',
  skill: 'matrix:shared',
  daily: { 5: 4 },
  formSlots: { 5: [3, 4, 4, 5, 5, 5] },
  puzzles: {
    ...layeredPuzzles('notShared'),
    'pegs-changing-shapes': layered('notShared', 'pegs', THREE_BY_THREE, [
      changing(SIMPLE),
      fixed(SOLID),
    ]),
  },
});
