import type { Bilingual, Language } from '@/i18n/language';
import { nameAmount, nameLoad, type AmountKind } from '../../figures/quantitative/names';
import { listOf } from '../grammar';

const SIGNS: Bilingual<Record<string, string>> = {
  en: { '+': 'plus', '−': 'minus', '×': 'times', '÷': 'divided by' },
  es: { '+': 'más', '−': 'menos', '×': 'por', '÷': 'entre' },
};

const ORDERS: Bilingual<Record<string, string>> = {
  en: { '+': 'add', '−': 'take away', '×': 'multiply by', '÷': 'divide by' },
  es: { '+': 'suma', '−': 'resta', '×': 'multiplica por', '÷': 'divide entre' },
};

const COMPARISONS: Bilingual<Record<string, string>> = {
  en: { '+': 'more', '−': 'fewer' },
  es: { '+': 'más', '−': 'menos' },
};

/** Phrases store arithmetic as signs. A voice needs it as words. */
function wordsIn(language: Language) {
  const makes = (result: string) => (language === 'en' ? 'is' : result === '1' ? 'es' : 'son');
  return {
    /** `5×2=10+1=11` is "5 times 2 is 10, plus 1 is 11". */
    working: (written: string) =>
      written
        .replace(/(=\d+)(?=\D)/g, '$1,')
        .replace(/=(\d+)/g, (_, result: string) => ` ${makes(result)} ${result}`)
        .replace(/[+−×÷]/g, (sign) => ` ${SIGNS[language][sign]} `),
    /** `×2+1` is "multiply by 2 and add 1". */
    order: (move: string) =>
      listOf(
        (move.match(/\D\d+/g) ?? []).map(
          (part) => `${ORDERS[language][part.charAt(0)]} ${part.slice(1)}`
        ),
        language
      ),
    /** `dots:3` is "3 dots". */
    amount(tile: string) {
      const [kind, count] = tile.split(':');
      return nameAmount(kind as AmountKind, Number(count), language);
    },
    /** `+2` is "2 more". */
    moreOrFewer: (move: string) => `${move.slice(1)} ${COMPARISONS[language][move.charAt(0)]}`,
    list: (items: string[]) => listOf(items, language),
    load: (load: string) => nameLoad(load, language),
  };
}

export const inEnglish = wordsIn('en');
export const inSpanish = wordsIn('es');
