import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Announces `message` to the screen reader each time `trigger` changes after mount. It replaces
 * `aria-live`, which iOS does not support.
 */
export function useAnnouncement(message: string | null, trigger: unknown = message) {
  const previousTrigger = useRef(trigger);
  useEffect(() => {
    if (previousTrigger.current === trigger) return;
    previousTrigger.current = trigger;
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, trigger]);
}
