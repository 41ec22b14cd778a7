import { useState } from 'react';
import { useGateTries } from '@/hooks/useGateTries';
import { useStrings } from '@/hooks/useStrings';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { nextFactors, productOf } from '@/services/parentCheck';
import { Copy } from '../primitives';
import { GateMessage } from './GateMessage';
import { Keypad } from './Keypad';

export function ProductStep({ onSolve }: { onSolve: () => void }) {
  const strings = useStrings(parentCheckStrings);
  const { locked, refusal, fail } = useGateTries(strings.wrong);
  const [factors, setFactors] = useState(() => nextFactors());
  const [typed, setTyped] = useState('');

  function submit() {
    if (Number(typed) === productOf(factors)) return onSolve();
    fail();
    setFactors(nextFactors(factors));
    setTyped('');
  }

  return (
    <>
      <GateMessage ask={strings.instruction} refusal={refusal} />
      <Copy variant="display" testID="problem" maxFontSizeMultiplier={1.2} centered>
        {factors.join(' × ')} = {typed || '?'}
      </Copy>
      <Keypad
        typed={typed}
        shortest={1}
        longest={3}
        disabled={locked}
        onType={setTyped}
        onSubmit={submit}
      />
    </>
  );
}
