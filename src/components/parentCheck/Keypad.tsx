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
  value: string;
  minLength: number;
  maxLength: number;
  disabled: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function Keypad({ value, minLength, maxLength, disabled, onChange, onSubmit }: KeypadProps) {
  const { erase, submit } = useStrings(parentCheckStrings);
  const renderKey = (
    label: string,
    content: ReactElement,
    onPress: () => void,
    isDisabled = disabled
  ) => (
    <TouchableRipple
      key={label}
      borderless
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.key, label === submit && styles.submit, isDisabled && styles.disabled]}
    >
      {content}
    </TouchableRipple>
  );
  const renderDigit = (digit: string) =>
    renderKey(
      digit,
      <Copy variant="title" selectable={false}>
        {digit}
      </Copy>,
      () => onChange((value + digit).slice(0, maxLength))
    );

  const keys = [
    ...[...'123456789'].map(renderDigit),
    renderKey(erase, <Delete color={palette.text} size={26} />, () => onChange(value.slice(0, -1))),
    renderDigit('0'),
    renderKey(
      submit,
      <Check color={palette.card} size={28} strokeWidth={3} />,
      onSubmit,
      disabled || value.length < minLength
    ),
  ];
  return (
    <View style={styles.keypad}>
      {inChunks(keys, 3).map((row, index) => (
        <Row key={index}>{row}</Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', maxWidth: 380, alignSelf: 'center', gap: space.sm },
  key: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  submit: { backgroundColor: tones.accent.strong },
  disabled: { opacity: 0.45 },
});
