import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useState } from 'react';
import { DemonstrationPage } from '@/components/player';
import { grow, Loading, Page, PillButton, RoundButton } from '@/components/primitives';
import { useLearner } from '@/hooks/useLearner';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { setupStrings } from '@/i18n/setup';
import type { ScreenProps } from '@/navigation/routes';
import { dailyPool } from '@/services/bank/shelves';
import { exampleFrom } from '@/services/selection/example';

export function DemonstrationScreen({ navigation, route }: ScreenProps<'Demonstration'>) {
  const { areas, beforeSession } = route.params;
  const strings = useStrings(setupStrings);
  const { grade } = useLearner();
  const bank = usePonderoo((state) => state.bank);
  const upcoming = usePonderoo(({ session }) => session?.items) ?? [];
  const [{ watched, replays }, setProgress] = useState({ watched: 0, replays: 0 });

  const ended = watched >= areas.length;
  const area = areas[Math.min(watched, areas.length - 1)]!;
  const leave = () => (beforeSession ? navigation.replace('Player') : navigation.goBack());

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
      {bank ? (
        <DemonstrationPage
          key={`${area} ${replays}`}
          question={exampleFrom(
            dailyPool(bank, grade, area),
            upcoming.map(({ question }) => question)
          )}
          onEnd={() => setProgress({ watched: watched + 1, replays })}
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
