import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStrings } from '@/hooks/useStrings';
import { parentCheckStrings } from '@/i18n/parentCheck';
import { inChunks } from '@/services/collections';
import { palette, radius, space, tones } from '@/theme';
import { Copy, Row } from '../primitives';

interface KeypadProps {
  typed: string;
  shortest: number;
  longest: number;
  disabled: boolean;
  onType: (typed: string) => void;
  onSubmit: () => void;
}

export function Keypad({ typed, shortest, longest, disabled, onType, onSubmit }: KeypadProps) {
  const { erase, submit } = useStrings(parentCheckStrings);
  const key = (label: string, face: ReactElement, onPress: () => void, off = disabled) => (
    <TouchableRipple
      key={label}
      borderless
      role="button"
      aria-label={label}
      disabled={off}
      onPress={() => onPress()}
      style={[styles.key, label === submit && styles.submit, off && styles.off]}
    >
      {face}
    </TouchableRipple>
  );
  const digit = (value: string) =>
    key(
      value,
      <Copy variant="title" selectable={false}>
        {value}
      </Copy>,
      () => onType((typed + value).slice(0, longest))
    );

  const keys = [
    ...[...'123456789'].map(digit),
    key(erase, <Delete color={palette.text} size={26} />, () => onType(typed.slice(0, -1))),
    digit('0'),
    key(
      submit,
      <Check color={palette.card} size={28} strokeWidth={3} />,
      onSubmit,
      disabled || typed.length < shortest
    ),
  ];
  return (
    <View style={styles.pad}>
      {inChunks(keys, 3).map((row, at) => (
        <Row key={at}>{row}</Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { width: '100%', maxWidth: 380, alignSelf: 'center', gap: space.sm },
  key: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  submit: { backgroundColor: tones.accent.strong },
  off: { opacity: 0.45 },
});
