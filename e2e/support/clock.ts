import { commonStrings } from '../../src/i18n/common';
import { Family } from './family';
import { test as base } from './test';

const GUARD_MS = 300;

/** A family on Playwright's clock, which jumps over each wait instead of sitting it out. */
export class ClockedFamily extends Family {
  override async settle() {
    while (await this.page.getByTestId('tap-guard').count()) await this.skip(GUARD_MS);
  }

  /** Takes milliseconds, or a time such as `30:00`. */
  skip = (time: number | string) => this.page.clock.fastForward(time);

  /**
   * From Home. Afterwards time moves only by `skip`, and by one guard for each change of scene.
   * Validating the bank needs a running clock, so this first waits for the list of skills.
   */
  async stopClock() {
    await this.tap(this.button(commonStrings[this.language].practice));
    await this.part('skills').waitFor();
    await this.back();
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 60_000);
  }

  /** As if the app were killed and opened again, up to a learner's Home. */
  async restartAs(name: string) {
    await this.page.reload();
    await this.page.clock.resume();
    await this.tap(name);
  }

  async secondsLeft() {
    const [minutes, seconds] = (await this.part('countdown').innerText()).split(':').map(Number);
    return minutes! * 60 + seconds!;
  }
}

/** Each test starts on the same Wednesday morning. */
export const test = base.extend<{ family: ClockedFamily }>({
  family: async ({ family: { page } }, provide) => {
    await page.clock.install({ time: '2027-03-10T09:00:00-06:00' });
    await provide(new ClockedFamily(page));
  },
});
