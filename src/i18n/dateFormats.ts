import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { catalogue } from './catalogue';

const formatEnglish = (isoDate: string, pattern: string) => format(parseISO(isoDate), pattern);

const formatSpanish = (isoDate: string, pattern: string) =>
  format(parseISO(isoDate), pattern, { locale: es });

/** Each takes a stored ISO 8601 date or timestamp, and formats it in the device's time zone. */
export const dateFormats = catalogue(
  {
    dateTime: (isoDate: string) => formatEnglish(isoDate, 'MMM d, yyyy, h:mm\u00A0a'),
    date: (isoDate: string) => formatEnglish(isoDate, 'MMM d, yyyy'),
    monthDay: (isoDate: string) => formatEnglish(isoDate, 'MMM d'),
    month: (isoDate: string) => formatEnglish(isoDate, 'MMM'),
    day: (isoDate: string) => formatEnglish(isoDate, 'd'),
  },
  {
    dateTime: (isoDate) => formatSpanish(isoDate, 'd MMM yyyy, h:mm\u00A0aaaa'),
    date: (isoDate) => formatSpanish(isoDate, 'd MMM yyyy'),
    monthDay: (isoDate) => formatSpanish(isoDate, 'd MMM'),
    month: (isoDate) => formatSpanish(isoDate, 'MMM'),
    day: (isoDate) => formatSpanish(isoDate, 'd'),
  }
);
