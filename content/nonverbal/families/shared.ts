import { familyOf } from '../maker/family';
import { THREE_BY_THREE } from '../maker/layouts';
import { oneOfEach } from '../rules/arrangements';
import { layered, layeredPuzzles } from '../rules/layers';
import { FLOWER_CENTRE } from '../rules/pools';

export const sharedFamily = familyOf({
  name: 'shared',
  skill: 'matrix:shared',
  daily: { 5: 4 },
  formSlots: { 5: [2, 3, 3, 4, 5] },
  puzzles: {
    ...layeredPuzzles('shared'),
    'petals-mixed-centers': layered('shared', 'petals', THREE_BY_THREE, [oneOfEach(FLOWER_CENTRE)]),
  },
});
