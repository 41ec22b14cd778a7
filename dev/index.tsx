import { registerRootComponent } from 'expo';
import { launch } from '@/store';
import { App } from '../App';
import { browserDevice } from './browserDevice';
import { warnOfSecondTab } from './secondTab';

const store = launch(browserDevice(new URLSearchParams(location.search)));

registerRootComponent(() => <App store={store} />);
warnOfSecondTab();
