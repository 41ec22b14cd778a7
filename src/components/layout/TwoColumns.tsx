import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWindow } from '@/hooks/useWindow';
import { space } from '@/theme';
import { grow } from '../primitives';

/** Places `start` beside `end` if two columns of text fit, otherwise above it. */
export function TwoColumns({ start, end }: { start: ReactNode; end: ReactNode }) {
  const { fitsTwoColumns } = useWindow();
  const columnStyle = [styles.stack, fitsTwoColumns && grow];
  return (
    <View style={[styles.stack, fitsTwoColumns && styles.row]}>
      <View style={columnStyle}>{start}</View>
      <View style={columnStyle}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.snug },
  row: { flexDirection: 'row' },
});
