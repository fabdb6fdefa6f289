import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './src/components/CrashBoundary';
import { LayoutFrame } from './src/components/LayoutFrame';
import { DeviceContext } from './src/context/DeviceContext';
import { FeedbackProvider } from './src/context/FeedbackContext';
import { LayoutProvider } from './src/context/LayoutContext';
import { ReadCacheProvider } from './src/context/ReadCacheContext';
import { SessionProvider } from './src/context/SessionContext';
import './src/locales';
import { Navigation } from './src/navigation/Navigation';
import { SyncProvider } from './src/screens/agent/sync/SyncProvider';

export function App({ device }) {
  return (
    <DeviceContext value={device}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <StatusBar style="dark" />
          <LayoutProvider>
            <CrashBoundary restart={device.restart}>
              <FeedbackProvider>
                <SessionProvider>
                  <ReadCacheProvider>
                    <SyncProvider>
                      <LayoutFrame>
                        <Navigation />
                      </LayoutFrame>
                    </SyncProvider>
                  </ReadCacheProvider>
                </SessionProvider>
              </FeedbackProvider>
            </CrashBoundary>
          </LayoutProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DeviceContext>
  );
}
