import ChartLine from 'lucide-react-native/icons/chart-line';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStored } from '@/hooks/useStored';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { reportStrings } from '@/i18n/reports';
import { AREAS, type Grade } from '@/services/bank/vocabulary';
import { hasTrend, MIN_TREND_WEEKS } from '@/services/reports/progress';
import { MIN_ATTEMPTS } from '@/services/reports/tally';
import { readWeekTallies } from '@/services/storage/reportQueries';
import { space } from '@/theme';
import { Loading, Panel, Row, share } from '../primitives';
import { AreaHeading } from './AreaHeading';
import { HelpText } from './HelpText';
import { TrendChart } from './TrendChart';
import { WeekTable } from './WeekTable';

const MIN_COLUMN_WIDTH = 210;

export function ProgressPanel({ learnerId, grade }: { learnerId: string; grade: Grade }) {
  const strings = useStrings(reportStrings);
  const { tablet, fontScale } = useWindow();
  const weeks = useStored(
    useCallback((sql) => readWeekTallies(sql, learnerId, grade), [learnerId, grade])
  );
  if (!weeks) return <Loading />;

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
