import { commonStrings } from '@/i18n/common';
import type { SessionHead } from '@/services/storage/sessions';
import { skillWording } from '@/services/wording';
import { useLanguage, useStrings } from './useStrings';

const NO_BREAK_SPACE = '\u00A0';

/** A session's type and scope, such as "Rehearsal · Verbal · Form A". */
export function useSessionTitle({ type, areas, skill, form }: SessionHead): string {
  const language = useLanguage();
  const strings = useStrings(commonStrings);
  const typeName = strings.sessionTypes[type];
  const area = areas[0]!;
  if (type === 'practice') {
    const scope = skill ? skillWording(area, skill).name[language] : strings.areas[area];
    return `${typeName} · ${scope}`;
  }
  if (type === 'rehearsal') {
    const scope = areas.length > 1 ? strings.allThree : strings.areas[area];
    const formName = strings.form(form!).replace(' ', NO_BREAK_SPACE);
    return `${typeName} · ${scope} · ${formName}`;
  }
  return typeName;
}
