import { useState } from 'react';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { useLockSeconds } from './useClock';
import { usePonderoo } from './usePonderoo';
import { useStrings } from './useStrings';

/** Lockout state for one step of the Parent Check. Both steps share one failure count. */
export function useLockout(failureMessage: string) {
  const strings = useStrings(parentCheckStrings);
  const failParentCheck = usePonderoo((state) => state.failParentCheck);
  const failureCount = usePonderoo((state) => state.failures);
  const lockSeconds = useLockSeconds();
  const [hasFailed, setHasFailed] = useState(false);
  const isLocked = lockSeconds > 0;
  const attemptError = hasFailed && failureCount > 0 ? failureMessage : null;
  return {
    isLocked,
    error: isLocked ? strings.locked(lockSeconds) : attemptError,
    recordFailure() {
      failParentCheck();
      setHasFailed(true);
    },
  };
}
