import { palette, tones } from '@/theme';
import { Copy } from '../primitives';

/** The line over a keypad: what to enter, or why the last entry was refused. */
export function GateMessage({ ask, refusal }: { ask: string; refusal: string | null }) {
  return (
    <Copy aria-live="polite" color={refusal ? tones.wrong.strong : palette.quiet} centered>
      {refusal ?? ask}
    </Copy>
  );
}
