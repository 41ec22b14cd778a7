import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { dateFormats } from '@/i18n/dateFormats';
import { reportStrings } from '@/i18n/reports';
import { getMeanDifficulty, type WeekTally } from '@/services/reports/progress';
import { formatPercent, hasEnoughAttempts } from '@/services/reports/tally';
import { palette, space } from '@/theme';
import { Copy, Row } from '../primitives';

function WeekRow({ week }: { week: WeekTally }) {
  const { weekLabel, difficultyValue } = useStrings(reportStrings);
  const { outOf } = useStrings(commonStrings);
  const date = useStrings(dateFormats).monthDay(week.weekStart);
  const counts = outOf(week.correct, week.attempted);
  const spokenResult = hasEnoughAttempts(week) ? `${counts}, ${formatPercent(week)}` : counts;
  const difficulty = difficultyValue(getMeanDifficulty(week).toFixed(1));
  return (
    <Row
      wrap
      accessible
      role="listitem"
      aria-label={weekLabel(date, spokenResult, difficulty)}
      testID="week-row"
      style={[styles.row, styles.divider]}
    >
      <Copy variant="small" style={styles.cell}>
        {date}
      </Copy>
      <Copy variant="small" style={styles.cell}>
        {counts}
      </Copy>
      <Copy variant="small" style={[styles.cell, styles.lastCell]}>
        {difficulty}
      </Copy>
    </Row>
  );
}

/** Phones have no table semantics, so each row's label repeats the column names. */
export function WeekTable({ weeks }: { weeks: WeekTally[] }) {
  const strings = useStrings(reportStrings);
  return (
    <View>
      <Row wrap aria-hidden style={styles.row}>
        <Copy variant="caption" color={palette.quiet} style={styles.cell}>
          {strings.weekColumn}
        </Copy>
        <Copy variant="caption" color={palette.quiet} style={styles.cell}>
          {strings.correctColumn}
        </Copy>
        <Copy variant="caption" color={palette.quiet} style={[styles.cell, styles.lastCell]}>
          {strings.difficultyColumn}
        </Copy>
      </Row>
      <View role="list">
        {weeks.map((week) => (
          <WeekRow key={week.weekStart} week={week} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'space-between', paddingVertical: space.xs + 2 },
  divider: { borderTopWidth: 1, borderTopColor: palette.hairline },
  cell: { minWidth: '30%' },
  lastCell: { textAlign: 'right' },
});
