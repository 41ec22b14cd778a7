import { fireEvent, screen, within } from '@testing-library/react-native';
import { ScreenDriver, tapControl } from '../support/ScreenDriver';

jest.useFakeTimers();

let app;
beforeEach(async () => {
  app = await ScreenDriver.launchAtHome();
});

async function openBreak() {
  await app.openRehearsal('All three, Form A');
  await app.tapOption(false);
  await tapControl('Finish');
  await tapControl('Yes, finish');
}

async function restartAndContinue() {
  await app.restart();
  await tapControl('Ana');
  await tapControl('Continue session');
}

describe.each([
  ['Player', () => app.openPractice(), '1 / 10', /will not count in reports/],
  ['Break screen', openBreak, 'Take a break', /None of its answers will count/],
])('Android Back on the %s', (_name, openScreen, screenText, quitWarning) => {
  beforeEach(async () => {
    await openScreen();
    await app.pressAndroidBack();
  });

  test('offers Keep going, which stays on the screen', async () => {
    await tapControl('Keep going');
    expect(screen.queryByText('Leave this session?')).toBeNull();
    expect(screen.getByText(screenText)).toBeOnTheScreen();
  });

  test('offers Save for later, which Home can continue', async () => {
    await tapControl('Save for later');
    await tapControl('Continue session');
    expect(screen.getByText(screenText)).toBeOnTheScreen();
  });

  test('offers Quit, which warns and then abandons the session', async () => {
    await tapControl('Quit');
    expect(screen.getByText(quitWarning)).toBeOnTheScreen();
    await tapControl('Yes, quit');
    expect(screen.getByText('Hi, Ana!')).toBeOnTheScreen();
    expect(app.readTable('sessions')).toMatchObject([{ status: 'abandoned' }]);
  });
});

test('the iOS back swipe is disabled on the Break screen and the Player', async () => {
  const listGestureFlags = () =>
    screen.UNSAFE_getAllByType('RNSScreen').map(({ props }) => props.gestureEnabled !== false);
  await openBreak();
  expect(listGestureFlags()).toEqual([true, true, false]);
  await tapControl('Continue');
  expect(listGestureFlags()).toEqual([true, true, false]);
});

describe('starting a session while another is open', () => {
  beforeEach(async () => {
    await app.openPractice();
    for (const label of ['Leave session', 'Save for later', 'Quick Mix']) await tapControl(label);
  });

  test('can continue the open one', async () => {
    const dialog = screen.getByLabelText('You have a session waiting');
    await tapControl(within(dialog).getByText('Continue session'));
    expect(screen.getByText('1 / 10')).toBeOnTheScreen();
    expect(app.readTable('sessions')).toMatchObject([{ status: 'inProgress' }]);
  });

  test('can quit the open one', async () => {
    await tapControl('Quit it and start new');
    expect(app.readTable('sessions')).toMatchObject([
      { type: 'practice', status: 'abandoned' },
      { type: 'quick', status: 'inProgress' },
    ]);
  });
});

describe('after the process is killed', () => {
  test('practice resumes on the same question with its feedback', async () => {
    await app.openPractice();
    await app.tapOption(true);
    await tapControl('Next');
    await app.tapOption(false);
    const { id } = app.question;

    await restartAndContinue();
    expect(screen.getByTestId(`question-${id}`)).toBeOnTheScreen();
    expect(app.getOptionTile(false)).toHaveAccessibleName(/your answer$/);
    expect(screen.getByText('How the rule works')).toBeOnTheScreen();
  });

  test('a rehearsal resumes with its answers and marks', async () => {
    await app.openRehearsal();
    await app.tapOption(true);
    await tapControl('Next');
    await tapControl('Mark');

    await restartAndContinue();
    expect(screen.getByText('2 / 40')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question 1, answered')).toBeOnTheScreen();
    expect(screen.getByLabelText('Question 2, unanswered, marked')).toBeOnTheScreen();
  });

  test('Break resumes on Break, and the finished battery stays closed', async () => {
    await openBreak();
    await restartAndContinue();
    expect(screen.getByText('Take a break')).toBeOnTheScreen();
    await tapControl('Continue');
    expect(app.question).toMatchObject({ area: 'nonverbal', formPosition: 1 });
    expect(screen.getByText('Back')).toBeDisabled();
  });

  test("on Break, Home does not reveal the finished battery's misses", async () => {
    await openBreak();
    await app.restart();
    await tapControl('Ana');
    expect(screen.getByText('Continue session')).toBeOnTheScreen();
    expect(screen.getByText('Nothing to retry')).toBeDisabled();
  });
});

test('Quick Mix gives practice feedback', async () => {
  await tapControl('Quick Mix');
  await tapControl('Skip');
  await app.tapOption(false);
  expect(screen.getByText('1 / 12')).toBeOnTheScreen();
  expect(screen.getByTestId('verdict')).toHaveTextContent(/^Not quite\./);
  expect(app.device.vibrate.mock.calls).toEqual([['wrong']]);
});

test('a failed vibration does not interrupt the feedback', async () => {
  app.device.vibrate.mockRejectedValue(new Error('No vibration motor'));
  await app.openPractice();
  await app.tapOption(true);
  expect(screen.getByTestId('verdict')).toHaveTextContent('You got it!');
});

test('an answer counts when Finish follows before the answer is stored', async () => {
  await app.openRehearsal();
  await tapControl('Question 40, unanswered');
  fireEvent.press(app.getOptionTile(true));
  fireEvent.press(screen.getByText('Finish'));
  await tapControl('Yes, finish');
  expect(screen.getByTestId('score')).toHaveTextContent('1 / 40');
});

test("Review's missed filter includes blanks, labelled Not answered", async () => {
  await app.openRehearsal();
  await app.tapOption(true);
  for (const label of ['Finish', 'Yes, finish', 'Review']) await tapControl(label);
  expect(screen.getAllByTestId(/^review-/)[0]).toHaveTextContent(/^Question 1Correct/);

  await tapControl('Missed only (39)');
  expect(screen.getAllByTestId(/^review-/)[0]).toHaveTextContent(/^Question 2Not answered/);
});

test.each([
  ['marked-list', 'Question 1, answered, marked', '1 / 40'],
  ['unanswered-list', 'Question 17, unanswered', '17 / 40'],
])("a chip in Finish's %s jumps to its question", async (listId, chipLabel, expectedProgress) => {
  await app.openRehearsal();
  await app.tapOption(true);
  for (const label of ['Mark', 'Next', 'Finish']) await tapControl(label);

  await tapControl(within(screen.getByTestId(listId)).getByLabelText(chipLabel));
  expect(screen.getByTestId('progress')).toHaveTextContent(expectedProgress);
  expect(screen.queryByText('Finish this part?')).toBeNull();
});
