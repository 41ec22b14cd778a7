import ListChecks from 'lucide-react-native/icons/list-checks';
import { useStrings } from '@/hooks/useStrings';
import { dateFormats } from '@/i18n/dateFormats';
import { planStrings } from '@/i18n/plan';
import type { PlanDay } from '@/services/plan/schedule';
import { Panel } from '../primitives';
import { ActivityRow } from './ActivityRow';

const VISIBLE_DAY_COUNT = 7;

export function UpcomingDays({ schedule }: { schedule: PlanDay[] }) {
  const strings = useStrings(planStrings);
  const formatDate = useStrings(dateFormats);
  return (
    <Panel title={strings.upcoming} icon={ListChecks}>
      {schedule.slice(0, VISIBLE_DAY_COUNT).map(({ date, activity }, index) => (
        <ActivityRow
          key={index}
          testID="plan-day"
          caption={index === 0 ? strings.today : formatDate.weekdayDate(date)}
          activity={activity}
        />
      ))}
    </Panel>
  );
}
