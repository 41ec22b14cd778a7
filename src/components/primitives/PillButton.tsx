import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { palette, radius, space, TARGET, tones } from '@/theme';
import { Copy } from './Copy';

const LOOKS = {
  primary: { ground: tones.accent.strong, ink: palette.card },
  soft: { ground: tones.accent.tint, ink: tones.accent.strong },
  plain: { ground: palette.card, ink: palette.text },
  destructive: { ground: tones.wrong.tint, ink: tones.wrong.strong },
};

const LABELS = { regular: 'heading', large: 'title', stacked: 'label' } as const;

interface PillButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  /** `stacked` puts the icon over the label, for a row of buttons on a phone. */
  size?: keyof typeof LABELS;
  iconLast?: boolean;
  disabled?: boolean;
  /** Makes it a toggle. */
  checked?: boolean;
  /** For a screen reader, when the label alone does not say what the button acts on. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Built on Paper's ripple, because Paper's own Button cuts a long label instead of wrapping it. */
export function PillButton({
  icon: Icon,
  look = 'primary',
  size = 'regular',
  ...props
}: PillButtonProps) {
  const { ground, ink } = LOOKS[look];
  return (
    <TouchableRipple
      borderless
      role={props.checked === undefined ? 'button' : 'checkbox'}
      aria-checked={props.checked}
      aria-label={props.spokenLabel}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={[
        styles.pill,
        props.iconLast && styles.iconLast,
        styles[size],
        { backgroundColor: ground },
        props.disabled && styles.disabled,
        props.style,
      ]}
    >
      <>
        <Icon color={ink} size={size === 'large' ? 28 : 22} fill={props.checked ? ink : 'none'} />
        <Copy variant={LABELS[size]} color={ink} centered selectable={false}>
          {props.label}
        </Copy>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: TARGET,
    borderRadius: radius.xl + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  iconLast: { flexDirection: 'row-reverse' },
  regular: { gap: space.sm, paddingHorizontal: space.md },
  large: { gap: space.sm, paddingHorizontal: space.lg, minHeight: 64 },
  stacked: { flexDirection: 'column', borderRadius: radius.lg, minHeight: 56 },
  disabled: { opacity: 0.45 },
});
