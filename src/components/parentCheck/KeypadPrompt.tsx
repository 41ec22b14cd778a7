import { palette, tones } from '@/theme';
import { Copy } from '../primitives';

/** The line above a keypad: `error` if there is one, otherwise `prompt`. */
export function KeypadPrompt({ prompt, error }: { prompt: string; error: string | null }) {
  return (
    <Copy color={error ? tones.wrong.strong : palette.quiet} centered>
      {error ?? prompt}
    </Copy>
  );
}
