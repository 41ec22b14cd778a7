import type { AreaContent } from '../engine/types';

export const nonverbalContent: AreaContent = {
  draw: () => [],
  faultsOf: () => [],
  guessers: () => ({}),
};
