import { useSessionStart } from '@/hooks/useSessionStart';
import { useWindow } from '@/hooks/useWindow';
import { useStack } from '@/navigation/routes';
import type { Learner } from '@/services/learners';
import type { GradeReport } from '@/services/reports/gradeReport';
import type { SkillTally } from '@/services/reports/tally';
import { TwoColumns } from '../layout';
import { AreaChart } from './AreaChart';
import { DeferredContent } from './DeferredContent';
import { ProgressPanel } from './ProgressPanel';
import { RecentSessions } from './RecentSessions';
import { SkillTable } from './SkillTable';
import { StandoutPanels } from './StandoutPanels';

/** Lays out a report that has data: one column on a phone, two on a tablet. */
export function ReportPanels({ learner, report }: { learner: Learner; report: GradeReport }) {
  const stack = useStack();
  const { fitsTwoColumns } = useWindow();
  const { start } = useSessionStart(learner);
  const { grade, skills } = report;

  const openSkill = ({ area, skill }: SkillTally) =>
    stack.navigate('Skill', { learnerId: learner.id, grade, area, skill });
  const practiceSkill = ({ area, skill }: SkillTally) => start({ type: 'practice', area, skill });
  const recentPanel = (
    <DeferredContent>
      <RecentSessions learnerId={learner.id} grade={grade} />
    </DeferredContent>
  );

  return (
    <>
      <TwoColumns
        start={
          <>
            <AreaChart skills={skills} />
            <StandoutPanels
              skills={skills}
              onOpen={openSkill}
              onPractice={grade === learner.grade ? practiceSkill : undefined}
            />
            {fitsTwoColumns && recentPanel}
          </>
        }
        end={
          <>
            <DeferredContent>
              <SkillTable skills={skills} onOpen={openSkill} />
            </DeferredContent>
            {!fitsTwoColumns && recentPanel}
          </>
        }
      />
      <DeferredContent>
        <ProgressPanel learnerId={learner.id} grade={grade} />
      </DeferredContent>
    </>
  );
}
