import Ionicons from '@expo/vector-icons/Ionicons';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { browserDevice } from './src/services/device/browser';
import { App } from './App';

// The build cuts this from the whole font, which is many times as large and is then never asked for.
loadAsync(Ionicons.getFontFamily(), '/icons.woff2').catch(console.warn);

registerRootComponent(() => <App device={browserDevice} />);

// The worker lets the app open with no network. A browser that refuses it still runs the app online.
navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
