import { useCallback, useEffect, useRef, useState } from 'react';
import type { SpeechOutcome } from '@/services/narration';
import { pause } from '@/services/waiting';
import { usePonderoo } from './usePonderoo';

/** A step stays at least this long, so that its motion ends and it can be followed in silence. */
const SHORTEST_STEP_MS = 2000;

export interface Beat {
  /** The step to show while `text` is said, or null for none. */
  step: number | null;
  text: string;
}

/** Which step of a walk-through is showing, whether chosen by hand or played along with a voice. */
export function useWalkThrough() {
  const narrator = usePonderoo((state) => state.narrator);
  const [step, setStep] = useState<number | null>(null);
  const latestRun = useRef<object | null>(null);

  const showStep = useCallback((chosen: number | null) => {
    latestRun.current = null;
    setStep(chosen);
  }, []);

  /** Resolves true if it played to the end. `speak` decides, by its outcome, whether to go on. */
  const play = useCallback(
    async (beats: Beat[], speak: (text: string) => Promise<SpeechOutcome>) => {
      const run = (latestRun.current = {});
      for (const beat of beats) {
        setStep(beat.step);
        const speech = speak(beat.text);
        const generation = narrator.getGeneration();
        const [outcome] = await Promise.all([
          speech,
          beat.step !== null && pause(SHORTEST_STEP_MS),
        ]);
        // `outcome` misses an interruption that comes after the speech ends but within the pause.
        const interrupted = outcome === 'interrupted' || narrator.getGeneration() !== generation;
        if (interrupted || latestRun.current !== run) return false;
      }
      return true;
    },
    [narrator]
  );

  useEffect(
    () => () => {
      latestRun.current = null;
    },
    []
  );

  return { step, showStep, play };
}
