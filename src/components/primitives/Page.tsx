import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '@/hooks/useStrings';
import { useWindow } from '@/hooks/useWindow';
import { commonStrings } from '@/i18n/common';
import { columnWidth, palette, space } from '@/theme';
import { Copy } from './Copy';
import { RoundButton } from './RoundButton';
import { grow, Row } from './Row';

/** The tinted page, clear of the system's bars. */
export function Backdrop({ children }: { children: ReactNode }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const clear = { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left };
  return <View style={[styles.backdrop, clear]}>{children}</View>;
}

function BackAndTitle({ title }: { title: string }) {
  const navigation = useNavigation();
  const { back } = useStrings(commonStrings);
  return (
    <>
      <RoundButton label={back} icon={ArrowLeft} onPress={navigation.goBack} />
      <Copy variant="title" role="heading" maxFontSizeMultiplier={1.3} style={grow}>
        {title}
      </Copy>
    </>
  );
}

/** The padding and width of a page's content, for a list that does its own scrolling. */
export function usePageColumn(wide = false) {
  const { tablet } = useWindow();
  return [styles.column, { maxWidth: columnWidth[wide && tablet ? 'wide' : 'narrow'] }];
}

interface PageProps {
  /** Shown beside a Back button. */
  title?: string;
  /** The rest of the top row. */
  header?: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  /** The child is a list that scrolls by itself. */
  list?: boolean;
  centered?: boolean;
  children: ReactNode;
}

export function Page({ title, header, footer, wide, list, centered, children }: PageProps) {
  const column = usePageColumn(wide);
  return (
    <Backdrop>
      {(title || header) && (
        <Row style={[column, styles.header]}>
          {title && <BackAndTitle title={title} />}
          {header}
        </Row>
      )}
      {list ? (
        children
      ) : (
        <ScrollView
          tabIndex={0}
          automaticallyAdjustKeyboardInsets
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, centered && styles.centered]}
        >
          {children}
        </ScrollView>
      )}
      {footer && (
        <Row wrap style={[column, styles.footer]}>
          {footer}
        </Row>
      )}
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: palette.page },
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: space.snug,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  header: { paddingTop: space.snug, paddingBottom: space.sm },
  footer: { paddingTop: space.sm, paddingBottom: space.snug },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
