const KINDS = ['shape', 'parts', 'track', 'weave', 'quilt', 'pipes', 'burst'] as const;
export type FigureKind = (typeof KINDS)[number];

/** The letter that stands for each trait in a tile or a phrase. */
export const TRAIT_LETTERS = {
  shape: 's',
  fill: 'f',
  size: 'z',
  count: 'n',
  pose: 'p',
  inner: 'i',
  trim: 't',
  kit: 'k',
  parts: 'm',
  shade: 'h',
  dot: 'd',
  star: 'r',
  across: 'a',
  down: 'v',
  block: 'b',
  corner: 'c',
  pipes: 'j',
  burst: 'u',
  spot: 'o',
} as const;
export type Trait = keyof typeof TRAIT_LETTERS;
export const TRAITS = Object.keys(TRAIT_LETTERS) as Trait[];

/**
 * A trait is a small number, and 0 where a figure does not use it. Most count from 1 into a list
 * of names. Stored questions hold these numbers, so such a list only ever grows at its end.
 */
export type Traits = Record<Trait, number>;
export type Figure = Traits & { kind: FigureKind };

export const NO_TRAITS = Object.fromEntries(TRAITS.map((trait) => [trait, 0])) as Traits;

export const traitOfLetter = (letter: string) =>
  TRAITS.find((trait) => TRAIT_LETTERS[trait] === letter)!;

export function entryFor<T>(list: readonly T[], value: number): T {
  const entry = list[value - 1];
  if (entry === undefined) throw new Error(`A figure has no trait numbered ${value}`);
  return entry;
}

export const namesOf = <Name extends string>(table: Record<Name, unknown>) =>
  Object.keys(table) as Name[];

const codeOf = (kind: FigureKind) => kind.slice(0, 2);
export const TILE_CODES = KINDS.map(codeOf);

/** Three striped stars are `sh:s5f3n3`. */
export function writeFigure(kind: FigureKind, traits: Partial<Traits>): string {
  const used = TRAITS.filter((trait) => traits[trait]);
  return `${codeOf(kind)}:${used.map((trait) => TRAIT_LETTERS[trait] + traits[trait]).join('')}`;
}

export function readFigure(image: string): Figure {
  const [code = '', body = ''] = image.split(':');
  const figure = { ...NO_TRAITS, kind: entryFor(KINDS, TILE_CODES.indexOf(code) + 1) };
  for (const written of body.match(/[a-z]\d+/g) ?? []) {
    figure[traitOfLetter(written.charAt(0))] = Number(written.slice(1));
  }
  return figure;
}
