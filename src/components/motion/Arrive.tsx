import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { springs } from '@/theme';

interface ArriveProps {
  /** Where it starts, relative to its place. */
  from: { x?: number; y?: number; scale?: number };
  spring?: keyof typeof springs;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Springs into its place as it mounts. With reduced motion it is simply there. */
export function Arrive({
  from: { x = 0, y = 0, scale = 1 },
  spring = 'pop',
  style,
  children,
}: ArriveProps) {
  const away = useSharedValue(useReducedMotion() ? 0 : 1);
  useEffect(() => away.set(withSpring(0, springs[spring])), [away, spring]);
  const motion = useAnimatedStyle(() => ({
    transform: [
      { translateX: x * away.get() },
      { translateY: y * away.get() },
      { scale: 1 + (scale - 1) * away.get() },
    ],
  }));
  return <Animated.View style={[style, motion]}>{children}</Animated.View>;
}
