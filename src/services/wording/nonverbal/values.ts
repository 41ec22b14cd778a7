import type { Bilingual, Language } from '@/i18n/language';
import { traitOfLetter } from '../../figures/nonverbal/figure';
import { capitalised } from '../grammar';
import type { Template } from '../types';
import { shapeNoun, TOPICS, valueNoun } from './names';
import { definite, indefinite } from './nouns';

/** A template whose two languages share the work of naming its values. */
export const worded = (
  write: (language: Language, ...values: string[]) => Bilingual
): Template => ({
  en: (...values) => capitalised(write('en', ...values).en),
  es: (...values) => capitalised(write('es', ...values).es),
});

export const fixedText = (en: string, es: string) => worded(() => ({ en, es }));

export const topicOf = (letter: string) => TOPICS[traitOfLetter(letter)];

export const thingOf = (letter: string, value: string) =>
  valueNoun(traitOfLetter(letter), Number(value));

/**
 * A subject is a shape's number, or 0 for mixed shapes. It ends in `+` if there are several, and
 * in `&` if the sentence before has named it.
 */
export const subjectNoun = (subject: string) => shapeNoun(parseInt(subject, 10));

export function subjectName(subject: string, language: Language): string {
  const noun = subjectNoun(subject);
  if (subject.endsWith('&')) return language === 'es' ? 'también' : 'it also';
  if (!subject.endsWith('+')) return definite(noun, language);
  return `${language === 'es' ? 'cada' : 'each'} ${noun.one[language]}`;
}

/** A rule runs along rows (`r`) or down columns (`c`). */
export const lineName = (way: string, language: Language) =>
  (way === 'c' ? { en: 'column', es: 'columna' } : { en: 'row', es: 'fila' })[language];

export const whereAdded = (letter: string, language: Language) =>
  traitOfLetter(letter) === 'inner' ? { en: ' inside', es: ' adentro' }[language] : '';

export const addedPart = (letter: string, value: string, language: Language) =>
  indefinite(thingOf(letter, value), language) + whereAdded(letter, language);
