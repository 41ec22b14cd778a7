import type { Bilingual, Language } from '@/i18n/language';
import { entryFor, type Trait } from '../../figures/nonverbal/figure';
import { BADGE_PARTS, KITS } from '../../figures/nonverbal/kits';
import { SHAPES } from '../../figures/nonverbal/outlines';
import { BANDS, BLOCKS, BURSTS } from '../../figures/nonverbal/panelTiles';
import { FILLS, SIZES, TRIMS } from '../../figures/nonverbal/shapeTile';
import type { Point } from '../../figures/paths';
import { el, la, qualified, setOf, type Noun } from './nouns';

const THINGS = {
  circle: el('circle', 'círculo'),
  square: el('square', 'cuadrado'),
  triangle: el('triangle', 'triángulo'),
  diamond: el('diamond', 'rombo'),
  star: la('star', 'estrella'),
  heart: el('heart', 'corazón/corazones'),
  hexagon: el('hexagon', 'hexágono'),
  cross: la('cross/crosses', 'cruz/cruces'),
  moon: la('moon', 'luna'),
  house: la('house', 'casa'),
  shield: el('shield', 'escudo'),
  flower: la('flower', 'flor/flores'),
  drop: la('drop', 'gota'),
  arrow: la('arrow', 'flecha'),
  fish: el('fish/fish', 'pez/peces'),
  rocket: el('rocket', 'cohete'),
  tree: el('tree', 'pino'),
  mushroom: el('mushroom', 'hongo'),
  flag: la('flag', 'bandera'),
  mitten: el('mitten', 'guante'),
  key: la('key', 'llave'),
  boat: el('boat', 'barco'),
  duck: el('duck', 'patito'),
  chair: la('chair', 'silla'),
  note: la('note', 'nota'),
  hook: el('hook', 'gancho'),
  ring: el('ring', 'aro'),
  frame: el('frame', 'marco'),
  roof: el('roof', 'techo'),
  stand: la('stand', 'base'),
  walls: setOf('two', 'dos', la('wall', 'pared/paredes')),
  beads: setOf('four', 'cuatro', el('corner dot', 'puntito')),
  pole: la('standing line', 'línea vertical/líneas verticales'),
  bar: la('flat line', 'línea horizontal/líneas horizontales'),
  dot: el('dot', 'punto'),
  fan: el('fan', 'abanico'),
  leaf: la('leaf/leaves', 'hoja'),
  thin: la('thin line', 'línea delgada/líneas delgadas'),
  double: la('double line', 'línea doble/líneas dobles'),
  thick: la('thick line', 'línea gruesa/líneas gruesas'),
  wavy: la('wave', 'onda'),
  zigzag: el('zigzag', 'zigzag'),
  beaded: la('dotted line', 'línea de puntos/líneas de puntos'),
  ray: el('ray', 'rayo'),
};

const QUALITIES = {
  empty: { en: 'empty', es: 'vacío' },
  solid: { en: 'solid', es: 'relleno' },
  striped: { en: 'striped', es: 'rayado' },
  dotted: { en: 'dotted', es: 'punteado' },
  tiny: { en: 'tiny', es: 'diminuto' },
  small: { en: 'small', es: 'pequeño' },
  medium: { en: 'medium', es: 'mediano' },
  big: { en: 'big', es: 'grande' },
};

const ANY_SHAPE = la('shape', 'figura');
const LINE = la('line', 'línea');
const PART = la('part', 'parte');
const SHADED_PART = la('shaded part', 'parte pintada/partes pintadas');
const SHADED_SQUARE = el('shaded square', 'cuadro pintado/cuadros pintados');
const DIRECTION = la('direction', 'dirección/direcciones');

const KIT_PIECES = {
  window: SHADED_SQUARE,
  wheel: SHADED_PART,
  border: SHADED_SQUARE,
  necklace: SHADED_PART,
  squares: SHADED_SQUARE,
  spokes: LINE,
  fence: LINE,
  petals: el('petal', 'pétalo'),
  pegs: ANY_SHAPE,
  badge: PART,
};

