import { useEffect } from 'react';
import { usePonderoo } from './usePonderoo';

/** Keeps the screen awake, and runs the clock for as long as the child can really work. */
export function useRehearsalClock() {
  const device = usePonderoo((state) => state.device);
  const runClock = usePonderoo((state) => state.runClock);
  const working = usePonderoo(
    ({ session, inForeground, failedWrite }) =>
      session?.type === 'rehearsal' &&
      session.status === 'inProgress' &&
      inForeground &&
      !failedWrite
  );
  useEffect(() => (working ? runClock() : undefined), [working, runClock]);
  useEffect(() => (working ? device.keepAwake() : undefined), [working, device]);
}
