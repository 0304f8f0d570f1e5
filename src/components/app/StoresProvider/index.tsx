import { QueryClientProvider } from '@tanstack/react-query';
import type { JSX, ReactNode } from 'react';
import { useStore } from 'zustand';
import { StoresContext } from '../../../hooks/useStores';
import type { AppStores } from '../../../store/AppStores';
import { ThemeProvider } from '../../../theme';

interface StoresProviderProps {
  stores: AppStores;
  children: ReactNode;
}

/** Provides the loaded stores, their query client and the stored theme preference. */
export function StoresProvider({ stores, children }: StoresProviderProps): JSX.Element {
  const preference = useStore(stores.settingsStore, state => state.settings.themePreference);

  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={stores.queryClient}>
        <ThemeProvider preference={preference}>{children}</ThemeProvider>
      </QueryClientProvider>
    </StoresContext>
  );
}
