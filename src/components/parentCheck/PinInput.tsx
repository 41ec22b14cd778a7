import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useStrings } from '@/hooks/useStrings';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { upTo } from '@/services/collections';
import { PIN_LENGTH } from '@/services/parentCheck/pin';
import { radius, space, tones } from '@/theme';
import { Row } from '../primitives';
import { KeypadPrompt } from './KeypadPrompt';
import { Keypad } from './Keypad';

interface PinInputProps {
  prompt: string;
  error: string | null;
  disabled?: boolean;
  onSubmit: (digits: string) => void;
}

/** A keypad for a PIN. It shows only how many digits were entered, since a child may be watching. */
export function PinInput({ prompt, error, disabled = false, onSubmit }: PinInputProps) {
  const { digitsEntered } = useStrings(parentCheckStrings);
  const [digits, setDigits] = useState('');
  // `error` is not the trigger, because the lockout message changes every second.
  useAnnouncement(
    digits ? digitsEntered(digits.length, PIN_LENGTH) : (error ?? prompt),
    disabled ? null : digits
  );
  return (
    <>
      <KeypadPrompt prompt={prompt} error={error} />
      <Row
        accessible
        role="img"
        aria-label={digitsEntered(digits.length, PIN_LENGTH)}
        style={styles.dots}
      >
        {upTo(PIN_LENGTH).map((index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.entered]} />
        ))}
      </Row>
      <Keypad
        value={digits}
        minLength={PIN_LENGTH}
        maxLength={PIN_LENGTH}
        disabled={disabled}
        onChange={setDigits}
        onSubmit={() => {
          setDigits('');
          onSubmit(digits);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  dots: { alignSelf: 'center', gap: space.md, paddingVertical: space.snug },
  dot: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: tones.accent.strong,
  },
  entered: { backgroundColor: tones.accent.strong },
});
