import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet, View } from 'react-native';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useSessionTitle } from '@/hooks/useSessionTitle';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { dateFormats } from '@/i18n/dateFormats';
import { rehearsalDetailStrings } from '@/i18n/rehearsalDetail';
import { useStack } from '@/navigation/routes';
import { batterySeconds, clockFace } from '@/services/session/reading';
import type { CompletedSession } from '@/services/storage/history';
import { palette, radius, space } from '@/theme';
import { Copy, Panel, PillButton, Row, share } from '../primitives';
import { HelpText } from './HelpText';
import { RetakeLabel } from './RetakeLabel';

interface StatisticProps {
  label: string;
  value: string | number;
  detail: string;
}

function Statistic({ label, value, detail }: StatisticProps) {
  return (
    <View accessible testID="statistic" style={[share, styles.statistic]}>
      <HelpText>{label}</HelpText>
      <Copy variant="title">{value}</Copy>
      <HelpText>{detail}</HelpText>
    </View>
  );
}

export function RehearsalSummary({ session }: { session: CompletedSession }) {
  const stack = useStack();
  const strings = useStrings(rehearsalDetailStrings);
  const title = useSessionTitle(session);
  const grade = useStrings(commonStrings).grade(session.grade);
  const date = useStrings(dateFormats).date(session.endedAt!);
  const learner = usePonderoo(({ learners }) =>
    learners.find(({ id }) => id === session.profileId)
  );
  const limitMinutes = (batterySeconds(session.grade) * session.areas.length) / 60;
  const outOfTotal = strings.outOf(session.total);
  return (
    <Panel testID="rehearsal-summary">
      <View style={styles.header}>
        <Copy variant="heading" role="heading" aria-level={2}>
          {title}
        </Copy>
        <HelpText>{[learner?.name, grade, date].join(' · ')}</HelpText>
        <RetakeLabel session={session} />
        {session.retakenAreas.length > 0 && <HelpText>{strings.retakeHelp}</HelpText>}
      </View>
      <Row wrap style={styles.statistics}>
        <Statistic label={strings.correct} value={session.correct} detail={outOfTotal} />
        <Statistic label={strings.blank} value={session.blank} detail={outOfTotal} />
        <Statistic
          label={strings.timeUsed}
          value={clockFace(session.secondsUsed)}
          detail={session.timed ? strings.outOfMinutes(limitMinutes) : strings.untimed}
        />
      </Row>
      <PillButton
        label={strings.reviewAnswers}
        icon={ListChecks}
        look="soft"
        onPress={() => stack.navigate('PastReview', { sessionId: session.id })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
  statistics: { alignItems: 'stretch' },
  statistic: {
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.lg,
    backgroundColor: palette.page,
  },
});
