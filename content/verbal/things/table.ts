import type { Bilingual } from '@/i18n/language';
import { GRADES, type Grade } from '@/services/bank/vocabulary';
import { distinct } from '@/services/collections';
import { wordsOf } from '../lists';
import { FEATURES, FRAMINGS } from './features';

export interface Thing {
  name: string;
  /** Its name in the Noto set. */
  icon: string;
  nouns: Bilingual;
  /** The first grade that would recognise the picture. */
  from: Grade;
  kind: string;
  framing: string;
  features: string[];
}

/**
 * Reads rows of `name=icon | English | Spanish | first grade | features`. The icon is left out
 * where it equals the name. Every row also gets the `shared` features, of which the first is its kind.
 */
export function table(shared: string, rows: string): Thing[] {
  return rows
    .trim()
    .split('\n')
    .map((row) => {
      const [names = '', en = '', es = '', grade, own = ''] = row.split('|').map((c) => c.trim());
      const [name = '', icon = name] = names.split('=');
      const features = distinct(wordsOf(`${shared} ${own}`));
      const from = GRADES.find((known) => known === grade);
      const unknown = features.find((feature) => !FEATURES.has(feature));
      if (!from) throw new Error(`"${name}" needs a first grade`);
      if (unknown) throw new Error(`"${name}" has the unknown feature "${unknown}"`);
      const framing = FRAMINGS.find((one) => features.includes(one)) ?? 'whole';
      return { name, icon, nouns: { en, es }, from, kind: features[0]!, framing, features };
    });
}
