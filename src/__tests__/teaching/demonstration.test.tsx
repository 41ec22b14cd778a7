import { screen } from '@testing-library/react-native';
import { ScreenDriver, tapControl } from '../support/ScreenDriver';

jest.useFakeTimers();

test("a demonstration's question is recorded as seen", async () => {
  const app = await ScreenDriver.launchAtHome();
  await tapControl('Verbal');

  const exampleId = screen.getByTestId(/^question-/).props.testID.replace('question-', '');
  const seenIds = app.readTable('seenQuestions').map(({ questionId }) => questionId);
  expect(seenIds.sort()).toEqual([exampleId, app.question.id].sort());
});
