import type { JSX } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ScreenErrorBoundary } from './src/components/app/ScreenErrorBoundary';
import { AppStoreContext } from './src/hooks/useAppStore';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupGate } from './src/navigation/StartupGate';
import type { AppStore } from './src/store/appStore';

interface AppProps {
  appStore: AppStore;
}

export function App({ appStore }: AppProps): JSX.Element {
  return (
    <AppStoreContext value={appStore}>
      <SafeAreaProvider>
        <StartupGate>
          <ScreenErrorBoundary>
            <RootNavigator />
          </ScreenErrorBoundary>
        </StartupGate>
      </SafeAreaProvider>
    </AppStoreContext>
  );
}
