import type { AreaContent } from '../engine/types';

export const verbalContent: AreaContent = {
  draw: () => [],
  faultsOf: () => [],
  guessers: () => ({}),
};
