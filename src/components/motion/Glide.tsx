import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

interface GlideProps {
  x: number;
  y: number;
  degrees?: number;
  flip?: 'x' | 'y';
  milliseconds: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Travels once from its place, turning or flipping, and fades. With reduced motion it is left out. */
export function Glide({ x, y, degrees = 0, flip, milliseconds, style, children }: GlideProps) {
  const time = useSharedValue(0);
  useEffect(
    () => time.set(withTiming(1, { duration: milliseconds, easing: Easing.inOut(Easing.sin) })),
    [time, milliseconds]
  );
  const motion = useAnimatedStyle(() => {
    const way = interpolate(time.get(), [0, 0.8], [0, 1], 'clamp');
    return {
      opacity: interpolate(time.get(), [0.9, 1], [1, 0], 'clamp'),
      transform: [
        { translateX: x * way },
        { translateY: y * way },
        { rotate: `${degrees * way}deg` },
        { scaleX: flip === 'x' ? 1 - 2 * way : 1 },
        { scaleY: flip === 'y' ? 1 - 2 * way : 1 },
      ],
    };
  });
  if (useReducedMotion()) return null;
  return (
    <Animated.View testID="glide" style={[style, motion]}>
      {children}
    </Animated.View>
  );
}
