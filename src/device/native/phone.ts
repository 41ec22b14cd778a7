import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { Device } from '..';
import { loadBankFile } from './bankFiles';
import { databaseFile } from './databaseFile';
import { systemKeychain } from './keychain';
import { systemPrinter } from './printer';
import { systemSpeech } from './speech';
import { system } from './system';

export const phone: Device = {
  ...system,
  database: databaseFile,
  speech: systemSpeech,
  keychain: systemKeychain,
  printer: systemPrinter,
  loadBankFile,
  loadPager: async () => (await import('./SwipePager')).SwipePager,
  vibrate: (outcome) =>
    notificationAsync(
      outcome === 'right' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning
    ),
  keepAwake() {
    // Android rejects both calls once its activity has gone, when there is no screen to keep on.
    activateKeepAwakeAsync().catch(() => {});
    return () => void deactivateKeepAwake().catch(() => {});
  },
};
