import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { palette, TARGET } from '@/theme';

interface RoundButtonProps {
  /** Read by a screen reader; the icon alone is shown. */
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  ink?: string;
  ground?: string;
  disabled?: boolean;
}

export function RoundButton({
  icon: Icon,
  ink = palette.text,
  ground = palette.card,
  ...props
}: RoundButtonProps) {
  return (
    <IconButton
      accessibilityLabel={props.label}
      icon={({ color, size }) => <Icon color={color} size={size} />}
      iconColor={ink}
      containerColor={ground}
      disabled={props.disabled}
      onPress={() => props.onPress()}
      style={styles.round}
    />
  );
}

const styles = StyleSheet.create({
  round: { width: TARGET, height: TARGET, borderRadius: TARGET / 2, margin: 0 },
});
