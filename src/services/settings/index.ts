import type { Language } from '@/i18n/language';

export interface Settings {
  uiLanguage: Language;
  timerDefault: boolean;
  speechRate: number;
  haptics: boolean;
}

/** Moves a speech rate by tenths, within 0.3 to 1. */
export const steppedRate = (rate: number, steps: number) =>
  Math.min(10, Math.max(3, Math.round(rate * 10) + steps)) / 10;

export const firstSettings = (deviceLanguage: string | null): Settings => ({
  uiLanguage: deviceLanguage === 'es' ? 'es' : 'en',
  timerDefault: true,
  speechRate: 0.9,
  haptics: true,
});
