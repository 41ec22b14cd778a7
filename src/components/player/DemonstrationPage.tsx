import { useEffect, useEffectEvent, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useReadsAloud } from '@/hooks/useLearner';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useLanguage, useStrings } from '@/hooks/useStrings';
import { useVoice } from '@/hooks/useVoice';
import { useWalkThrough } from '@/hooks/useWalkThrough';
import { useWindow } from '@/hooks/useWindow';
import { setupStrings } from '@/i18n/setup';
import { promptOf, type Question } from '@/services/bank/question';
import { lessonOf } from '@/services/wording/lesson';
import { QuestionBoard } from '../figures';
import { Art, Copy, grow, mascotFiles, Row } from '../primitives';
import { BAR, usePageMetrics } from './metrics';
import { PageFrame } from './PageFrame';

/** Plays by itself: the question, each step of its rule, then a hand that taps the answer. */
export function DemonstrationPage({ question, onEnd }: { question: Question; onEnd: () => void }) {
  const language = useLanguage();
  const { tapIt } = useStrings(setupStrings);
  const { step, play } = useWalkThrough();
  const { tablet, isNarrow } = useWindow();
  const { say } = useVoice();
  const readsAloud = useReadsAloud();
  const inForeground = usePonderoo((state) => state.inForeground);
  // The hand hangs below the options, so it is given a bar's worth of room.
  const metrics = usePageMetrics(question, BAR.top + BAR.strip + BAR.bottom, false);

  const scenes = [
    { text: promptOf(question, language), show: null },
    ...lessonOf(question, null, language).steps.map(({ text }, at) => ({
      text,
      show: question.steps[at]!.show,
    })),
    { text: tapIt, show: question.steps[question.steps.length - 1]!.show },
  ];
  const scene = scenes[step ?? 0]!;
  const tapping = scene === scenes[scenes.length - 1];
  useAnnouncement(readsAloud ? null : scene.text);

  const start = useEffectEvent(async () => {
    const beats = scenes.map(({ text }, at) => ({ text, step: at }));
    if (await play(beats, async (text) => (readsAloud ? say(text) : 'spoken'))) onEnd();
  });
  // The background interrupts playback, so it restarts on each return to the foreground.
  useEffect(() => {
    if (inForeground) void start();
  }, [inForeground]);

  // In a short window or with large text, the options start below the fold.
  const scrollView = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  useEffect(() => {
    if (tapping) scrollView.current?.scrollToEnd({ animated });
  }, [tapping, animated]);

  return (
    <PageFrame
      ref={scrollView}
      questionId={question.id}
      metrics={metrics}
      prompt={
        <Row>
          {!isNarrow && <Art source={mascotFiles.pondering} size={68} />}
          <Copy variant={tablet ? 'title' : 'strong'} testID="step" style={grow}>
            {scene.text}
          </Copy>
        </Row>
      }
      board={
        <QuestionBoard
          question={question}
          room={metrics.room}
          language={language}
          chosenId={tapping ? question.correctOptionId : null}
          revealed={tapping}
          pointing={tapping}
          show={scene.show}
        />
      }
    />
  );
}
