import { unsafeUniformIntDistribution } from 'pure-rand/distribution/UnsafeUniformIntDistribution';
import { xoroshiro128plus } from 'pure-rand/generator/XoroShiro';

export interface Dice {
  /** A whole number from `min` to `max`, both included. */
  between(min: number, max: number): number;
  pick<T>(items: readonly T[]): T;
  shuffle<T>(items: readonly T[]): T[];
  /** Up to `count` different items, in random order. */
  sample<T>(items: readonly T[], count: number): T[];
}

/** FNV-1a with a final mix, so that texts one character apart give unrelated numbers. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return (hash ^ (hash >>> 16)) >>> 0;
}

export function diceFor(seed: string): Dice {
  const generator = xoroshiro128plus(hashText(seed));
  // The generator's first outputs still resemble its seed.
  for (let skipped = 0; skipped < 4; skipped++) generator.unsafeNext();

  const between = (min: number, max: number) => unsafeUniformIntDistribution(min, max, generator);
  const sample = <T>(items: readonly T[], count: number) => {
    const left = [...items];
    const taken: T[] = [];
    while (left.length > 0 && taken.length < count) {
      taken.push(...left.splice(between(0, left.length - 1), 1));
    }
    return taken;
  };
  return {
    between,
    sample,
    shuffle: (items) => sample(items, items.length),
    pick: (items) => {
      if (items.length === 0) throw new Error('There is nothing to pick from');
      return items[between(0, items.length - 1)]!;
    },
  };
}
