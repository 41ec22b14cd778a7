import { StyleSheet, Text, type TextProps } from 'react-native';
import { maxFontScales, palette, typeScale } from '@/theme';

interface CopyProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: string;
  centered?: boolean;
}

export function Copy({
  variant = 'body',
  color = palette.text,
  centered,
  style,
  ...rest
}: CopyProps) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      {...rest}
      style={[variants[variant], styles.wraps, centered && styles.centered, { color }, style]}
    />
  );
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  wraps: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
