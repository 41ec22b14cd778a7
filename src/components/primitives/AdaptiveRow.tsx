import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useWindow } from '@/hooks/useWindow';
import { space } from '@/theme';
import { Row } from './Row';

interface AdaptiveRowProps extends ViewProps {
  leading: ReactNode;
  trailing?: ReactNode;
}

/** Places `children` between `leading` and `trailing`, or below them when large text needs the width. */
export function AdaptiveRow({ leading, trailing, children, style, ...rest }: AdaptiveRowProps) {
  const { isNarrow } = useWindow();
  return isNarrow ? (
    <View {...rest} style={[style, styles.stack]}>
      <Row style={styles.accessories}>
        {leading}
        {trailing}
      </Row>
      <Row>{children}</Row>
    </View>
  ) : (
    <Row {...rest} style={style}>
      {leading}
      {children}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.xs },
  accessories: { justifyContent: 'space-between' },
});
