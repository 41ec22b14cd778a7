import type { Bilingual } from './language';

/** One feature's strings. Spanish must have exactly the keys and arguments that English has. */
export const catalogue = <Strings>(en: Strings, es: NoInfer<Strings>): Bilingual<Strings> => ({
  en,
  es,
});
