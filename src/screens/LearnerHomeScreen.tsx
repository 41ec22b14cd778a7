import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import StepForward from 'lucide-react-native/icons/step-forward';
import Sticker from 'lucide-react-native/icons/sticker';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { AreaTile, HomeHeader, WeekStrip } from '@/components/home';
import { LinkCard, Page, PillButton, Row } from '@/components/primitives';
import type { Sql } from '@/device/database';
import { useToday } from '@/hooks/useClock';
import { useLearner } from '@/hooks/useLearner';
import { useSessionStart } from '@/hooks/useSessionStart';
import { useStored } from '@/hooks/useStored';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import type { ScreenProps } from '@/navigation/routes';
import { readWeek } from '@/services/activity/week';
import { AREAS } from '@/services/bank/vocabulary';
import { isAnswered } from '@/services/session/reading';
import { countOpenMistakes } from '@/services/storage/mistakes';
import { readOpenSession } from '@/services/storage/sessions';
import { tones } from '@/theme';

export function LearnerHomeScreen({ navigation }: ScreenProps<'Home'>) {
  const strings = useStrings(homeStrings);
  const common = useStrings(commonStrings);
  const learner = useLearner();
  const today = useToday();
  const { start, resume } = useSessionStart(learner);
  const link = useWindow().tablet ? styles.half : styles.whole;

  const readHome = useCallback(
    (sql: Sql) =>
      Promise.all([
        readWeek(sql, learner.id, today),
        countOpenMistakes(sql, learner.id),
        readOpenSession(sql, learner.id),
      ]),
    [learner.id, today]
  );
  const [week, mistakes, waiting] = useStored(readHome) ?? [];

  return (
    <Page wide header={<HomeHeader />}>
      {waiting && (
        <LinkCard
          icon={StepForward}
          title={strings.continueSession}
          detail={`${common.sessionTypes[waiting.type]} · ${common.outOf(waiting.items.filter(isAnswered).length, waiting.items.length)}`}
          onPress={() => resume(waiting)}
          style={styles.waiting}
        />
      )}
      <WeekStrip week={week} />
      <Row wrap style={styles.even}>
        {AREAS.map((area) => (
          <AreaTile
            key={area}
            area={area}
            answeredToday={week?.answeredToday(area)}
            onPress={() => start({ type: 'practice', area })}
          />
        ))}
      </Row>
      <PillButton
        label={common.practice}
        icon={Play}
        size="large"
        onPress={() => navigation.navigate('PracticeSetup')}
      />
      <Row wrap style={styles.even}>
        <LinkCard
          icon={Shuffle}
          title={common.sessionTypes.quick}
          detail={strings.quickDetail}
          onPress={() => start({ type: 'quick' })}
          style={link}
        />
        <LinkCard
          icon={Timer}
          title={common.sessionTypes.rehearsal}
          detail={strings.rehearsalDetail}
          onPress={() => navigation.navigate('RehearsalChooser')}
          style={link}
        />
        <LinkCard
          icon={RotateCcw}
          title={common.sessionTypes.retry}
          detail={mistakes ? strings.retryDetail : strings.nothingToRetry}
          count={mistakes}
          disabled={!mistakes}
          onPress={() => start({ type: 'retry' })}
          style={link}
        />
        <LinkCard
          icon={Sticker}
          title={strings.stickers}
          detail={strings.stickersDetail}
          onPress={() => navigation.navigate('Stickers')}
          style={link}
        />
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  waiting: { borderWidth: 2, borderColor: tones.accent.strong },
  even: { alignItems: 'stretch' },
  whole: { width: '100%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
