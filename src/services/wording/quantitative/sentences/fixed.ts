import type { Template } from '../../types';

/** A sentence that takes no values. */
export const fixed = (english: string, spanish: string): Template => ({
  en: () => english,
  es: () => spanish,
});
