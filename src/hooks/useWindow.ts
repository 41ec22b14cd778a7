import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE } from '@/theme';

const TABLET_SIDE = 600;
const SHORT_HEIGHT = 480;

// These breakpoints are in dp at a font scale of 1, and grow with the text.
const NARROW_WIDTH = 270;
const TWO_COLUMN_WIDTH = 560;
const WIDE_TABLET_WIDTH = 700;

/** The window, less the system's bars and cut-outs. */
export function useWindow() {
  const { width, height, fontScale: systemFontScale } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  const tablet = Math.min(width, height) >= TABLET_SIDE;
  return {
    width: width - left - right,
    height: height - top - bottom,
    fontScale,
    tablet,
    /** A phone in landscape. */
    isShort: height < SHORT_HEIGHT && width > height,
    /** A phone with large text. */
    isNarrow: width < NARROW_WIDTH * fontScale,
    fitsTwoColumns: tablet && width >= TWO_COLUMN_WIDTH * fontScale,
    isWideTablet: tablet && width >= WIDE_TABLET_WIDTH * fontScale,
  };
}
