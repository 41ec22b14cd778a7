import type { Language } from '@/i18n/language';

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** "a, b and c". Spanish writes "e" for "y" before the sound of an i. */
export function listOf(items: readonly string[], language: Language): string {
  const last = items[items.length - 1] ?? '';
  if (items.length < 2) return last;
  const spanishAnd = /^h?[ií](?![aeo])/i.test(last) ? 'e' : 'y';
  return `${items.slice(0, -1).join(', ')} ${language === 'es' ? spanishAnd : 'and'} ${last}`;
}
