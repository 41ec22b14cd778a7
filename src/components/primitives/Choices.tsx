import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { palette, radius, space, TARGET, tones } from '@/theme';
import { Copy } from './Copy';
import { Row } from './Row';

interface ChoicesProps<Value> {
  /** Names the whole group for a screen reader. */
  label: string;
  choices: { value: Value; label: string; spokenLabel?: string; picture?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Pills of which one is chosen. */
export function Choices<Value>({ label, choices, value, onChange, style }: ChoicesProps<Value>) {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={style}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <TouchableRipple
            key={String(choice.value)}
            borderless
            role="radio"
            aria-checked={chosen}
            aria-label={choice.spokenLabel}
            onPress={() => onChange(choice.value)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            <>
              {choice.picture}
              <Copy variant="strong" color={chosen ? tones.accent.strong : palette.text}>
                {choice.label}
              </Copy>
              {chosen && <Check color={tones.accent.strong} size={18} strokeWidth={3} />}
            </>
          </TouchableRipple>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TARGET,
    minWidth: 76,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md - 2,
    borderRadius: radius.xl,
    borderWidth: 2,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: tones.accent.strong, backgroundColor: tones.accent.tint },
});
