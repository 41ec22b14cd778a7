import type { Bilingual, Language } from '@/i18n/language';

export interface Noun {
  one: Bilingual;
  many: Bilingual;
  feminine: boolean;
  /** For things that come as a set, such as "two walls": the word that stands in for "a". */
  number?: Bilingual;
}

/** Each language is `singular` or, where an added s will not do, `singular/plural`. */
function noun(english: string, spanish: string, feminine: boolean): Noun {
  const [en = '', manyEn = `${en}s`] = english.split('/');
  const [es = '', manyEs = `${es}s`] = spanish.split('/');
  return { one: { en, es }, many: { en: manyEn, es: manyEs }, feminine };
}

export const el = (english: string, spanish: string) => noun(english, spanish, false);
export const la = (english: string, spanish: string) => noun(english, spanish, true);

export const setOf = (en: string, es: string, member: Noun): Noun => ({
  ...member,
  one: member.many,
  number: { en, es },
});

export function indefinite({ one, feminine, number }: Noun, language: Language): string {
  const article = { en: /^[aeiou]/.test(one.en) ? 'an' : 'a', es: feminine ? 'una' : 'un' };
  return `${(number ?? article)[language]} ${one[language]}`;
}

export const definitePlural = ({ many, feminine }: Noun, language: Language) =>
  `${{ en: 'the', es: feminine ? 'las' : 'los' }[language]} ${many[language]}`;

export function definite(thing: Noun, language: Language): string {
  if (thing.number) return definitePlural(thing, language);
  return `${{ en: 'the', es: thing.feminine ? 'la' : 'el' }[language]} ${thing.one[language]}`;
}

/** "This line" or "these 3 lines". */
export function pointedAt(
  count: number,
  { one, many, feminine }: Noun,
  language: Language
): string {
  if (count === 1)
    return `${{ en: 'this', es: feminine ? 'esta' : 'este' }[language]} ${one[language]}`;
  return `${{ en: 'these', es: feminine ? 'estas' : 'estos' }[language]} ${count} ${many[language]}`;
}

export const counted = (count: number, thing: Noun, language: Language) =>
  count > 1 ? `${count} ${thing.many[language]}` : indefinite(thing, language);

/** A Spanish adjective is listed in the masculine. */
export const agreeing = (adjective: string, { feminine }: Noun) =>
  feminine ? adjective.replace(/o$/, 'a') : adjective;

export function qualified(thing: Noun, { en, es }: Bilingual): Noun {
  const agreed = agreeing(es, thing);
  return {
    ...thing,
    one: { en: `${en} ${thing.one.en}`, es: `${thing.one.es} ${agreed}` },
    many: { en: `${en} ${thing.many.en}`, es: `${thing.many.es} ${agreed}s` },
  };
}
