import type { Language } from '@/i18n/language';
import type { Area } from '../bank/vocabulary';
import { nonverbalWording } from './nonverbal';
import { readPhrase } from './phrase';
import { quantitativeWording } from './quantitative';
import type { AreaWording } from './types';
import { verbalWording } from './verbal';

const wordings: Record<Area, AreaWording> = {
  verbal: verbalWording,
  nonverbal: nonverbalWording,
  quantitative: quantitativeWording,
};

function lookUp<T>(entries: Record<string, T>, key: string): T {
  const entry = entries[key];
  if (!entry) throw new Error(`There is no wording for "${key}"`);
  return entry;
}

export const skillWording = (area: Area, skill: string) => lookUp(wordings[area].skills, skill);

/** Words a step of a walk-through, or a hint. */
export function wordSentence(area: Area, phrase: string, language: Language): string {
  const { key, values } = readPhrase(phrase);
  return lookUp(wordings[area].sentences, key)[language](...values);
}

export function wordSlip(area: Area, slip: string, language: Language): string {
  const { key, values } = readPhrase(slip);
  return lookUp(wordings[area].slips, key).say[language](...values);
}

export function wordHabit(area: Area, slip: string, language: Language): string {
  const { key, values } = readPhrase(slip);
  const { habit, habitDetail } = lookUp(wordings[area].slips, key);
  return habitDetail ? `${habit[language]} ${habitDetail[language](...values)}` : habit[language];
}
