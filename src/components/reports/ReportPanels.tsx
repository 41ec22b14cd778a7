import { StyleSheet, View } from 'react-native';
import { useSessionStart } from '@/hooks/useSessionStart';
import { useWindow } from '@/hooks/useWindow';
import { useStack } from '@/navigation/routes';
import type { Learner } from '@/services/learners';
import type { GradeReport } from '@/services/reports/gradeReport';
import type { SkillTally } from '@/services/reports/tally';
import { space } from '@/theme';
import { AreaChart } from './AreaChart';
import { DeferredContent } from './DeferredContent';
import { ProgressPanel } from './ProgressPanel';
import { RecentSessions } from './RecentSessions';
import { SkillTable } from './SkillTable';
import { StandoutPanels } from './StandoutPanels';

/** Lays out a report that has data: one column on a phone, two on a tablet. */
export function ReportPanels({ learner, report }: { learner: Learner; report: GradeReport }) {
  const stack = useStack();
  const { tablet } = useWindow();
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
  const columnStyle = [styles.stack, tablet && styles.tabletColumn];

  return (
    <>
      <View style={[styles.stack, tablet && styles.tabletRow]}>
        <View style={columnStyle}>
          <AreaChart skills={skills} />
          <StandoutPanels
            skills={skills}
            onOpen={openSkill}
            onPractice={grade === learner.grade ? practiceSkill : undefined}
          />
          {tablet && recentPanel}
        </View>
        <View style={columnStyle}>
          <DeferredContent>
            <SkillTable skills={skills} onOpen={openSkill} />
          </DeferredContent>
          {!tablet && recentPanel}
        </View>
      </View>
      <DeferredContent>
        <ProgressPanel learnerId={learner.id} grade={grade} />
      </DeferredContent>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.snug },
  tabletRow: { flexDirection: 'row' },
  tabletColumn: { flex: 1 },
});
