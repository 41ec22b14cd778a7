import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { wordSlip } from '@/services/wording';
import { runTimers, ScreenDriver, tapControl } from '../support/ScreenDriver';
import { findOption } from '../support/StoreDriver';

jest.useFakeTimers();

/** Longer than any walk-through or demonstration. */
const PLAYBACK_TIMEOUT_MS = 15_000;

let app;
const listSpokenTexts = () => app.device.recording.spoken.map(({ text }) => text);

describe('on the first run', () => {
  test.each([
    ['es', 'Agregar estudiante'],
    ['fr', 'Add a learner'],
    [null, 'Add a learner'],
  ])('device language %s shows "%s"', async (languageCode, expectedText) => {
    await ScreenDriver.launchApp({ languageCode });
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the Profile Picker saves a language before any learner exists', async () => {
    app = await ScreenDriver.launchApp();
    await tapControl('Español');
    await app.restart();
    expect(screen.getByText('Agregar estudiante')).toBeOnTheScreen();
  });
});

describe('in practice', () => {
  beforeEach(async () => {
    app = await ScreenDriver.launchAtHome();
    await app.openPractice();
    await app.tapOption(true);
  });

  test('the language toggle switches the prompt, the explanation and the voice', async () => {
    const { promptEs, explanationEs } = app.question;
    await tapControl('ES, read in Spanish');
    await tapControl('Listen');
    expect(screen.getByTestId('prompt')).toHaveTextContent(promptEs);
    expect(screen.getByTestId('lesson')).toHaveTextContent(explanationEs, { exact: false });
    expect(app.device.recording.spoken).toMatchObject([{ text: promptEs, voiceId: 'recorder-es' }]);
  });

  test('the language toggle lasts for one session', async () => {
    await tapControl('ES, read in Spanish');
    await tapControl('Next');
    expect(screen.getByTestId('prompt')).toHaveTextContent(app.question.promptEs);
    for (const label of ['Leave session', 'Quit', 'Yes, quit', 'Verbal']) await tapControl(label);
    expect(screen.getByTestId('prompt')).toHaveTextContent(app.question.promptEn);
  });

  const INTERRUPTIONS = [
    ['a tap on Listen', () => tapControl('Listen')],
    ['a page change', () => tapControl('Next')],
    ['the language toggle', () => tapControl('ES, read in Spanish')],
    ['leaving', () => app.pressAndroidBack()],
    ['the background', () => app.setForeground(false).then(() => app.setForeground(true))],
  ];

  test.each(INTERRUPTIONS)('%s cancels a spoken walk-through', async (_name, interrupt) => {
    await tapControl('Listen to the rule');
    await interrupt();
    expect(app.device.recording.stops).toBe(1);

    const textsAtInterruption = listSpokenTexts();
    await runTimers(PLAYBACK_TIMEOUT_MS);
    expect(listSpokenTexts()).toEqual(textsAtInterruption);
  });
});

describe("after a kindergartner's miss", () => {
  let expectedVerdict;
  beforeEach(async () => {
    app = await ScreenDriver.launchAtHome({ grade: 'K' });
    await app.openPractice();
    await app.tapOption(false);
    const { slip } = findOption(app.question, false);
    expectedVerdict = `Not quite. ${wordSlip('verbal', slip, 'en')}`;
  });

  test('the voice speaks the sentence about the chosen option', () => {
    expect(listSpokenTexts()).toContain(expectedVerdict);
  });

  test('a screen reader announces the same sentence', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedVerdict);
  });
});

test('a demonstration interrupted by the background plays to its end on return', async () => {
  app = await ScreenDriver.launchAtHome({ grade: 'K' });
  await tapControl('Verbal');
  await app.setForeground(false);
  await runTimers(PLAYBACK_TIMEOUT_MS);
  await app.setForeground(true);
  await runTimers(PLAYBACK_TIMEOUT_MS);
  expect(screen.getByText('My turn')).toBeOnTheScreen();
});
