import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { palette, radius, space, TARGET } from '@/theme';

interface LinkRowProps {
  onPress: () => void;
  /** Replaces the row's text for screen readers. */
  spokenLabel?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A row inside a card that navigates to another screen. */
export function LinkRow({ onPress, spokenLabel, children, style, testID }: LinkRowProps) {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={spokenLabel}
      onPress={() => onPress()}
      style={[styles.row, style]}
      testID={testID}
    >
      <>
        {children}
        <ChevronRight color={palette.quiet} size={20} />
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    gap: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
  },
});
