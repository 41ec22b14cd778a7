import { registerRootComponent } from 'expo';
import { phone } from '@/device/native/phone';
import { launch } from '@/store';
import { App } from './App';

// The database opens while React builds the first screen.
const store = launch(phone);

registerRootComponent(() => <App store={store} />);
