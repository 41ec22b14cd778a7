import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform } from 'react-native';
import { passParentCheck, ScreenDriver, tapControl } from '../support/ScreenDriver';

jest.useFakeTimers();

const WINDOW_HEIGHT = 800;
const KEYBOARD_HEIGHT = 300;

test('on Android, the learner form ends above the keyboard', async () => {
  await ScreenDriver.launchApp();
  await tapControl('Add a learner');
  jest.replaceProperty(Platform, 'OS', 'android');
  await passParentCheck();
  const form = screen.UNSAFE_getByType(KeyboardAvoidingView).findByType('View');
  const layout = { y: 0, height: WINDOW_HEIGHT };
  fireEvent(form, 'layout', { persist() {}, nativeEvent: { layout } });

  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await act(async () => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates }));

  expect(form).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});
