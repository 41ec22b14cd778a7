import { registerRootComponent } from 'expo';
import { launch } from '@/store';
import { App } from '../App';
import { browserDevice } from './browserDevice';
import { withFaults } from './faults';
import { withSamples } from './samples';
import { warnOfSecondTab } from './secondTab';

const options = new URLSearchParams(location.search);
const store = launch(withFaults(withSamples(browserDevice(options), options), options));

registerRootComponent(() => <App store={store} />);
warnOfSecondTab();
