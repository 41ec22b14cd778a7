import Timer from 'lucide-react-native/icons/timer';
import { useStrings } from '@/hooks/useStrings';
import { dateFormats } from '@/i18n/dateFormats';
import { planStrings } from '@/i18n/plan';
import { setupStrings } from '@/i18n/setup';
import { AREAS, FORMS } from '@/services/bank/vocabulary';
import { isSameBattery, type Battery } from '@/services/plan/dailyActivity';
import type { PlanDay } from '@/services/plan/schedule';
import { Panel } from '../primitives';
import { ActivityRow } from './ActivityRow';

const BATTERIES = FORMS.flatMap((form) => AREAS.map((area) => ({ form, area })));

interface RehearsalDatesProps {
  schedule: PlanDay[];
  takenBatteries: Battery[];
}

export function RehearsalDates({ schedule, takenBatteries }: RehearsalDatesProps) {
  const strings = useStrings(planStrings);
  const { taken } = useStrings(setupStrings);
  const formatDate = useStrings(dateFormats);

  function describeStatus(battery: Battery) {
    if (takenBatteries.some((other) => isSameBattery(other, battery))) return taken;
    const day = schedule.find(
      ({ activity }) => activity.type === 'rehearsal' && isSameBattery(activity, battery)
    );
    return day ? formatDate.weekdayDate(day.date) : strings.notPlanned;
  }

  return (
    <Panel title={strings.rehearsals} icon={Timer}>
      {BATTERIES.map((battery, index) => (
        <ActivityRow
          key={index}
          testID="plan-rehearsal"
          caption={describeStatus(battery)}
          activity={{ type: 'rehearsal', ...battery }}
        />
      ))}
    </Panel>
  );
}
