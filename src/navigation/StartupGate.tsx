import type { JSX, ReactNode } from 'react';
import { StoresProvider } from '../components/app/StoresProvider';
import { DialogProvider } from '../components/ui/Dialog/DialogProvider';
import { useStartup } from '../hooks/useAppStore';
import { SplashScreen } from '../screens/SplashScreen';
import { StorageErrorScreen } from '../screens/StorageErrorScreen';
import { ThemeProvider } from '../theme';

interface StartupGateProps {
  children: ReactNode;
}

/** Renders `children` once the stores have loaded. Until then, no screen can write to storage. */
export function StartupGate({ children }: StartupGateProps): JSX.Element {
  const startup = useStartup();

  switch (startup.status) {
    case 'loading':
      return <SplashScreen migrationShare={startup.migrationShare} />;
    case 'failed':
      return (
        <ThemeProvider preference="system">
          <DialogProvider>
            <StorageErrorScreen error={startup.error} />
          </DialogProvider>
        </ThemeProvider>
      );
    case 'loaded':
      // A reload can finish before React renders the splash screen. The key remounts every screen.
      return (
        <StoresProvider key={startup.generation} stores={startup.stores}>
          {children}
        </StoresProvider>
      );
  }
}
