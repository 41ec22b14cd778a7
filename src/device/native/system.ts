import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Device } from '..';

/** What React Native and Expo give alike on a phone and in a browser. */
export const system: Pick<Device, 'clock' | 'languageCode' | 'watchForeground'> = {
  clock: { now: () => new Date(), elapsed: () => performance.now() },
  languageCode: getLocales()[0].languageCode,
  watchForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active')
    );
    return () => subscription.remove();
  },
};
