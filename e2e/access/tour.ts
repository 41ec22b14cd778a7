import type { Locator } from '@playwright/test';
import type { Language } from '../../src/i18n/language';
import type { ClockedFamily } from '../support/clock';

/** A name of the maximum length, 20 characters. */
export const LONG_NAME = 'Maximiliano Valverde';

export const LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-MX' };

export interface Tour {
  family: ClockedFamily;
  language: Language;
  /** Loads the app with the dev entry's URL `options`. */
  launchApp: (options: string) => Promise<void>;
  /** Waits until `marker` is visible, then runs the test's checks on the screen. */
  inspectScreen: (screenName: string, marker: Locator | string) => Promise<void>;
}

/** Replaces `Math.random` with a Lehmer generator, so that each run serves the same questions. */
function seedRandom() {
  let state = 2027;
  Math.random = () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** The browser's locale must be `LOCALES[language]`, which the app adopts on its first run. */
export async function createTour(
  family: ClockedFamily,
  language: Language,
  checkScreen: (screenName: string) => Promise<void>
): Promise<Tour> {
  family.language = language;
  await family.page.emulateMedia({ reducedMotion: 'reduce' });
  await family.page.clock.setFixedTime('2027-03-10T18:00:00-06:00');
  await family.page.addInitScript(seedRandom);
  return {
    family,
    language,
    launchApp: (options) => family.open(`fontScale=1&${options}`),
    async inspectScreen(screenName, marker) {
      await family.findControl(marker).first().waitFor();
      await family.settle();
      await checkScreen(screenName);
    },
  };
}
