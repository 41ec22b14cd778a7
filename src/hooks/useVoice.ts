import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import type { Language } from '@/i18n/language';
import type { SpeechOutcome } from '@/services/narration';
import { useReadsAloud } from './useLearner';
import { usePonderooStore } from './usePonderoo';
import { useLanguage } from './useStrings';

/** Speaks at the saved rate, in the screen's language unless given another. */
export function useVoice(language?: Language) {
  const store = usePonderooStore();
  const screenLanguage = useLanguage();
  return useMemo(
    () => ({
      stop: store.getState().narrator.stop,
      async say(text: string): Promise<SpeechOutcome> {
        const { narrator, settings, inForeground } = store.getState();
        if (!inForeground) return 'interrupted';
        return narrator.say(text, language ?? screenLanguage, settings.speechRate);
      },
    }),
    [store, language, screenLanguage]
  );
}

/** For a learner who is read to: says `text` once as it comes into view. Null says nothing. */
export function useReadAloud(text: string | null, language?: Language) {
  const { say } = useVoice(language);
  const readsAloud = useReadsAloud();
  useFocusEffect(
    useCallback(() => {
      if (text && readsAloud) void say(text);
    }, [text, readsAloud, say])
  );
}
