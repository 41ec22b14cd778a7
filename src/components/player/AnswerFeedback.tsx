import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReadsAloud } from '@/hooks/useLearner';
import type { Lesson } from '@/hooks/useLesson';
import { usePonderooStore } from '@/hooks/usePonderoo';

/**
 * Vibrates, announces and speaks the verdict once, on mount. It is separate from `PracticePage`
 * because React 19.2 never updates a `useEffectEvent` callback inside a `memo` component.
 */
export function AnswerFeedback({ correct, lesson }: { correct: boolean; lesson: Lesson }) {
  const store = usePonderooStore();
  const readsAloud = useReadsAloud();
  const giveFeedback = useEffectEvent(() => {
    const { device, settings } = store.getState();
    if (settings.haptics) device.vibrate(correct ? 'right' : 'wrong').catch(() => {});
    AccessibilityInfo.announceForAccessibility(lesson.verdict ?? '');
    if (readsAloud) lesson.readAloud();
  });
  useEffect(() => giveFeedback(), []);
  return null;
}
