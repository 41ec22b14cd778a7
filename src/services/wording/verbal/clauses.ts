import type { Language } from '@/i18n/language';
import { picturesIn } from '../../figures/verbal/items';
import { nounOf } from '../../figures/verbal/nouns';
import { capitalised, listOf } from '../grammar';
import { ideas, type IdeaKey } from './ideas';
import { relations, type RelationKey } from './relations';

/** Settles every `[singular|plural]`, and joins Spanish "a el" and "de el". */
export const agreeing = (text: string, plural: boolean) =>
  text
    .replace(/\[([^|\]]*)\|([^\]]*)\]/g, plural ? '$2' : '$1')
    .replace(/ a el /g, ' al ')
    .replace(/ de el /g, ' del ');

/** What is true of a member, such as "[has|have] wings and [swims|swim]". */
export const having = (keys: string[], language: Language) =>
  listOf(
    keys.map((key) => ideas[key as IdeaKey][language][0]),
    language
  );

export const lacking = (key: string, language: Language) => ideas[key as IdeaKey][language][1];

/** A sentence with one picture as its subject. */
export function about(picture: string, predicate: string, language: Language): string {
  const { definite, plural } = nounOf(picture, language);
  return capitalised(agreeing(`${definite} ${predicate}.`, plural));
}

export const linkOf = (relation: string, language: Language) =>
  relations[relation as RelationKey][language][0];

/** How one pair is related, such as "a cow gives us milk". */
export function factOf(pair: string, relation: string, language: Language): string {
  const [first, second] = picturesIn(pair).map((picture) => nounOf(picture, language));
  const predicate = relations[relation as RelationKey][language][1]
    .replace('{it}', second!.general)
    .replace('{bare}', second!.bare);
  return agreeing(`${first!.general} ${predicate}`, first!.plural);
}
