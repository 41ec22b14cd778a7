import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from 'react-native-paper';
import { useWindow } from '@/hooks/useWindow';
import { palette, radius, space, tones } from '@/theme';
import { Copy } from './Copy';
import { Row } from './Row';

interface PanelProps {
  title?: string;
  icon?: LucideIcon;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A flat white card, with an icon heading if it has a title. */
export function Panel({ title, icon: Icon, children, style, testID }: PanelProps) {
  const { isNarrow } = useWindow();
  return (
    <Card mode="contained" style={[styles.card, style]} testID={testID}>
      <View style={styles.content}>
        {title && (
          <Row>
            {Icon && !isNarrow && <Icon color={tones.accent.strong} size={22} />}
            <Copy variant="heading" role="heading" aria-level={2}>
              {title}
            </Copy>
          </Row>
        )}
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: palette.card, borderRadius: radius.xl },
  content: { padding: space.md, gap: space.snug },
});
