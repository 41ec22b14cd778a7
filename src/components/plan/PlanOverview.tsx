import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pencil from 'lucide-react-native/icons/pencil';
import { useCallback } from 'react';
import { useStored } from '@/hooks/useStored';
import { useStrings } from '@/hooks/useStrings';
import { dateFormats } from '@/i18n/dateFormats';
import { planStrings } from '@/i18n/plan';
import type { Learner } from '@/services/learners';
import { FULL_PLAN_DAYS } from '@/services/plan/dailyActivity';
import { buildSchedule } from '@/services/plan/schedule';
import { readPlanHistory } from '@/services/storage/planHistory';
import { palette } from '@/theme';
import { TwoColumns } from '../layout';
import { Copy, Loading, Panel, PillButton, Row, share } from '../primitives';
import { RehearsalDates } from './RehearsalDates';
import { UpcomingDays } from './UpcomingDays';

interface PlanOverviewProps {
  learner: Learner;
  today: Date;
  testDate: Date;
  onChangeDate: () => void;
  onRemoveDate: () => void;
}

export function PlanOverview({
  learner,
  today,
  testDate,
  onChangeDate,
  onRemoveDate,
}: PlanOverviewProps) {
  const strings = useStrings(planStrings);
  const formatDate = useStrings(dateFormats);
  const history = useStored(
    useCallback((sql) => readPlanHistory(sql, learner, today), [learner, today])
  );
  if (!history) return <Loading />;

  const schedule = buildSchedule(today, testDate, history);
  const daysLeft = differenceInCalendarDays(testDate, today);
  return (
    <TwoColumns
      start={
        <>
          <Panel title={strings.daysLeft(daysLeft)} icon={CalendarDays}>
            <Copy>{formatDate.fullDate(testDate)}</Copy>
            {daysLeft > FULL_PLAN_DAYS && <Copy color={palette.quiet}>{strings.lightPhase}</Copy>}
            <Row wrap>
              <PillButton
                label={strings.changeDate}
                icon={Pencil}
                look="soft"
                onPress={onChangeDate}
                style={share}
              />
              <PillButton
                label={strings.removeDate}
                icon={CalendarX}
                look="soft"
                onPress={onRemoveDate}
                style={share}
              />
            </Row>
          </Panel>
          <UpcomingDays schedule={schedule} />
        </>
      }
      end={
        <>
          <RehearsalDates schedule={schedule} takenBatteries={history.takenBatteries} />
          <Panel title={strings.rulesTitle} icon={Lightbulb}>
            {strings.rules.map((rule) => (
              <Copy key={rule} color={palette.quiet}>
                {rule}
              </Copy>
            ))}
          </Panel>
        </>
      }
    />
  );
}
