import type { Bilingual, Language } from '@/i18n/language';

type Noun = Bilingual<[one: string, many: string]>;

/** Spanish spells out "un" and "una", since a voice would read a digit as "uno". */
const NOUNS = {
  dots: { en: ['1 dot', 'dots'], es: ['un punto', 'puntos'] },
  tower: { en: ['1 block', 'blocks'], es: ['un bloque', 'bloques'] },
  beads: { en: ['1 bead', 'beads'], es: ['una cuenta', 'cuentas'] },
  ten: { en: ['1 counter', 'counters'], es: ['una ficha', 'fichas'] },
  cubes: { en: ['1 cube', 'cubes'], es: ['un cubo', 'cubos'] },
  stars: { en: ['1 star', 'stars'], es: ['una estrella', 'estrellas'] },
} satisfies Record<string, Noun>;

export type AmountKind = keyof typeof NOUNS;

export function nameAmount(kind: AmountKind, count: number, language: Language): string {
  const [one, many] = NOUNS[kind][language];
  return count === 1 ? one : `${count} ${many}`;
}

/** The shapes of unknown weight. All are masculine in Spanish and take a plain "s" in the plural. */
const LOADS = {
  circle: { en: 'circle', es: 'círculo' },
  triangle: { en: 'triangle', es: 'triángulo' },
  diamond: { en: 'diamond', es: 'rombo' },
} satisfies Record<string, Bilingual>;

export type Load = keyof typeof LOADS;

export const nameLoad = (load: string, language: Language) => LOADS[load as Load][language];
