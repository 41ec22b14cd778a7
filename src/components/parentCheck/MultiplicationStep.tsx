import { useState } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLockout } from '@/hooks/useLockout';
import { useStrings } from '@/hooks/useStrings';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { nextFactors, productOf } from '@/services/parentCheck';
import { Copy } from '../primitives';
import { KeypadPrompt } from './KeypadPrompt';
import { Keypad } from './Keypad';

export function MultiplicationStep({ onSolve }: { onSolve: () => void }) {
  const strings = useStrings(parentCheckStrings);
  const { isLocked, error, recordFailure } = useLockout(strings.wrong);
  const [factors, setFactors] = useState(() => nextFactors());
  const [digits, setDigits] = useState('');
  const problem = factors.join(' × ');
  useAnnouncement(
    isLocked ? error : `${error ?? strings.instruction} ${problem}`,
    isLocked ? null : problem
  );

  function submitAnswer() {
    if (Number(digits) === productOf(factors)) return onSolve();
    recordFailure();
    setFactors(nextFactors(factors));
    setDigits('');
  }

  return (
    <>
      <KeypadPrompt prompt={strings.instruction} error={error} />
      <Copy variant="display" testID="problem" centered>
        {problem} = {digits || '?'}
      </Copy>
      <Keypad
        value={digits}
        minLength={1}
        maxLength={3}
        disabled={isLocked}
        onChange={setDigits}
        onSubmit={submitAnswer}
      />
    </>
  );
}
