import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '@/hooks/useStrings';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { upTo } from '@/services/collections';
import { PIN_DIGITS } from '@/services/parentCheck/pin';
import { radius, space, tones } from '@/theme';
import { Row } from '../primitives';
import { GateMessage } from './GateMessage';
import { Keypad } from './Keypad';

interface SecretDigitsProps {
  ask: string;
  refusal: string | null;
  disabled?: boolean;
  onEnter: (digits: string) => void;
}

/** A keypad for a PIN. It shows only how many digits are in, since a child may be watching. */
export function SecretDigits({ ask, refusal, disabled = false, onEnter }: SecretDigitsProps) {
  const { digitsEntered } = useStrings(parentCheckStrings);
  const [typed, setTyped] = useState('');
  return (
    <>
      <GateMessage ask={ask} refusal={refusal} />
      <Row
        accessible
        role="img"
        aria-label={digitsEntered(typed.length, PIN_DIGITS)}
        style={styles.beads}
      >
        {upTo(PIN_DIGITS).map((at) => (
          <View key={at} style={[styles.bead, at < typed.length && styles.entered]} />
        ))}
      </Row>
      <Keypad
        typed={typed}
        shortest={PIN_DIGITS}
        longest={PIN_DIGITS}
        disabled={disabled}
        onType={setTyped}
        onSubmit={() => {
          setTyped('');
          onEnter(typed);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  beads: { alignSelf: 'center', gap: space.md, paddingVertical: space.snug },
  bead: {
    width: 24,
    height: 24,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: tones.accent.strong,
  },
  entered: { backgroundColor: tones.accent.strong },
});
