import type { JSX, ReactNode } from 'react';
import { StoresProvider } from '../components/app/StoresProvider';
import { DialogProvider } from '../components/ui/Dialog/DialogProvider';
import { useStoreLoader } from '../hooks/useStoreLoader';
import { SplashScreen } from '../screens/SplashScreen';
import { StorageErrorScreen } from '../screens/StorageErrorScreen';
import type { Services } from '../services/Services';
import { ThemeProvider } from '../theme';

interface StartupGateProps {
  services: Services;
  children: ReactNode;
}

/** Renders `children` once the stores have loaded. Until then, no screen can write to storage. */
export function StartupGate({ services, children }: StartupGateProps): JSX.Element {
  const { state, reloadStores } = useStoreLoader(services);

  switch (state.status) {
    case 'loading':
      return <SplashScreen />;
    case 'failed':
      return (
        <ThemeProvider preference="system">
          <DialogProvider>
            <StorageErrorScreen
              error={state.error}
              storage={services.storage}
              onRetry={reloadStores}
            />
          </DialogProvider>
        </ThemeProvider>
      );
    case 'loaded':
      return (
        <StoresProvider stores={state.stores} onReload={reloadStores}>
          {children}
        </StoresProvider>
      );
  }
}
