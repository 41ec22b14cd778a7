import ChartBar from 'lucide-react-native/icons/chart-bar';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { useTallyText } from '@/hooks/useTallyText';
import { skillPageStrings } from '@/i18n/skillPage';
import type { Area } from '@/services/bank/vocabulary';
import type { SkillReport } from '@/services/reports/skillReport';
import { formatPercent, hasEnoughAttempts } from '@/services/reports/tally';
import { wordHabit } from '@/services/wording';
import { palette, radius, space, tones } from '@/theme';
import { Copy, grow, Panel, Row } from '../primitives';
import { AccuracyBar } from './AccuracyBar';
import { HelpText } from './HelpText';

interface SkillResultPanelProps {
  title: string;
  area: Area;
  report: SkillReport;
}

/** One learner's accuracy in a skill, and their most common slip if one has recurred. */
export function SkillResultPanel({ title, area, report }: SkillResultPanelProps) {
  const strings = useStrings(skillPageStrings);
  const language = useLanguage();
  const { formatSkillCounts } = useTallyText();
  const { tally, recurringSlip } = report;
  const showAccuracy = hasEnoughAttempts(tally);
  return (
    <Panel title={title} icon={ChartBar}>
      <Row accessible testID="skill-result">
        <Copy style={grow}>{formatSkillCounts(tally)}</Copy>
        {showAccuracy && (
          <Copy variant="heading" color={tones[area].strong}>
            {formatPercent(tally)}
          </Copy>
        )}
      </Row>
      {showAccuracy && <AccuracyBar area={area} counts={tally} />}
      {recurringSlip && (
        <View accessible testID="common-slip" style={styles.slip}>
          <Copy variant="label">{strings.commonSlip}</Copy>
          <Copy>{wordHabit(area, recurringSlip.slip, language)}</Copy>
          <HelpText>
            {strings.slipCount(recurringSlip.occurrences, tally.attempted - tally.correct)}
          </HelpText>
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  slip: {
    gap: space.xs,
    padding: space.snug,
    borderRadius: radius.lg,
    backgroundColor: palette.page,
  },
});
