import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TABLET_SIDE = 600;

/** The window, less the system's bars and cut-outs. */
export function useWindow() {
  const { width, height, fontScale } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    width: width - left - right,
    height: height - top - bottom,
    fontScale,
    tablet: Math.min(width, height) >= TABLET_SIDE,
  };
}
