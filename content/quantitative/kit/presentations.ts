import type { AmountKind } from '@/services/figures/quantitative/names';
import type { Presentation } from './puzzle';

const CAPACITY: Record<AmountKind, number> = {
  dots: 10,
  stars: 8,
  cubes: 10,
  beads: 10,
  tower: 8,
  ten: 20,
};

const stemOf = (scene: string) => (tiles: string[]) => [scene, ...tiles].join('|');

export const numeralsIn = (...scenes: string[]): Presentation[] =>
  scenes.map((scene) => ({ name: scene, tile: 'n', largest: Infinity, stem: stemOf(scene) }));

export const picturesIn = (scene: string, ...kinds: AmountKind[]): Presentation[] =>
  kinds.map((tile) => ({
    name: `${tile}-${scene}`,
    tile,
    largest: CAPACITY[tile],
    stem: stemOf(scene),
  }));

/** Writes the tiles into the `#` places of a pattern, such as `# #=#` for a balance. */
export const arranged = (pattern: string, presentations: Presentation[]): Presentation[] =>
  presentations.map((presentation) => ({
    ...presentation,
    stem: (tiles) =>
      presentation.stem([tiles.reduce((filled, tile) => filled.replace('#', tile), pattern)]),
  }));
