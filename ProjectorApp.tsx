import type { JSX } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { StoresProvider } from './src/components/app/StoresProvider';
import { LogoScene } from './src/components/session/Projector/LogoScene';
import { ProjectorErrorBoundary } from './src/components/session/Projector/ProjectorErrorBoundary';
import { WallSurface } from './src/components/session/WallBoard/WallSurface';
import { ScreenBackground } from './src/components/ui/ScreenBackground';
import { ProjectorScreen } from './src/screens/ProjectorScreen';
import type { AppStore } from './src/store/appStore';

interface ProjectorAppProps {
  appStore: AppStore;
}

/** The root of an external display. It has no navigator, dialog stack, banner or toast. */
export function ProjectorApp({ appStore }: ProjectorAppProps): JSX.Element {
  const startup = useStore(appStore, state => state.startup);

  if (startup.status !== 'loaded') {
    return (
      <WallSurface>
        <LogoScene />
      </WallSurface>
    );
  }
  return (
    <SafeAreaProvider>
      <StoresProvider key={startup.generation} stores={startup.stores}>
        <ScreenBackground>
          <WallSurface>
            <ProjectorErrorBoundary>
              <ProjectorScreen />
            </ProjectorErrorBoundary>
          </WallSurface>
        </ScreenBackground>
      </StoresProvider>
    </SafeAreaProvider>
  );
}
