import { useState } from 'react';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { useLockSeconds } from './useClock';
import { usePonderoo } from './usePonderoo';
import { useStrings } from './useStrings';

/** The lockout as one step of the Parent Check shows it. Both steps count toward the same lock. */
export function useGateTries(wrongMessage: string) {
  const strings = useStrings(parentCheckStrings);
  const failParentCheck = usePonderoo((state) => state.failParentCheck);
  const failures = usePonderoo((state) => state.failures);
  const lockSeconds = useLockSeconds();
  const [missed, setMissed] = useState(false);
  const locked = lockSeconds > 0;
  return {
    locked,
    refusal: locked ? strings.locked(lockSeconds) : missed && failures > 0 ? wrongMessage : null,
    fail() {
      failParentCheck();
      setMissed(true);
    },
  };
}
