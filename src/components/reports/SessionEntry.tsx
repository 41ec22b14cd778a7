import ChartColumn from 'lucide-react-native/icons/chart-column';
import Puzzle from 'lucide-react-native/icons/puzzle';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import Timer from 'lucide-react-native/icons/timer';
import { memo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useCompactRows } from '@/hooks/useCompactRows';
import { useSessionTitle } from '@/hooks/useSessionTitle';
import { useStrings } from '@/hooks/useStrings';
import { commonStrings } from '@/i18n/common';
import { dateFormats } from '@/i18n/dateFormats';
import { historyStrings } from '@/i18n/history';
import { reportStrings } from '@/i18n/reports';
import { resultsStrings } from '@/i18n/results';
import { useStack } from '@/navigation/routes';
import type { CompletedSession } from '@/services/storage/history';
import { space, TARGET, tones } from '@/theme';
import { Copy, grow, IconDisc } from '../primitives';
import { HelpText } from './HelpText';
import { LinkRow } from './LinkRow';
import { RetakeLabel } from './RetakeLabel';

const TYPE_ICONS = { practice: Puzzle, quick: Shuffle, rehearsal: Timer, retry: RotateCcw };

interface SessionEntryProps {
  session: CompletedSession;
  showGrade?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A completed session in a list. It opens Review; a rehearsal also links to its detail. */
export const SessionEntry = memo(function SessionEntry(props: SessionEntryProps) {
  const { session, showGrade, style } = props;
  const stack = useStack();
  const title = useSessionTitle(session);
  const common = useStrings(commonStrings);
  const { rehearsalDetail } = useStrings(historyStrings);
  const { blankCount } = useStrings(reportStrings);
  const score = useStrings(resultsStrings).score(session.correct, session.total);
  const date = useStrings(dateFormats).dateTime(session.endedAt!);
  const compact = useCompactRows();
  const params = { sessionId: session.id };
  return (
    <View testID={`session-${session.id}`} style={style}>
      <LinkRow testID="session-row" onPress={() => stack.navigate('PastReview', params)}>
        {!compact && (
          <IconDisc
            icon={TYPE_ICONS[session.type]}
            tone={session.areas.length === 1 ? session.areas[0] : 'accent'}
          />
        )}
        <View style={grow}>
          <Copy variant="strong">{title}</Copy>
          <RetakeLabel session={session} />
          <Copy variant="small">
            {session.blank > 0 ? `${score} · ${blankCount(session.blank)}` : score}
          </Copy>
          <HelpText>{showGrade ? `${date} · ${common.grade(session.grade)}` : date}</HelpText>
        </View>
      </LinkRow>
      {session.type === 'rehearsal' && (
        <LinkRow
          spokenLabel={`${rehearsalDetail}: ${date}`}
          onPress={() => stack.navigate('RehearsalDetail', params)}
          style={!compact && styles.indented}
        >
          <ChartColumn color={tones.accent.strong} size={20} />
          <Copy variant="strong" color={tones.accent.strong} style={grow}>
            {rehearsalDetail}
          </Copy>
        </LinkRow>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ indented: { marginLeft: TARGET + space.sm } });
