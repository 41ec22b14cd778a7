import { useState } from 'react';
import { useLockSeconds } from '@/hooks/useClock';
import { usePonderoo } from '@/hooks/usePonderoo';
import { useStrings } from '@/hooks/useStrings';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { nextFactors, productOf } from '@/services/parentCheck';
import { palette, tones } from '@/theme';
import { Copy } from '../primitives';
import { Keypad } from './Keypad';

/** The Parent Check itself. It needs no navigator, so the error screen can show it too. */
export function ParentChallenge({ onPass }: { onPass: () => void }) {
  const strings = useStrings(parentCheckStrings);
  const admitParent = usePonderoo((state) => state.admitParent);
  const failParentCheck = usePonderoo((state) => state.failParentCheck);
  const failures = usePonderoo((state) => state.failures);
  const lockSeconds = useLockSeconds();
  const [factors, setFactors] = useState(() => nextFactors());
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);

  function submit() {
    if (Number(typed) === productOf(factors)) {
      admitParent();
      onPass();
    } else {
      failParentCheck();
      setFactors(nextFactors(factors));
    }
    setTyped('');
    setTried(true);
  }

  const refusal =
    lockSeconds > 0 ? strings.locked(lockSeconds) : tried && failures > 0 && strings.wrong;
  return (
    <>
      <Copy aria-live="polite" color={refusal ? tones.wrong.strong : palette.quiet} centered>
        {refusal || strings.instruction}
      </Copy>
      <Copy variant="display" testID="problem" maxFontSizeMultiplier={1.2} centered>
        {factors.join(' × ')} = {typed || '?'}
      </Copy>
      <Keypad
        typed={typed}
        longest={3}
        disabled={lockSeconds > 0}
        onType={setTyped}
        onSubmit={submit}
      />
    </>
  );
}
