import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  openParentSection,
  passParentCheck,
  readParentCheckFactors,
  ScreenDriver,
  submitDigits,
  tapControl,
} from '../support/ScreenDriver';

jest.useFakeTimers();

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

describe('a screen reader announces', () => {
  test('the new problem after a wrong Parent Check answer', async () => {
    await ScreenDriver.launchApp();
    await tapControl('Parent Area');
    await submitDigits(1);
    expect(announceMock).toHaveBeenLastCalledWith(
      `That was not it. Here is a new one. ${readParentCheckFactors().join(' × ')}`
    );
  });

  test('the start of a lockout, but not its countdown', async () => {
    const app = await ScreenDriver.launchApp();
    await tapControl('Parent Area');
    for (const wrongAnswer of [1, 2, 3]) await submitDigits(wrongAnswer);
    await app.advanceSeconds(5);
    expect(screen.getByText('Too many tries. Wait 25 s.')).toBeOnTheScreen();
    expect(announceMock).toHaveBeenLastCalledWith('Too many tries. Wait 30 s.');
  });

  test('the count of PIN digits entered', async () => {
    await ScreenDriver.launchApp();
    await openParentSection('Parent PIN');
    await tapControl('Set a PIN');
    await tapControl('7');
    expect(announceMock).toHaveBeenLastCalledWith('1 of 4 digits entered');
  });

  test('a validation error in the learner form', async () => {
    await ScreenDriver.launchApp();
    await tapControl('Add a learner');
    await passParentCheck();
    await tapControl('Save');
    expect(announceMock).toHaveBeenLastCalledWith('Please type a name.');
  });

  test('a hint', async () => {
    const app = await ScreenDriver.launchAtHome();
    await app.openPractice();
    await tapControl('Hint');
    expect(announceMock).toHaveBeenLastCalledWith(screen.getByTestId('hint').children[0]);
  });

  test('a lesson step that is not read aloud', async () => {
    const app = await ScreenDriver.launchAtHome({ readAloud: false });
    await app.openPractice();
    await app.tapOption(true);
    await tapControl(/^Show step 1/);
    expect(announceMock).toHaveBeenLastCalledWith(screen.getByTestId('step').children[0]);
  });

  test('the question number after a page turn', async () => {
    const app = await ScreenDriver.launchAtHome();
    await app.openRehearsal();
    await tapControl('Skip');
    expect(announceMock).toHaveBeenLastCalledWith('Question 2 of 40');
  });
});
