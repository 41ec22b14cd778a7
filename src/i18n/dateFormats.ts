import { format } from 'date-fns/format';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { catalogue } from './catalogue';

const createFormatter = (pattern: string, locale?: typeof es) => (date: Date | string) =>
  format(typeof date === 'string' ? parseISO(date) : date, pattern, { locale });

/** Each takes a `Date` or a stored ISO 8601 string, and formats it in the device's time zone. */
export const dateFormats = catalogue(
  {
    dateTime: createFormatter('MMM d, yyyy, h:mm\u00A0a'),
    date: createFormatter('MMM d, yyyy'),
    fullDate: createFormatter('EEEE, MMMM d, yyyy'),
    weekdayDate: createFormatter('EEEE, MMM d'),
    monthYear: createFormatter('MMMM yyyy'),
    monthDay: createFormatter('MMM d'),
    month: createFormatter('MMM'),
    day: createFormatter('d'),
  },
  {
    dateTime: createFormatter('d MMM yyyy, h:mm\u00A0aaaa', es),
    date: createFormatter('d MMM yyyy', es),
    fullDate: createFormatter("EEEE, d 'de' MMMM 'de' yyyy", es),
    weekdayDate: createFormatter("EEEE d 'de' MMMM", es),
    monthYear: createFormatter("MMMM 'de' yyyy", es),
    monthDay: createFormatter('d MMM', es),
    month: createFormatter('MMM', es),
    day: createFormatter('d', es),
  }
);
