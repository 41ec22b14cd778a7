import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Chip } from 'react-native-paper';
import { maxFontScales, radius, space, tones, typeScale, type ToneName } from '@/theme';

interface TagProps {
  label: string;
  tone?: ToneName;
  icon?: LucideIcon;
}

/** A short fact, such as a grade. It cannot be tapped. */
export function Tag({ label, tone = 'accent', icon: Icon }: TagProps) {
  const { strong, tint } = tones[tone];
  return (
    <Chip
      compact
      // Groups the chip's disabled inner Pressable, which VoiceOver would announce as dimmed.
      accessible
      accessibilityRole="text"
      maxFontSizeMultiplier={maxFontScales.label}
      icon={Icon && (() => <Icon color={strong} size={16} strokeWidth={3} />)}
      style={[styles.chip, { backgroundColor: tint }]}
      textStyle={[styles.text, { color: strong }]}
    >
      {label}
    </Chip>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: radius.lg, pointerEvents: 'none' },
  text: { ...typeScale.label, marginVertical: space.xs, letterSpacing: 0 },
});
