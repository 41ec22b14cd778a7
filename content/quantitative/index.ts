import type { AreaContent } from '../engine/types';

export const quantitativeContent: AreaContent = {
  draw: () => [],
  faultsOf: () => [],
  guessers: () => ({}),
};
