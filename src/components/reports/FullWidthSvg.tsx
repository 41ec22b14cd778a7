import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { useWindow } from '@/hooks/useWindow';

/**
 * An SVG whose children use percentage x coordinates. The key remounts it on rotation, because
 * react-native-svg caches each resolved path natively and keeps it when the view is resized.
 */
export function FullWidthSvg({ height, children }: { height: number; children: ReactNode }) {
  const windowWidth = useWindow().width;
  return (
    <Svg key={windowWidth} width="100%" height={height}>
      {children}
    </Svg>
  );
}
