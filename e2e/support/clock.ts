import { commonStrings } from '../../src/i18n/common';
import { Family } from './family';
import { test as base } from './test';

const TAP_GUARD_MS = 300;

/** A `Family` on Playwright's fake clock: it advances the clock instead of waiting in real time. */
export class ClockedFamily extends Family {
  override async settle() {
    while (await this.page.getByTestId('tap-guard').count()) await this.advanceClock(TAP_GUARD_MS);
  }

  /** `duration` is a number of milliseconds, or a string such as `30:00`. */
  advanceClock = (duration: number | string) => this.page.clock.fastForward(duration);

  /**
   * Call on Home. Afterwards only `advanceClock` and `settle` move the clock. Bank validation needs
   * running timers, so this first waits for the skill list, which renders when validation ends.
   */
  async pauseClock() {
    await this.tap(this.button(commonStrings[this.language].practice));
    await this.part('skills').waitFor();
    await this.back();
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 60_000);
  }

  /** Simulates a process restart by reloading the page, then opens the Home of `learnerName`. */
  async restartAs(learnerName: string) {
    await this.page.reload();
    await this.page.clock.resume();
    await this.tap(learnerName);
  }

  async getRemainingSeconds() {
    const [minutes, seconds] = (await this.part('countdown').innerText()).split(':').map(Number);
    return minutes! * 60 + seconds!;
  }
}

/** Each test starts at 09:00 local time on Wednesday 2027-03-10. */
export const test = base.extend<{ family: ClockedFamily }>({
  family: async ({ family: { page } }, provide) => {
    await page.clock.install({ time: '2027-03-10T09:00:00-06:00' });
    await provide(new ClockedFamily(page));
  },
});
