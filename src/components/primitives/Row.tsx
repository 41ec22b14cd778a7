import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/theme';

export function Row({ wrap, style, ...rest }: ViewProps & { wrap?: boolean }) {
  return <View {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

/** `grow` takes what a row has left. `share` does too, but wraps before it squeezes its text. */
export const { grow, share } = StyleSheet.create({
  grow: { flex: 1 },
  share: { flexGrow: 1, maxWidth: '100%' },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
});
