import { StyleSheet, View } from 'react-native';
import { usePonderoo } from '@/hooks/usePonderoo';

/**
 * An invisible overlay that absorbs the second tap of a double tap, and every tap while a session
 * is starting, which can wait for bank validation.
 */
export function TapGuard() {
  const guarded = usePonderoo(
    ({ tapsGuarded, isStartingSession, failedWrite }) =>
      tapsGuarded || (isStartingSession && !failedWrite)
  );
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
