import { registerRootComponent } from 'expo';
import { browserDevice } from './src/services/device/browser';
import { App } from './App';

registerRootComponent(() => <App device={browserDevice} />);

// The worker lets the app open with no network. A browser that refuses it still runs the app online.
navigator.serviceWorker?.register('/service-worker.js').catch(console.warn);
