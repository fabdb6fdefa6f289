import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { browserDevice } from '../src/services/device/browser';
import { DevApp } from './app/DevApp';
import { withSampleSignIn } from './app/sampleSignIn';

const device = { ...browserDevice, tokenStore: withSampleSignIn(browserDevice.tokenStore) };

registerRootComponent(() => <DevApp device={device} />);
