import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { parentCheckStrings } from '@/i18n/parentCheck';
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
  const { tablet, isShort } = useWindow();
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
      style={[
        styles.key,
        tablet && styles.tabletKey,
        label === submit && styles.submit,
        isDisabled && styles.disabled,
      ]}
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

  const renderDigits = (digits: string) => [...digits].map(renderDigit);
  const eraseKey = renderKey(erase, <Delete color={palette.text} size={26} />, () =>
    onChange(value.slice(0, -1))
  );
  const submitKey = renderKey(
    submit,
    <Check color={palette.card} size={28} strokeWidth={3} />,
    onSubmit,
    disabled || value.length < minLength
  );

  const rows = isShort
    ? [
        [...renderDigits('12345'), eraseKey],
        [...renderDigits('67890'), submitKey],
      ]
    : [...['123', '456', '789'].map(renderDigits), [eraseKey, renderDigit('0'), submitKey]];
  return (
    <View style={[styles.keypad, !isShort && styles.portrait]}>
      {rows.map((row, index) => (
        <Row key={index}>{row}</Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: { width: '100%', alignSelf: 'center', gap: space.sm },
  portrait: { maxWidth: 380 },
  key: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  tabletKey: { minHeight: 80 },
  submit: { backgroundColor: tones.accent.strong },
  disabled: { opacity: 0.45 },
});
