import { act, render, screen, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { View } from 'react-native';
import { App } from '../../App';
import { ProjectorApp } from '../../ProjectorApp';
import { createAppStore } from '../../src/store/appStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { advanceSeconds, flushUpdates, pressButton } from './app';
import { runWithStores, seedClass, type ClassSeed } from './seed';
import { READING_DELAY_SECONDS } from './wallBoard';

export async function setDisplayConnected({ externalDisplay }: FakeServices, isConnected: boolean) {
  act(() => externalDisplay.setConnected(isConnected));
  await flushUpdates();
}

/** Renders both roots, with a display that is projecting. `committedRoots` gains an id per commit. */
export async function renderBothRoots(seed?: ClassSeed) {
  const services = createFakeServices();
  await seedClass(services, seed);
  await runWithStores(services, ({ settingsStore }) =>
    settingsStore.getState().updateSettings({ displayMode: 'wall' }),
  );
  services.externalDisplay.setConnected(true);

  const appStore = createAppStore(services);
  const committedRoots: string[] = [];
  render(
    <>
      {Object.entries({ projector: ProjectorApp, tablet: App }).map(([id, Root]) => (
        <View key={id} testID={id}>
          <Profiler id={id} onRender={() => committedRoots.push(id)}>
            <Root appStore={appStore} />
          </Profiler>
        </View>
      ))}
    </>,
  );
  await flushUpdates();

  const projector = within(screen.getByTestId('projector'));
  return { services, committedRoots, projector, tablet: within(screen.getByTestId('tablet')) };
}

export async function renderBothBoards(seed?: ClassSeed) {
  const roots = await renderBothRoots(seed);
  await pressButton(/^Start lesson/);
  await advanceSeconds(READING_DELAY_SECONDS);
  return roots;
}
