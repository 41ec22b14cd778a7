import { expect } from '@playwright/test';
import { commonStrings } from '../../src/i18n/common';
import { homeStrings } from '../../src/i18n/home';
import { LANGUAGES } from '../../src/i18n/language';
import { learnerStrings } from '../../src/i18n/learners';
import { parentCheckStrings } from '../../src/i18n/parentCheck';
import { playerStrings } from '../../src/i18n/player';
import { resultsStrings } from '../../src/i18n/results';
import { groupBy, sumOf } from '../../src/services/collections';
import { diceFor, type Dice } from '../../src/services/random';
import type { ClockedFamily } from '../support/clock';
import { clickControl, readScreenState, type Control, type ScreenState } from './screenState';

const PIN = '2468';
const LOCKOUT_MS = 30_000;
const MAX_EXIT_TAPS = 15;

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 844, height: 390 },
  { width: 768, height: 1024 },
  { width: 1366, height: 1024 },
];

const TEXT_INPUTS = ['Ana', '  José  ', "D'Arcy <b>", '美 🦘', ' ', 'W'.repeat(20), 'x'.repeat(21)];

/** Up to the Parent Area's lock, a battery's time limit, and the next day. */
const CLOCK_JUMPS = ['00:05', '00:05', '01:01', '36:00', '24:00:00'];

/** Tapping these repeatedly must lead from any screen or dialog to the Profile Picker. */
const EXIT_LABELS = LANGUAGES.flatMap((language) => [
  playerStrings[language].saveForLater,
  learnerStrings[language].discard,
  playerStrings[language].leave,
  playerStrings[language].keepGoing,
  homeStrings[language].switchLearner,
  homeStrings[language].continueSession,
  resultsStrings[language].done,
  commonStrings[language].back,
  commonStrings[language].cancel,
  commonStrings[language].ok,
]);

const DEFAULT_TAP_WEIGHT = 10;

/** Moving forward outweighs leaving, so that the random walk finishes sessions. */
const TAP_WEIGHTS = new Map(
  LANGUAGES.flatMap((language): [string, number][] => [
    [playerStrings[language].next, 120],
    [commonStrings[language].parentArea, 30],
    [playerStrings[language].finish, 30],
    [learnerStrings[language].save, 20],
    [commonStrings[language].back, 5],
    [commonStrings[language].listen, 2],
    [homeStrings[language].switchLearner, 3],
    [learnerStrings[language].remove, 2],
    [playerStrings[language].leave, 3],
  ])
);

const listKeypadLabels = (key: 'erase' | 'submit') =>
  LANGUAGES.map((language) => parentCheckStrings[language][key]);

/** Returns the control for the earliest of `labels` that is on screen. */
const findControl = ({ controls }: ScreenState, labels: string[]) =>
  labels.flatMap((label) => controls.find((control) => control.label === label) ?? [])[0];

/** Performs seeded random actions. Each action returns a detail for the log, if it has one. */
export class Monkey {
  readonly log: { route: string; action: string; detail: string }[] = [];
  private readonly random: Dice;
  private readonly tapCounts = new Map<string, number>();

  private readonly actions = [
    { weight: 150, run: this.tapControl },
    { weight: 12, run: this.tapPoint },
    { weight: 14, run: this.swipeScreen },
    { weight: 8, run: this.resizeWindow },
    { weight: 4, run: this.advanceClock },
    { weight: 2, run: this.visitBackground },
    { weight: 3, run: this.exitToProfilePicker },
    { weight: 2, run: this.reloadApp },
  ];

  constructor(
    private readonly family: ClockedFamily,
    seed: string
  ) {
    this.random = diceFor(seed);
  }

  private get page() {
    return this.family.page;
  }

  async runStep() {
    const state = await this.waitForUsableScreen();
    const { run } = this.pickWeighted(this.actions, ({ weight }) => weight);
    const entry = { route: state.route!, action: run.name, detail: '' };
    this.log.push(entry);
    entry.detail = (await run.call(this, state)) ?? '';
  }

  /** Fails on a dead end: a screen or dialog whose exits are missing or do not work. */
  async exitToProfilePicker() {
    for (let tapCount = 0; tapCount < MAX_EXIT_TAPS; tapCount++) {
      const state = await this.waitForUsableScreen();
      if (state.route === 'ProfilePicker' && !state.hasDialog) return;
      await clickControl(this.page, findControl(state, EXIT_LABELS)!);
    }
    throw new Error(`The Profile Picker was not reached within ${MAX_EXIT_TAPS} taps`);
  }

