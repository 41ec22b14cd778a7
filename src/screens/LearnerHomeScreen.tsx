import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Shuffle from 'lucide-react-native/icons/shuffle';
import StepForward from 'lucide-react-native/icons/step-forward';
import Sticker from 'lucide-react-native/icons/sticker';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AreaTile, HomeHeader, SuggestionCard, WeekStrip } from '@/components/home';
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
import { chooseActivity, parseTestDate } from '@/services/plan/dailyActivity';
import { isAnswered } from '@/services/session/reading';
import { countOpenMistakes } from '@/services/storage/mistakes';
import { readPlanHistory } from '@/services/storage/planHistory';
import { readOpenSession } from '@/services/storage/sessions';
import { space, TARGET, tones } from '@/theme';

/** Below this window height, cards shrink so that the tiles and four buttons fit unscrolled. */
const COMPACT_HEIGHT = 720;

export function LearnerHomeScreen({ navigation }: ScreenProps<'Home'>) {
  const strings = useStrings(homeStrings);
  const common = useStrings(commonStrings);
  const learner = useLearner();
  const today = useToday();
  const { start, resume } = useSessionStart(learner);
  const { tablet, height, fitsTwoColumns } = useWindow();
  const isCompact = !tablet && height < COMPACT_HEIGHT;
  const linkStyle = [
    fitsTwoColumns ? styles.halfWidth : styles.fullWidth,
    tablet && { minHeight: height * 0.11 },
    isCompact && styles.compactCard,
  ];
  const bannerStyle = [styles.banner, isCompact && styles.compactCard];
  const testDate = learner.testDate ? parseTestDate(learner.testDate) : null;
  const hasPlan = testDate !== null && testDate >= today;

  const readHome = useCallback(
    (sql: Sql) =>
      Promise.all([
        readWeek(sql, learner.id, today),
        countOpenMistakes(sql, learner.id),
        readOpenSession(sql, learner.id),
        hasPlan ? readPlanHistory(sql, learner, today) : null,
      ]),
    [learner, today, hasPlan]
  );
  const [week, mistakes, openSession, planHistory] = useStored(readHome) ?? [];
  const activity = testDate && planHistory && chooseActivity(today, testDate, planHistory);

  return (
    <Page wide header={<HomeHeader />}>
      {openSession && (
        <LinkCard
          icon={StepForward}
          title={strings.continueSession}
          detail={`${common.sessionTypes[openSession.type]} · ${common.outOf(openSession.items.filter(isAnswered).length, openSession.items.length)}`}
          onPress={() => resume(openSession)}
          style={bannerStyle}
        />
      )}
      {activity && !openSession && (
        <SuggestionCard activity={activity} onStart={start} style={bannerStyle} />
      )}
      {hasPlan && !planHistory && <View style={[bannerStyle, styles.placeholder]} />}
      <WeekStrip week={week} />
      <Row wrap style={styles.stretch}>
        {AREAS.map((area) => (
          <AreaTile
            key={area}
            area={area}
            isCompact={isCompact}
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
      <Row wrap style={styles.stretch}>
        <LinkCard
          icon={Shuffle}
          title={common.sessionTypes.quick}
          detail={strings.quickDetail}
          onPress={() => start({ type: 'quick' })}
          style={linkStyle}
        />
        <LinkCard
          icon={Timer}
          title={common.sessionTypes.rehearsal}
          detail={strings.rehearsalDetail}
          onPress={() => navigation.navigate('RehearsalChooser')}
          style={linkStyle}
        />
        <LinkCard
          icon={RotateCcw}
          title={common.sessionTypes.retry}
          detail={mistakes ? strings.retryDetail : strings.nothingToRetry}
          count={mistakes}
          disabled={!mistakes}
          onPress={() => start({ type: 'retry' })}
          style={linkStyle}
        />
        <LinkCard
          icon={Sticker}
          title={strings.stickers}
          detail={strings.stickersDetail}
          onPress={() => navigation.navigate('Stickers')}
          style={linkStyle}
        />
      </Row>
    </Page>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: 76, borderWidth: 2, borderColor: tones.accent.strong },
  /** Reserves the suggestion's height while it loads, to prevent a layout shift. */
  placeholder: { opacity: 0 },
  compactCard: { minHeight: TARGET + space.snug, paddingVertical: space.xs },
  stretch: { alignItems: 'stretch' },
  fullWidth: { width: '100%' },
  halfWidth: { flexGrow: 1, flexBasis: '40%' },
});
