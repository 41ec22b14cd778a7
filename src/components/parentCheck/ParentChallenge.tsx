import { useEffect, useEffectEvent, useState } from 'react';
import { usePonderooStore } from '@/hooks/usePonderoo';
import { PinStep } from './PinStep';
import { ProductStep } from './ProductStep';

/**
 * The Parent Check itself: a multiplication, then the PIN if there is one. It needs no navigator
 * and no database, so the error screen can show it too.
 */
export function ParentChallenge({ onPass }: { onPass: () => void }) {
  const { admitParent, lookUpPin } = usePonderooStore().getState();
  const [stage, setStage] = useState<'product' | 'solved' | 'pin'>('product');

  function pass() {
    admitParent();
    onPass();
  }
  const goOn = useEffectEvent((pinIsSet: boolean) => (pinIsSet ? setStage('pin') : pass()));

  useEffect(() => {
    if (stage !== 'solved') return;
    let showing = true;
    void lookUpPin().then((pin) => showing && goOn(pin !== null));
    return () => {
      showing = false;
    };
  }, [stage, lookUpPin]);

  return stage === 'pin' ? (
    <PinStep onPass={pass} onWaitOver={() => setStage('product')} />
  ) : (
    <ProductStep onSolve={() => setStage('solved')} />
  );
}
