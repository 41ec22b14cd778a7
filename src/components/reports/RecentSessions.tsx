import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useCallback } from 'react';
import { useStored } from '@/hooks/useStored';
import { useStrings } from '@/hooks/useStrings';
import { reportStrings } from '@/i18n/reports';
import { useStack } from '@/navigation/routes';
import type { Grade } from '@/services/bank/vocabulary';
import { readRecentSessions } from '@/services/storage/history';
import { Loading, Panel, PillButton } from '../primitives';
import { SessionEntry } from './SessionEntry';

export function RecentSessions({ learnerId, grade }: { learnerId: string; grade: Grade }) {
  const stack = useStack();
  const strings = useStrings(reportStrings);
  const sessions = useStored(
    useCallback((sql) => readRecentSessions(sql, learnerId, grade), [learnerId, grade])
  );
  if (!sessions) return <Loading />;
  return (
    <Panel title={strings.recentSessions} icon={ListChecks} testID="recent-sessions">
      {sessions.map((session) => (
        <SessionEntry key={session.id} session={session} />
      ))}
      <PillButton
        label={strings.allSessions}
        icon={ChevronRight}
        iconLast
        look="soft"
        onPress={() => stack.navigate('History', { learnerId })}
      />
    </Panel>
  );
}
