import { stickerFiles } from '@assets/art/stickers';
import House from 'lucide-react-native/icons/house';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Puzzle from 'lucide-react-native/icons/puzzle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Arrive } from '@/components/motion';
import {
  Art,
  Copy,
  Disc,
  LinkCard,
  mascotFiles,
  Page,
  Panel,
  PillButton,
  Row,
  share,
} from '@/components/primitives';
import { Celebration, SkillScore } from '@/components/results';
import { useCompletedCount } from '@/hooks/useCompletedCount';
import { useLearner } from '@/hooks/useLearner';
import { usePonderooStore } from '@/hooks/usePonderoo';
import { useSessionStart } from '@/hooks/useSessionStart';
import { useStrings } from '@/hooks/useStrings';
import { useReadAloud } from '@/hooks/useVoice';
import { commonStrings } from '@/i18n/common';
import { homeStrings } from '@/i18n/home';
import { resultsStrings } from '@/i18n/results';
import type { ScreenProps } from '@/navigation/routes';
import { latestSticker } from '@/services/activity/stickers';
import { scoreOf, scoresBySkill } from '@/services/session/reading';
import { palette, space, tones } from '@/theme';

export function SessionResultsScreen({ navigation }: ScreenProps<'Results'>) {
  const strings = useStrings(resultsStrings);
  const { unofficial } = useStrings(commonStrings);
  const { stickers } = useStrings(homeStrings);
  const learner = useLearner();
  const { start } = useSessionStart(learner);
  const completed = useCompletedCount();
  // Kept, because practising a skill from here puts a new session in the store.
  const [session] = useState(usePonderooStore().getState().savedSession!);
  const { correct, total } = scoreOf(session.items);
  useReadAloud(strings.spoken(correct, total));

  return (
    <Page
      centered
      footer={
        <>
          <PillButton
            label={strings.review}
            icon={ListChecks}
            look="soft"
            onPress={() => navigation.navigate('Review', { sessionId: session.id })}
            style={share}
          />
          <PillButton
            label={strings.done}
            icon={House}
            onPress={() => navigation.popTo('Home')}
            style={share}
          />
        </>
      }
    >
      <Row wrap style={styles.cheer}>
        <Celebration />
        <Arrive from={{ y: 40, scale: 0.7 }}>
          <Art source={mascotFiles.cheering} size={124} />
        </Arrive>
        <View style={styles.score}>
          <Copy variant="heading" centered>
            {strings.praise}
          </Copy>
          <Copy
            variant="display"
            color={tones.accent.strong}
            role="heading"
            aria-label={strings.score(correct, total)}
            testID="score"
          >
            {correct} / {total}
          </Copy>
        </View>
      </Row>
      <Copy variant="small" color={palette.quiet} centered>
        {unofficial}
      </Copy>
      <LinkCard
        picture={
          <Disc size={72} color={tones.accent.tint}>
            {!!completed && (
              <Arrive from={{ scale: 2.2 }}>
                <Art source={stickerFiles[latestSticker(learner.id, completed)]} size={52} />
              </Arrive>
            )}
          </Disc>
        }
        title={strings.newSticker}
        detail={stickers}
        onPress={() => navigation.navigate('Stickers')}
      />
      <Panel title={strings.bySkill} icon={Puzzle}>
        {scoresBySkill(session.items).map((score) => (
          <SkillScore
            key={`${score.area} ${score.skill}`}
            score={score}
            onPractice={() => start({ type: 'practice', area: score.area, skill: score.skill })}
          />
        ))}
      </Panel>
    </Page>
  );
}

const styles = StyleSheet.create({
  cheer: { justifyContent: 'center', paddingTop: space.md },
  score: { alignItems: 'center', maxWidth: '100%' },
});
