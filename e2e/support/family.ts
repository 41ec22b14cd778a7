import { expect, type Locator, type Page } from '@playwright/test';
import { commonStrings } from '../../src/i18n/common';
import { homeStrings } from '../../src/i18n/home';
import type { Language } from '../../src/i18n/language';
import { learnerStrings } from '../../src/i18n/learners';
import { parentCheckStrings } from '../../src/i18n/parentCheck';
import { playerStrings } from '../../src/i18n/player';
import { setupStrings } from '../../src/i18n/setup';
import type { Area } from '../../src/services/bank/vocabulary';
import { questionById } from './bank';

/** Uses the app through its screens, as a family would. */
export class Family {
  /** The language that the screens are expected to be in. */
  language: Language = 'en';

  constructor(readonly page: Page) {}

  /** `options` are those of the dev entry's address. */
  async open(options = 'voice=recording') {
    await this.page.goto(`/?${options}`);
  }

  /** A string matches the whole name; a card's name also holds its detail, so use `card`. */
  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  card = (title: string) =>
    this.page.getByRole('button').filter({ has: this.page.getByText(title, { exact: true }) });
  radio = (name: string | RegExp) => this.page.getByRole('radio', { name, exact: true });
  text = (text: string | RegExp) => this.page.getByText(text).filter({ visible: true });
  /** Leaves out covered screens, and the pages on either side of the one in view. */
  part = (testId: string) =>
    this.page.locator(`[data-testid="${testId}"]:not([inert] *)`).filter({ visible: true });

  /** Waits out the guard against double taps. */
  async settle() {
    await this.page.waitForFunction(() => !document.querySelector('[data-testid="tap-guard"]'));
  }

  /** A string `target` is the name of a button or the title of a card. */
  findControl = (target: Locator | string) =>
    typeof target === 'string' ? this.button(target).or(this.card(target)) : target;

  async tap(target: Locator | string) {
    const control = this.findControl(target);
    await control.waitFor();
    await this.settle();
    await control.click();
  }

  async keyIn(digits: string | number) {
    for (const digit of String(digits)) await this.tap(digit);
    await this.tap(parentCheckStrings[this.language].submit);
  }

  async passParentCheck() {
    const [a, b] = (await this.part('problem').innerText()).match(/\d+/g)!.map(Number);
    await this.keyIn(a! * b!);
  }

  /** From the Profile Picker or Home. */
  async openParentArea(section?: string) {
    await this.tap(commonStrings[this.language].parentArea);
    await this.passParentCheck();
    if (section) await this.tap(section);
  }

  async back(times = 1) {
    for (let left = times; left > 0; left--) await this.tap(commonStrings[this.language].back);
  }

  /** From the Profile Picker, and back to it. */
  async addLearner(name: string, grade: string) {
    await this.tap(homeStrings[this.language].addLearner);
    await this.passParentCheck();
    await this.page.getByRole('textbox').fill(name);
    await this.tap(this.radio(commonStrings[this.language].grade(grade)));
    await this.tap(learnerStrings[this.language].save);
    await expect(this.card(name)).toBeVisible();
  }

  /** A fresh install, up to a new learner's Home. */
  async startAs(name: string, grade: string, options?: string) {
    await this.open(options);
    await this.addLearner(name, grade);
    await this.tap(name);
  }

  /** Opens the Home of Ana, a seeded learner with no history. It is faster than `startAs`. */
  async startInGrade(grade: string, options = 'voice=recording') {
    await this.open(`samples=new-${grade}&${options}`);
    await this.tap('Ana');
  }

  /** Once a session has been asked for: passes any demonstration, and waits for the Player. */
  async reachPlayer() {
    const { watchAgain, skip, myTurn } = setupStrings[this.language];
    await this.button(watchAgain).or(this.part('progress')).waitFor();
    if (await this.button(watchAgain).isVisible())
      await this.tap(this.button(skip).or(this.button(myTurn)));
    await this.part('progress').waitFor();
  }

  async startPractice(area: Area) {
    await this.tap(commonStrings[this.language].areas[area]);
    await this.reachPlayer();
  }

  async startRehearsal(area: Area | 'all', form: string, timed = true) {
    const common = commonStrings[this.language];
    await this.tap(common.sessionTypes.rehearsal);
    const row = area === 'all' ? common.allThree : common.areas[area];
    await this.tap(this.radio(new RegExp(`^${row}, ${common.form(form)}`)));
    await this.page.getByRole('switch').setChecked(timed);
    await this.tap(setupStrings[this.language].start);
    await this.part('progress').waitFor();
  }

  /** The bank's record of the question in view. */
  async question() {
    const page = this.page
      .locator('[data-testid^="question-"]:not([inert] *)')
      .filter({ visible: true });
    return questionById.get((await page.getAttribute('data-testid'))!.replace('question-', ''))!;
  }

  async answer(rightly: boolean) {
    const question = await this.question();
    const option = question.options.find(
      ({ id }) => (id === question.correctOptionId) === rightly
    )!;
    await this.tap(this.part(`option-${option.id}`));
    return { ...question, chosen: option };
  }

  /** Answers to the end of a practice-mode session, and returns its questions. */
  async playToResults(rightly: (index: number) => boolean = () => true) {
    const [at, total] = (await this.part('progress').innerText()).split('/').map(Number);
    const questions = [];
    for (let index = at! - 1; index < total!; index++) {
      questions.push(await this.answer(rightly(index)));
      await this.tap(playerStrings[this.language].next);
    }
    await this.part('score').waitFor();
    return questions;
  }

  async finishBattery() {
    await this.tap(playerStrings[this.language].finish);
    await this.tap(playerStrings[this.language].confirmFinish);
  }

  /** Abandons the running session through both dialogs, which returns to Home. */
  async quitSession() {
    const { leave, quit, confirmQuit } = playerStrings[this.language];
    for (const label of [leave, quit, confirmQuit]) await this.tap(label);
  }

  /** A swipe to the left asks for the next page. */
  async swipe(direction: 'left' | 'right') {
    await this.settle();
    const { x, y, width, height } = (await this.part('pager').boundingBox())!;
    const [from, to] = direction === 'left' ? [0.75, 0.25] : [0.25, 0.75];
    await this.page.mouse.move(x + width * from, y + height * 0.4);
    await this.page.mouse.down();
    await this.page.mouse.move(x + width * to, y + height * 0.4, { steps: 4 });
    await this.page.mouse.up();
  }

  async setForeground(active: boolean) {
    await this.page.evaluate(
      (value) => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      active ? 'visible' : 'hidden'
    );
  }

  /** What the recording voice has been asked to say. */
  spoken(): Promise<{ text: string; language: string; rate: number }[]> {
    return this.page.evaluate('ponderoo.speech.spoken');
  }
}
