import { StyleSheet, View } from 'react-native';
import { usePonderoo } from '@/hooks/usePonderoo';

/** An invisible sheet that takes the second half of a double tap. */
export function TapGuard() {
  const guarded = usePonderoo(({ tapsGuarded }) => tapsGuarded);
  return (
    guarded && (
      <View
        testID="tap-guard"
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={StyleSheet.absoluteFill}
      />
    )
  );
}
