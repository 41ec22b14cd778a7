import ChartBar from 'lucide-react-native/icons/chart-bar';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { useTallyText } from '@/hooks/useTallyText';
import { commonStrings } from '@/i18n/common';
import { reportStrings } from '@/i18n/reports';
import { AREAS } from '@/services/bank/vocabulary';
import { formatPercent, sumTallies, type SkillTally } from '@/services/reports/tally';
import { space, tones } from '@/theme';
import { Copy, Panel, Row, share } from '../primitives';
import { AccuracyBar } from './AccuracyBar';
import { HelpText } from './HelpText';

export function AreaChart({ skills }: { skills: SkillTally[] }) {
  const { accuracyByArea } = useStrings(reportStrings);
  const { areas } = useStrings(commonStrings);
  const { formatCounts } = useTallyText();
  return (
    <Panel title={accuracyByArea} icon={ChartBar} testID="area-chart">
      {AREAS.map((area) => {
        const tally = sumTallies(skills.filter((skill) => skill.area === area));
        return (
          <View key={area} accessible testID={`area-accuracy-${area}`} style={styles.entry}>
            <Row wrap>
              <Copy variant="strong" style={share}>
                {areas[area]}
              </Copy>
              {tally.attempted > 0 && (
                <Copy variant="heading" color={tones[area].strong}>
                  {formatPercent(tally)}
                </Copy>
              )}
            </Row>
            <AccuracyBar area={area} counts={tally} />
            <HelpText>{formatCounts(tally)}</HelpText>
          </View>
        );
      })}
    </Panel>
  );
}

const styles = StyleSheet.create({ entry: { gap: space.xs } });
