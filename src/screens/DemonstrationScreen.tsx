import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect, useState } from 'react';
import { DemonstrationPage } from '@/components/player';
import { grow, Loading, Page, PillButton, RoundButton } from '@/components/primitives';
import { useLearner } from '@/hooks/useLearner';
import { usePonderoo, usePonderooStore } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { setupStrings } from '@/i18n/setup';
import type { ScreenProps } from '@/navigation/routes';
import { dailyPool } from '@/services/bank/shelves';
import { exampleFrom } from '@/services/selection/example';
import { recordExampleSeen } from '@/services/storage/areaHistory';

export function DemonstrationScreen({ navigation, route }: ScreenProps<'Demonstration'>) {
  const { areas, beforeSession } = route.params;
  const strings = useStrings(setupStrings);
  const store = usePonderooStore();
  const { id: learnerId, grade } = useLearner();
  const bank = usePonderoo((state) => state.bank);
  const upcoming = usePonderoo(({ session }) => session?.items) ?? [];
  const [{ watched, replays }, setProgress] = useState({ watched: 0, replays: 0 });

  const ended = watched >= areas.length;
  const area = areas[Math.min(watched, areas.length - 1)]!;
  const leave = () => (beforeSession ? navigation.replace('Player') : navigation.goBack());
  const upcomingQuestions = upcoming.map(({ question }) => question);
  const example = bank && exampleFrom(dailyPool(bank, grade, area), upcomingQuestions);

  useEffect(() => {
    if (!example) return;
    const { device, writeIfPossible } = store.getState();
    const now = device.clock.now().toISOString();
    void writeIfPossible((sql) => recordExampleSeen(sql, learnerId, example, now));
  }, [store, learnerId, example]);

  return (
    <Page
      title={strings.watch}
      wide
      list
      footer={
        <>
          <RoundButton
            label={strings.watchAgain}
            icon={RotateCcw}
            onPress={() => setProgress({ watched: 0, replays: replays + 1 })}
          />
          <PillButton
            label={ended ? strings.myTurn : strings.skip}
            icon={ended ? Play : SkipForward}
            look={ended ? 'primary' : 'soft'}
            onPress={leave}
            style={grow}
          />
        </>
      }
    >
      {example ? (
        <DemonstrationPage
          key={`${area} ${replays}`}
          question={example}
          onEnd={() => setProgress({ watched: watched + 1, replays })}
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
