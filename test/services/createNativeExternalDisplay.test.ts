import { createNativeExternalDisplay } from '../../src/services/externalDisplay/createNativeExternalDisplay';
import NativeExternalDisplay from '../../src/services/specs/NativeExternalDisplay';
import { loadAppStores } from '../../src/store/loadAppStores';
import { startAppStores } from '../../src/store/startAppStores';
import { createFakeServices } from '../fakes/createFakeServices';

/** Like both native modules with a display connected: it emits the status after each call. */
jest.mock('../../src/services/specs/NativeExternalDisplay', () => {
  const listeners = new Set<(mockStatus: string) => void>();
  return {
    setProjectionEnabled: jest.fn((isEnabled: boolean) =>
      listeners.forEach(listener => listener(isEnabled ? 'projecting' : 'mirroring')),
    ),
    onStatusChange(listener: (mockStatus: string) => void) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
});

async function startStores() {
  const externalDisplay = createNativeExternalDisplay();
  const stores = await loadAppStores({ ...createFakeServices(), externalDisplay });
  return { ...stores, stopStores: startAppStores(stores) };
}

test('a display that was connected before the launch is reported', async () => {
  const { displayStore } = await startStores();

  expect(displayStore.getState().status).toBe('mirroring');
});

test('displayMode "wall" starts the projection', async () => {
  const { displayStore, settingsStore } = await startStores();

  settingsStore.getState().updateSettings({ displayMode: 'wall' });

  expect(displayStore.getState().status).toBe('projecting');
});

test('stopping the stores does not return to mirroring', async () => {
  const { settingsStore, stopStores } = await startStores();
  settingsStore.getState().updateSettings({ displayMode: 'wall' });

  stopStores();

  expect(NativeExternalDisplay.setProjectionEnabled).toHaveBeenLastCalledWith(true);
});
