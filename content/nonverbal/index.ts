import { drawFamilies } from '../engine/drawFamilies';
import type { AreaContent } from '../engine/types';
import { nonverbalFaults } from './checks/faults';
import { traitGuessers } from './checks/guessers';
import { families } from './families';

export const nonverbalContent: AreaContent = {
  // Drafts meet the solver before their key is drawn. A veto here, after it, could bias the key.
  draw: () => drawFamilies(families, () => true),
  faultsOf: nonverbalFaults,
  guessers: traitGuessers,
};
