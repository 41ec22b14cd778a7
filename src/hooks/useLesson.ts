import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { Language } from '@/i18n/language';
import { playerStrings } from '@/i18n/player';
import type { Question } from '@/services/bank/question';
import { lessonOf } from '@/services/wording/lesson';
import { useListen } from './useListen';
import { useReadsAloud } from './useLearner';
import { useVoice } from './useVoice';
import { useWalkThrough } from './useWalkThrough';

/** "How the rule works" for one question: its words, its current step, and its controls. */
export function useLesson(question: Question, chosenId: string | null, language: Language) {
  const { step, showStep, play } = useWalkThrough();
  const voice = useVoice(language);
  const listen = useListen(language);
  const readsAloud = useReadsAloud();
  const words = useMemo(
    () => lessonOf(question, chosenId, language),
    [question, chosenId, language]
  );
  const { right, wrong } = playerStrings[language];
  const verdict = chosenId && (words.slip ? `${wrong} ${words.slip}` : right);

  return {
    ...words,
    area: question.area,
    verdict,
    step,
    /** At rest the figure shows the last step, which has the answer in its place. */
    show: question.steps[step ?? question.steps.length - 1]!.show,
    showStep,

    nextStep() {
      const next = words.steps[step === null ? 0 : (step + 1) % words.steps.length]!;
      showStep(next.step);
      if (readsAloud) {
        void voice.say(next.text);
      } else {
        voice.stop();
        AccessibilityInfo.announceForAccessibility(next.text);
      }
    },

    /** With no voice, the steps still play, in silence. */
    readAloud: () => void play([{ step: null, text: verdict ?? '' }, ...words.steps], voice.say),

    listen() {
      const opening = words.slip ? [{ step: null, text: words.slip }] : [];
      void play([...opening, ...words.steps], async (text) =>
        (await listen(text)) === 'spoken' ? 'spoken' : 'interrupted'
      );
    },
  };
}

export type Lesson = ReturnType<typeof useLesson>;
