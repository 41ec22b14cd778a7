import { Page } from '@/components/primitives';
import { HistoryList, LearnerSwitch, NoLearnersPage, UnofficialNote } from '@/components/reports';
import { useReportedLearner } from '@/hooks/useReportedLearner';
import { useStrings } from '@/hooks/useStrings';
import { parentAreaStrings } from '@/i18n/parentArea';
import type { ScreenProps } from '@/navigation/routes';

export function HistoryScreen({ route }: ScreenProps<'History'>) {
  const { history: title } = useStrings(parentAreaStrings);
  const { learner, choose } = useReportedLearner(route.params?.learnerId);
  if (!learner) return <NoLearnersPage title={title} />;
  return (
    <Page title={title} list>
      <HistoryList
        learner={learner}
        header={
          <>
            <LearnerSwitch learner={learner} onChoose={choose} />
            <UnofficialNote />
          </>
        }
      />
    </Page>
  );
}
