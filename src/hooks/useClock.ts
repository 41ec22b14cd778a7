import { startOfDay } from 'date-fns/startOfDay';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import type { Clock } from '@/device/clock';
import { usePonderoo } from './usePonderoo';

/** Looks at the clock again and again, and redraws only when the reading changes. */
export function useClockReading<Reading>(everyMs: number, read: (clock: Clock) => Reading) {
  const clock = usePonderoo(({ device }) => device.clock);
  const watch = useCallback(
    (look: () => void) => {
      const timer = setInterval(look, everyMs);
      return () => clearInterval(timer);
    },
    [everyMs]
  );
  return useSyncExternalStore(watch, () => read(clock));
}

/** The start of the local calendar day. It follows midnight, travel and a changed date alike. */
export function useToday(): Date {
  const midnight = useClockReading(1000, (clock) => startOfDay(clock.now()).getTime());
  return useMemo(() => new Date(midnight), [midnight]);
}

/** Whole seconds until the Parent Check takes answers again. */
export function useLockSeconds(): number {
  const lockedUntil = usePonderoo((state) => state.lockedUntil);
  return useClockReading(250, (clock) =>
    Math.max(0, Math.ceil((lockedUntil - clock.elapsed()) / 1000))
  );
}
