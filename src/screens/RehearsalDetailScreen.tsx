import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Loading, Notice, Page, Row, share } from '@/components/primitives';
import {
  FormComparisonPanel,
  HelpText,
  RehearsalSummary,
  UnofficialNote,
} from '@/components/reports';
import { useStored } from '@/hooks/useStored';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { historyStrings } from '@/i18n/history';
import { rehearsalDetailStrings } from '@/i18n/rehearsalDetail';
import type { ScreenProps } from '@/navigation/routes';
import { readRehearsalReport } from '@/services/reports/rehearsalReport';
import { space } from '@/theme';

const MIN_PANEL_WIDTH = 300;

export function RehearsalDetailScreen({ route }: ScreenProps<'RehearsalDetail'>) {
  const { sessionId } = route.params;
  const { rehearsalDetail: title } = useStrings(historyStrings);
  const strings = useStrings(rehearsalDetailStrings);
  const { width, fontScale } = useWindow();
  const report = useStored(useCallback((sql) => readRehearsalReport(sql, sessionId), [sessionId]));

  if (!report) {
    return (
      <Page title={title} centered>
        {report === null ? <Notice detail={strings.notFound} /> : <Loading />}
      </Page>
    );
  }

  const flexBasis = MIN_PANEL_WIDTH * fontScale;
  const panelCount = report.comparisons.length;
  const fitsOneRow = width >= panelCount * (flexBasis + space.lg);
  return (
    <Page title={title} wide={panelCount > 1 && fitsOneRow}>
      <UnofficialNote />
      <RehearsalSummary session={report.session} />
      <Row wrap style={styles.panels}>
        {report.comparisons.map((comparison) => (
          <View key={comparison.area} style={[share, { flexBasis }]}>
            <FormComparisonPanel comparison={comparison} sessionId={sessionId} />
          </View>
        ))}
      </Row>
      <HelpText>{strings.comparisonHelp}</HelpText>
    </Page>
  );
}

const styles = StyleSheet.create({ panels: { alignItems: 'flex-start', gap: space.snug } });
