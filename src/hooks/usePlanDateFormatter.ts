import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { planStrings } from '@/i18n/plan';
import { useLanguage } from './useStrings';

const LOCALES = { en: enUS, es };

export function usePlanDateFormatter() {
  const language = useLanguage();
  const { dateFormats } = planStrings[language];
  return (date: Date, style: keyof typeof dateFormats) =>
    format(date, dateFormats[style], { locale: LOCALES[language] });
}
