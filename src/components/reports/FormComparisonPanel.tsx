import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { dateFormats } from '@/i18n/dateFormats';
import { rehearsalDetailStrings } from '@/i18n/rehearsalDetail';
import { reportStrings } from '@/i18n/reports';
import { FORMS } from '@/services/bank/vocabulary';
import {
  BATTERY_SEGMENTS,
  type BatteryResult,
  type FormComparison,
} from '@/services/reports/rehearsalReport';
import { formatPercent, type Tally } from '@/services/reports/tally';
import { clockFace } from '@/services/session/reading';
import { palette, space, tones } from '@/theme';
import { Copy, Panel, Row } from '../primitives';
import { AccuracyBar } from './AccuracyBar';
import { AreaHeading } from './AreaHeading';
import { HelpText } from './HelpText';

interface CellContent {
  value: string;
  counts?: string;
  bar?: ReactNode;
  note?: string;
}

interface ComparisonRowProps {
  label: string;
  results: BatteryResult[];
  getContent: (result: BatteryResult) => CellContent;
}

function ComparisonRow({ label, results, getContent }: ComparisonRowProps) {
  const common = useStrings(commonStrings);
  return (
    <View style={styles.section}>
      <Copy variant="label">{label}</Copy>
      <Row style={styles.cells}>
        {FORMS.map((form) => {
          const result = results.find((candidate) => candidate.form === form);
          if (!result) {
            return (
              <HelpText key={form} aria-hidden style={styles.cell}>
                —
              </HelpText>
            );
          }
          const { value, counts, bar, note } = getContent(result);
          return (
            <View
              key={form}
              accessible
              role="group"
              aria-label={[common.form(form), value, counts, note].filter(Boolean).join(', ')}
              testID={`form-${form}-cell`}
              style={styles.cell}
            >
              <Row wrap style={styles.figures}>
                <Copy variant="strong">{value}</Copy>
                {counts && <HelpText>{counts}</HelpText>}
              </Row>
              {bar}
              {note && <HelpText>{note}</HelpText>}
            </View>
          );
        })}
      </Row>
    </View>
  );
}

interface FormComparisonPanelProps {
  comparison: FormComparison;
  /** The rehearsal whose detail screen is open. */
  sessionId: string;
}

function FormHeadings({ comparison, sessionId }: FormComparisonPanelProps) {
  const common = useStrings(commonStrings);
  const strings = useStrings(rehearsalDetailStrings);
  const formats = useStrings(dateFormats);
  return (
    <Row style={styles.cells}>
      {FORMS.map((form) => {
        const session = comparison.results.find((result) => result.form === form)?.session;
        return (
          <View key={form} accessible testID="form-heading" style={styles.cell}>
            <Copy variant="strong">{common.form(form)}</Copy>
            {session?.id === sessionId ? (
              <Copy variant="label" color={tones.accent.strong}>
                {strings.thisRehearsal}
              </Copy>
            ) : (
              <HelpText>{session ? formats.date(session.endedAt!) : strings.notTaken}</HelpText>
            )}
          </View>
        );
      })}
    </Row>
  );
}

/** One area's Form A beside its Form B. */
export function FormComparisonPanel({ comparison, sessionId }: FormComparisonPanelProps) {
  const { outOf } = useStrings(commonStrings);
  const { blankCount } = useStrings(reportStrings);
  const strings = useStrings(rehearsalDetailStrings);
  const { area, results } = comparison;

  const getTallyContent = (tally: Tally): CellContent => ({
    value: tally.attempted > 0 ? formatPercent(tally) : strings.noAnswers,
    counts: tally.attempted > 0 ? outOf(tally.correct, tally.attempted) : undefined,
    bar: <AccuracyBar area={area} counts={tally} height={10} />,
    note: tally.blank > 0 ? blankCount(tally.blank) : undefined,
  });

  // secondsUsed is stored for the session, not for each battery.
  const getTimeContent = ({ session }: BatteryResult): CellContent => ({
    value: clockFace(session.secondsUsed),
    note: session.areas.length > 1 ? strings.forAllAreas : undefined,
  });

  return (
    <Panel testID={`comparison-${area}`}>
      <AreaHeading area={area} level={2} />
      <FormHeadings comparison={comparison} sessionId={sessionId} />
      {BATTERY_SEGMENTS.map((segment) => (
        <ComparisonRow
          key={segment}
          label={strings.segments[segment]}
          results={results}
          getContent={({ tallies }) => getTallyContent(tallies[segment])}
        />
      ))}
      <ComparisonRow label={strings.timeUsed} results={results} getContent={getTimeContent} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: space.xs,
    paddingTop: space.snug,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  cells: { alignItems: 'flex-start', gap: space.md },
  cell: { flex: 1, gap: 2 },
  figures: { rowGap: 0 },
});
