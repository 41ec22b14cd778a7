import { LearnerPlan } from '@/components/plan';
import { Page } from '@/components/primitives';
import { LearnerSwitch, NoLearnersPage } from '@/components/reports';
import { useReportedLearner } from '@/hooks/useReportedLearner';
import { useStrings } from '@/hooks/useStrings';
import { parentAreaStrings } from '@/i18n/parentArea';

export function PlanScreen() {
  const { plan: title } = useStrings(parentAreaStrings);
  const { learner, choose } = useReportedLearner();
  if (!learner) return <NoLearnersPage title={title} />;
  return (
    <Page title={title} wide>
      <LearnerSwitch learner={learner} onChoose={choose} />
      <LearnerPlan key={learner.id} learner={learner} />
    </Page>
  );
}
