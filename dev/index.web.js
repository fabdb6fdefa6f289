import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserDevice } from '../src/services/device/browser';
import { App } from '../App';
import { withSampleSignIn } from './app/sampleSignIn';

const device = { ...browserDevice, tokenStore: withSampleSignIn(browserDevice.tokenStore) };

registerRootComponent(() => <App device={device} />);
