import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { historyStrings } from '@/i18n/history';
import type { CompletedSession } from '@/services/storage/history';
import { tones } from '@/theme';
import { Copy } from '../primitives';

/** Lists the retaken areas when they are a proper subset of the rehearsal's areas. */
export function RetakeLabel({ session }: { session: CompletedSession }) {
  const { retake } = useStrings(historyStrings);
  const { areas } = useStrings(commonStrings);
  const areaNames = session.retakenAreas.map((area) => areas[area]);
  if (areaNames.length === 0) return null;
  const isPartial = areaNames.length < session.areas.length;
  return (
    <Copy variant="label" color={tones.accent.strong}>
      {isPartial ? `${retake}: ${areaNames.join(', ')}` : retake}
    </Copy>
  );
}
