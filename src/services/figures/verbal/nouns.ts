import nameFile from '@assets/pictures/names.json';
import type { Bilingual, Language } from '@/i18n/language';

/** Written `a dog`, `bread` or `grapes (pl)` in English, and `el perro` or `las uvas` in Spanish. */
const names: Record<string, Bilingual | undefined> = nameFile;

export interface Noun {
  /** "dog", "perro" */
  bare: string;
  /** "the dog", "el perro" */
  definite: string;
  /** As a general fact has it: "a dog", "bread", "el perro". */
  general: string;
  plural: boolean;
}

export function nounOf(picture: string, language: Language): Noun {
  const written = names[picture]?.[language];
  if (!written) throw new Error(`The picture "${picture}" has no name. Run npm run bank:pictures.`);
  const general = written.replace(' (pl)', '');
  const bare = general.replace(/^(an?|the|el|las?|los) /, '');
  return {
    bare,
    definite: language === 'es' ? general : `the ${bare}`,
    general,
    plural: /^l[ao]s |\(pl\)$/.test(written),
  };
}
