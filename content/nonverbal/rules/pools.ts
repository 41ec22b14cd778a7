import { upTo } from '@/services/collections';
import type { Trait } from '@/services/figures/nonverbal/figure';
import { KITS } from '@/services/figures/nonverbal/kits';
import { SHAPES } from '@/services/figures/nonverbal/outlines';
import { BANDS, BLOCKS, BURSTS } from '@/services/figures/nonverbal/panelTiles';
import { FILLS, SIZES, TRIMS } from '@/services/figures/nonverbal/shapeTile';

/** Values of one trait that are easy to tell apart wherever the pool is used. */
export interface TraitPool {
  trait: Trait;
  values: number[];
}

const poolsOf =
  <Name>(trait: Trait, all: readonly Name[]) =>
  (...names: Name[]): TraitPool => ({ trait, values: names.map((name) => all.indexOf(name) + 1) });

const shapes = poolsOf('shape', SHAPES);
const inners = poolsOf('inner', SHAPES);
const fills = poolsOf('fill', FILLS);
const sizes = poolsOf('size', SIZES);
export const kits = poolsOf('kit', KITS);
export const bursts = poolsOf('burst', BURSTS);

/** Still plain when drawn small. */
export const SIMPLE = shapes('circle', 'square', 'triangle', 'star', 'heart', 'cross', 'moon');
/** Stripes still show in these when they are small. */
export const STOUT = shapes('circle', 'square', 'triangle', 'heart');
export const PLAIN = shapes(
  'circle',
  'square',
  'triangle',
  'diamond',
  'star',
  'heart',
  'cross',
  'moon',
  'house',
  'shield',
  'flower',
  'drop'
);
/** Wide enough to hold another shape. */
export const ROOMY = shapes('circle', 'square', 'hexagon', 'house', 'flower');
export const POINTERS = shapes('arrow', 'fish', 'rocket', 'tree', 'mushroom');
/** Their heading is plain even at medium size or slanted. */
export const SHARP_POINTERS = shapes('arrow', 'fish', 'rocket');
/** For several copies in one tile. At that size a rocket's nose and tail look alike. */
export const COUNTABLE_POINTERS = shapes('arrow', 'fish', 'tree');
/** No boot: on its side, it looks like a pistol. */
export const LOPSIDED = shapes('flag', 'mitten', 'key', 'boat', 'duck', 'chair', 'note', 'hook');

export const FILL = fills(...FILLS);
/** Spots need room, so small and narrow shapes go without. */
export const BOLD_FILL = fills('empty', 'solid', 'striped');
export const FLAT_FILL = fills('empty', 'solid');
export const SOLID = fills('solid');
/** Light or solid paint for a whole question. It is never a difference between options. */
export const PAINT: TraitPool = { trait: 'fill', values: [0, ...SOLID.values] };

export const BIG = sizes('big');
/** The size of a shape that has a decoration, for shapes that are about to get one. */
export const MEDIUM = sizes('medium');
export const TWO_SIZES = sizes('small', 'big');
export const THREE_SIZES = sizes('small', 'medium', 'big');
export const FOUR_SIZES = sizes(...SIZES);

export const counts = (least: number, most: number): TraitPool => ({
  trait: 'count',
  values: upTo(most + 1).slice(least),
});

export const INNER = inners('circle', 'triangle', 'star', 'heart', 'cross', 'moon');
export const FLOWER_CENTRE = inners('circle', 'star', 'cross');
export const ROUND_CENTRE = inners('circle');
export const TRIM = poolsOf('trim', TRIMS)(...TRIMS);
export const HEADING: TraitPool = { trait: 'pose', values: [0, 2, 4, 6] };

export const ACROSS = poolsOf('across', BANDS)(...BANDS);
export const DOWN = poolsOf('down', BANDS)(...BANDS);
export const BLOCK = poolsOf('block', BLOCKS)(...BLOCKS);
