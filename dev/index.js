import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import { DevApp } from './app/DevApp';
import { phoneDevice } from '../src/services/device/phone';

registerRootComponent(() => <DevApp device={phoneDevice} />);
