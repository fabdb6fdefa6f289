import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { App } from '../App';
import { phoneDevice } from '../src/services/device/phone';

registerRootComponent(() => <App device={phoneDevice} />);