  /** Fails on a blank screen, the error screen, an endless spinner, or a screen with no exit. */
  private async waitForUsableScreen() {
    let state = await readScreenState(this.page);
    const isUsable = () =>
      state.route !== null &&
      !state.isLoading &&
      !state.isTapGuarded &&
      (state.route === 'ProfilePicker' || !!findControl(state, EXIT_LABELS));
    if (isUsable()) return state;
    await expect(async () => {
      await this.family.settle();
      state = await readScreenState(this.page);
      if (!isUsable()) throw new Error(`Unusable screen: ${JSON.stringify(state)}`);
    }).toPass({ intervals: [20], timeout: 30_000 });
    return state;
  }

  private pickWeighted<T>(items: T[], getWeight: (item: T) => number) {
    let remainder = this.random.between(1, sumOf(items, getWeight));
    return items.find((item) => (remainder -= getWeight(item)) <= 0)!;
  }

  /** Picks a kind first, so that a long list does not crowd out the screen's other controls. */
  private pickControl({ route, controls }: ScreenState) {
    const groups = groupBy(controls, ({ label, kind }) => (TAP_WEIGHTS.has(label) ? label : kind));
    const [, group] = this.pickWeighted(
      [...groups],
      ([key]) => TAP_WEIGHTS.get(key) ?? DEFAULT_TAP_WEIGHT
    );
    const countTaps = ({ label }: Control) => this.tapCounts.get(`${route} ${label}`) ?? 0;
    const control = this.random.shuffle(group).sort((a, b) => countTaps(a) - countTaps(b))[0]!;
    this.tapCounts.set(`${route} ${control.label}`, countTaps(control) + 1);
    return control;
  }

  private async tapControl(state: ScreenState) {
    const hasKeypad = !!state.problem || !!findControl(state, listKeypadLabels('erase'));
    if (hasKeypad && this.random.between(1, 5) > 1) return this.submitKeypad(state);

    const control = this.pickControl(state);
    const clickCount = this.random.between(1, 10) === 1 ? 2 : 1;
    await clickControl(this.page, control, clickCount);
    if (control.kind === 'textField') {
      await this.page.keyboard.press('ControlOrMeta+A');
      await this.page.keyboard.insertText(this.random.pick(TEXT_INPUTS));
    }
    return `${control.label} ×${clickCount}`;
  }

  /** Enters the right product, or else `PIN`, which is the only PIN that the monkey sets. */
  private async submitKeypad({ problem }: ScreenState) {
    await this.family.advanceClock(LOCKOUT_MS);
    const [left, right] = problem?.match(/\d+/g)?.map(Number) ?? [];
    const digits = problem ? String(left! * right!) : PIN;
    const keys = [
      ...[...PIN].map(() => listKeypadLabels('erase')),
      ...[...digits].map((digit) => [digit]),
      listKeypadLabels('submit'),
    ];
    for (const labels of keys) {
      const key = findControl(await readScreenState(this.page), labels);
      if (key) await clickControl(this.page, key);
    }
    return problem ? 'product' : 'PIN';
  }

  private pickPoint(): [x: number, y: number] {
    const { width, height } = this.page.viewportSize()!;
    return [this.random.between(0, width - 1), this.random.between(0, height - 1)];
  }

  private async tapPoint() {
    const point = this.pickPoint();
    await this.page.mouse.click(...point);
    return String(point);
  }

  private async swipeScreen() {
    const [from, to] = [this.pickPoint(), this.pickPoint()];
    await this.page.mouse.move(...from);
    await this.page.mouse.down();
    await this.page.mouse.move(...to, { steps: 3 });
    await this.page.mouse.up();
    // A mouse drag does not scroll, so the wheel supplies the vertical part of the swipe.
    await this.page.mouse.wheel(0, from[1] - to[1]);
    return `${from} to ${to}`;
  }

  private async resizeWindow() {
    const viewport = this.random.pick(VIEWPORTS);
    await this.page.setViewportSize(viewport);
    return `${viewport.width}×${viewport.height}`;
  }

  private async advanceClock() {
    const duration = this.random.pick(CLOCK_JUMPS);
    await this.family.advanceClock(duration);
    return duration;
  }

  private async visitBackground() {
    await this.family.setForeground(false);
    const duration = await this.advanceClock();
    await this.family.setForeground(true);
    return duration;
  }

  private async reloadApp() {
    await this.page.reload();
  }
}
