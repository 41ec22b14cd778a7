import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import { launch } from '@/store';
import { App } from '../App';
import { browserDevice } from './browserDevice';
import { withFaults } from './faults';
import { simulateFontScale } from './fontScale';
import { withSamples } from './samples';
import { warnOfSecondTab } from './secondTab';

const options = new URLSearchParams(location.search);
if (options.has('fontScale')) simulateFontScale(Number(options.get('fontScale')));

if (options.get('screen') === 'empty') {
  // The benchmark's baseline: the same bundle, with no store and no screens.
  registerRootComponent(() => <View testID="empty-view" />);
} else {
  const store = launch(withFaults(withSamples(browserDevice(options), options), options));
  registerRootComponent(() => <App store={store} />);
  warnOfSecondTab();
}
