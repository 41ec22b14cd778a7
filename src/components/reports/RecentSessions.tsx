import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useStrings } from '@/hooks/useStrings';
import { reportStrings } from '@/i18n/reports';
import type { CompletedSession } from '@/services/storage/history';
import { Panel, PillButton } from '../primitives';
import { SessionEntry } from './SessionEntry';

interface RecentSessionsProps {
  sessions: CompletedSession[];
  onOpenHistory: () => void;
}

export function RecentSessions({ sessions, onOpenHistory }: RecentSessionsProps) {
  const strings = useStrings(reportStrings);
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
        onPress={onOpenHistory}
      />
    </Panel>
  );
}
