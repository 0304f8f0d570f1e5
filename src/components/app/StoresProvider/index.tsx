import { QueryClientProvider } from '@tanstack/react-query';
import type { JSX, ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppLifecycle } from '../../../hooks/useAppLifecycle';
import { StoreReloadContext } from '../../../hooks/useStoreLoader';
import { StoresContext } from '../../../hooks/useStores';
import type { AppStores } from '../../../store/AppStores';
import { ThemeProvider } from '../../../theme';

interface StoresProviderProps {
  stores: AppStores;
  onReload(): void;
  children: ReactNode;
}

/** Provides the loaded stores, their query client and the stored theme preference. */
export function StoresProvider({ stores, onReload, children }: StoresProviderProps): JSX.Element {
  const preference = useStore(stores.settingsStore, state => state.settings.themePreference);
  useAppLifecycle(stores);

  return (
    <StoresContext value={stores}>
      <StoreReloadContext value={onReload}>
        <QueryClientProvider client={stores.queryClient}>
          <ThemeProvider preference={preference}>{children}</ThemeProvider>
        </QueryClientProvider>
      </StoreReloadContext>
    </StoresContext>
  );
}
