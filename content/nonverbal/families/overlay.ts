import { familyOf } from '../maker/family';
import { THREE_BY_THREE, TWO_ROWS } from '../maker/layouts';
import { oneOfEach } from '../rules/arrangements';
import { layered, layeredPuzzles } from '../rules/layers';
import { FLOWER_CENTRE } from '../rules/pools';

export const overlayFamily = familyOf({
  name: 'overlay',
  skill: 'matrix:overlay',
  daily: { 3: 4, 4: 3, 5: 2 },
  formSlots: { 3: [2, 2, 3, 3, 4, 5], 4: [1, 1, 2, 3, 4, 5], 5: [1, 1, 2, 4] },
  puzzles: {
    ...layeredPuzzles('overlay'),
    'wheel-rows': layered('overlay', 'wheel', TWO_ROWS),
    'petals-mixed-centers': layered('overlay', 'petals', THREE_BY_THREE, [
      oneOfEach(FLOWER_CENTRE),
    ]),
  },
});
