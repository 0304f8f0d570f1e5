import type { JSX } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/app/ErrorBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import { StartupGate } from './src/navigation/StartupGate';
import type { Services } from './src/services/Services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): JSX.Element {
  return (
    <SafeAreaProvider>
      <StartupGate services={services}>
        <ErrorBoundary>
          <RootNavigator />
        </ErrorBoundary>
      </StartupGate>
    </SafeAreaProvider>
  );
}
