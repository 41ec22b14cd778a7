import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindow } from '@/hooks/useWindow';
import { space } from '@/theme';
import { grow } from '../primitives';

/** Places `start` beside `end` on a tablet, and above it on a phone. */
export function TwoColumns({ start, end }: { start: ReactNode; end: ReactNode }) {
  const { tablet } = useWindow();
  const columnStyle = [styles.stack, tablet && grow];
  return (
    <View style={[styles.stack, tablet && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.snug },
  row: { flexDirection: 'row' },
});
