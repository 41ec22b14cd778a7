import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '@/theme';
import { Copy } from './Copy';

/** A title over a quieter line, filling the rest of a row. */
export function TitledText({ title, detail }: { title: string; detail?: ReactNode }) {
  return (
    <View style={styles.text}>
      <Copy variant="heading">{title}</Copy>
      {typeof detail === 'string' ? (
        <Copy variant="small" color={palette.quiet}>
          {detail}
        </Copy>
      ) : (
        detail
      )}
    </View>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2, alignItems: 'flex-start' } });
