import { formatISO } from 'date-fns/formatISO';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useToday } from '@/hooks/useClock';
import { useOnce } from '@/hooks/useOnce';
import { usePonderooStore } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { planStrings } from '@/i18n/plan';
import type { Learner } from '@/services/learners';
import { parseTestDate } from '@/services/plan/dailyActivity';
import { palette } from '@/theme';
import { TwoColumns } from '../layout';
import { Copy, Panel, PillButton } from '../primitives';
import { MonthCalendar } from './MonthCalendar';
import { PlanOverview } from './PlanOverview';

/** Shows the plan while the test date is today or later, and otherwise the date picker. */
export function LearnerPlan({ learner }: { learner: Learner }) {
  const strings = useStrings(planStrings);
  const { cancel } = useStrings(commonStrings);
  const { editLearner, changeScene } = usePonderooStore().getState();
  const today = useToday();
  const [isEditing, setIsEditing] = useState(false);
  const testDate = learner.testDate ? parseTestDate(learner.testDate) : null;
  const isPast = testDate !== null && testDate < today;

  function setPickerVisible(isVisible: boolean) {
    changeScene();
    setIsEditing(isVisible);
  }

  const saveDate = useOnce(async (date: Date | null) => {
    const isoDate = date && formatISO(date, { representation: 'date' });
    if (await editLearner(learner.id, { testDate: isoDate })) setPickerVisible(false);
  });

  if (testDate && !isPast && !isEditing) {
    return (
      <PlanOverview
        learner={learner}
        today={today}
        testDate={testDate}
        onChangeDate={() => setPickerVisible(true)}
        onRemoveDate={() => saveDate(null)}
      />
    );
  }

  return (
    <TwoColumns
      start={
        isPast ? (
          <Panel title={strings.pastTitle} icon={CalendarCheck}>
            <Copy color={palette.quiet}>{strings.pastDetail}</Copy>
            <PillButton
              label={strings.removeDate}
              icon={CalendarX}
              look="soft"
              onPress={() => saveDate(null)}
            />
          </Panel>
        ) : (
          <Panel title={strings.pickerTitle} icon={CalendarDays}>
            <Copy color={palette.quiet}>{strings.pickerDetail}</Copy>
          </Panel>
        )
      }
      end={
        <>
          <MonthCalendar today={today} value={isPast ? null : testDate} onSelect={saveDate} />
          {isEditing && (
            <PillButton
              label={cancel}
              icon={X}
              look="soft"
              onPress={() => setPickerVisible(false)}
            />
          )}
        </>
      }
    />
  );
}
