import { useEffect } from 'react';
import { shouldRunClock } from '@/store/slices/playSlice';
import { usePonderoo } from './usePonderoo';

/** Keeps the screen awake, and runs the clock for as long as the child can really work. */
export function useRehearsalClock() {
  const device = usePonderoo((state) => state.device);
  const runClock = usePonderoo((state) => state.runClock);
  const working = usePonderoo(shouldRunClock);
  useEffect(() => (working ? runClock() : undefined), [working, runClock]);
  useEffect(() => (working ? device.keepAwake() : undefined), [working, device]);
}
