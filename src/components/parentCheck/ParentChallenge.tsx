import { useEffect, useEffectEvent, useState } from 'react';
import { usePonderoo, usePonderooStore } from '@/hooks/usePonderoo';
import { MultiplicationStep } from './MultiplicationStep';
import { PinStep } from './PinStep';

/**
 * The Parent Check itself: a multiplication, then the PIN if there is one. It needs no navigator
 * and no database, so the error screen can show it too.
 */
export function ParentChallenge({ onPass }: { onPass: () => void }) {
  const { admitParent, loadPin } = usePonderooStore().getState();
  const pin = usePonderoo((state) => state.pin);
  const [step, setStep] = useState<'multiplication' | 'loadingPin' | 'pin'>('multiplication');

  function grantAccess() {
    admitParent();
    onPass();
  }
  const onPinLoaded = useEffectEvent((hasPin: boolean) =>
    hasPin ? setStep('pin') : grantAccess()
  );

  useEffect(() => {
    if (step !== 'loadingPin') return;
    let isMounted = true;
    void loadPin().then((loadedPin) => isMounted && onPinLoaded(loadedPin !== null));
    return () => {
      isMounted = false;
    };
  }, [step, loadPin]);

  return step === 'pin' && pin ? (
    <PinStep pin={pin} onPass={grantAccess} onReset={() => setStep('multiplication')} />
  ) : (
    <MultiplicationStep onSolve={() => setStep('loadingPin')} />
  );
}
