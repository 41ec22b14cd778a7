import ChartLine from 'lucide-react-native/icons/chart-line';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { reportStrings } from '@/i18n/reports';
import { AREAS } from '@/services/bank/vocabulary';
import { hasTrend, MIN_TREND_WEEKS, type WeekTally } from '@/services/reports/progress';
import { MIN_ATTEMPTS } from '@/services/reports/tally';
import { space } from '@/theme';
import { Panel, Row, share } from '../primitives';
import { AreaHeading } from './AreaHeading';
import { HelpText } from './HelpText';
import { TrendChart } from './TrendChart';
import { WeekTable } from './WeekTable';

const MIN_COLUMN_WIDTH = 210;

export function ProgressPanel({ weeks }: { weeks: WeekTally[] }) {
  const strings = useStrings(reportStrings);
  const { tablet, fontScale } = useWindow();
  const flexBasis = tablet ? MIN_COLUMN_WIDTH * fontScale : '100%';
  return (
    <Panel title={strings.progress} icon={ChartLine} testID="weekly-progress">
      <HelpText>{strings.progressHelp}</HelpText>
      <Row wrap style={styles.columns}>
        {AREAS.map((area) => {
          const areaWeeks = weeks.filter((week) => week.area === area);
          return (
            <View key={area} testID={`weeks-${area}`} style={[share, styles.column, { flexBasis }]}>
              <AreaHeading area={area} />
              {hasTrend(areaWeeks) ? (
                <TrendChart area={area} weeks={areaWeeks} />
              ) : (
                <HelpText>{strings.noTrend(MIN_TREND_WEEKS, MIN_ATTEMPTS)}</HelpText>
              )}
              {areaWeeks.length > 0 && <WeekTable weeks={areaWeeks} />}
            </View>
          );
        })}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: 'flex-start', gap: space.lg },
  column: { gap: space.sm },
});