/** What each trait is called when a sentence speaks of the trait itself. */
export const TOPICS: Record<Trait, Noun> = {
  shape: ANY_SHAPE,
  fill: el('fill', 'diseño'),
  size: el('size', 'tamaño'),
  count: la('amount', 'cantidad/cantidades'),
  pose: DIRECTION,
  inner: el('center', 'centro'),
  trim: el('decoration', 'adorno'),
  kit: el('board', 'tablero'),
  parts: la('placement', 'ubicación/ubicaciones'),
  shade: SHADED_PART,
  dot: THINGS.dot,
  star: THINGS.star,
  across: la('line going across/lines going across', 'línea horizontal/líneas horizontales'),
  down: la('line going down/lines going down', 'línea vertical/líneas verticales'),
  block: ANY_SHAPE,
  corner: DIRECTION,
  pipes: el('pipe', 'tubo'),
  burst: el('pattern', 'dibujo'),
  spot: la('piece', 'pieza'),
};

/** Clockwise from the top: a heading in English, a place in English, and either one in Spanish. */
const COMPASS = [
  ['up', 'top', 'arriba'],
  ['up and right', 'top right', 'arriba a la derecha'],
  ['right', 'right', 'a la derecha'],
  ['down and right', 'bottom right', 'abajo a la derecha'],
  ['down', 'bottom', 'abajo'],
  ['down and left', 'bottom left', 'abajo a la izquierda'],
  ['left', 'left', 'a la izquierda'],
  ['up and left', 'top left', 'arriba a la izquierda'],
] as const;

const bearing = (eighths: number) => COMPASS[(eighths + 8) % 8]!;

export const headingName = (eighths: number, language: Language) =>
  bearing(eighths)[language === 'es' ? 2 : 0];

export const sideName = (eighths: number, language: Language) =>
  bearing(eighths)[language === 'es' ? 2 : 1];

export function placeName([x, y]: Point, language: Language): string {
  if (x === 0 && y === 0) return language === 'es' ? 'en el centro' : 'center';
  return sideName(Math.round((Math.atan2(x, -y) * 4) / Math.PI), language);
}

export const shapeNoun = (shape: number) => (shape ? THINGS[entryFor(SHAPES, shape)] : ANY_SHAPE);

export const pieceNoun = (kit: number, shape: number) =>
  shape ? shapeNoun(shape) : KIT_PIECES[entryFor(KITS, kit)];

export const BADGE_NOUNS = BADGE_PARTS.map((part) => THINGS[part]);

export const qualityName = (trait: Trait, value: number): Bilingual =>
  QUALITIES[trait === 'size' ? entryFor(SIZES, value) : entryFor(FILLS, value)];

const THING_LISTS: Partial<Record<Trait, readonly (keyof typeof THINGS)[]>> = {
  trim: TRIMS,
  across: BANDS,
  down: BANDS,
  block: BLOCKS,
  burst: BURSTS,
};

/** Something that has this value: "star", "striped shape", "group of 3". */
export function valueNoun(trait: Trait, value: number): Noun {
  if (trait === 'fill' || trait === 'size') return qualified(ANY_SHAPE, qualityName(trait, value));
  if (trait !== 'count') return THINGS[entryFor(THING_LISTS[trait] ?? SHAPES, value)];
  return el(`group of ${value}/groups of ${value}`, `grupo de ${value}/grupos de ${value}`);
}

/** A value as one item of a list: "star", "striped", "3". */
export function valueWord(trait: Trait, value: number, language: Language): string {
  if (trait === 'count') return String(value);
  if (trait === 'pose') return headingName(value, language);
  if (trait === 'fill' || trait === 'size') return qualityName(trait, value)[language];
  if (value === 0) return language === 'es' ? 'nada' : 'nothing';
  return valueNoun(trait, value).one[language];
}
