import { loadAppStores } from '../../src/store/loadAppStores';
import { startAppStores } from '../../src/store/startAppStores';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { seedClass, type ClassSeed } from '../support/seed';
import { advanceTimersBySeconds } from '../support/timers';

let stopStores: () => void;

afterEach(() => stopStores());

/** By default the class has one student with a strap. */
async function startSession(services: FakeServices, seed?: ClassSeed) {
  await seedClass(services, seed);
  const stores = await loadAppStores(services);
  stopStores = startAppStores(stores);
  stores.sessionStore
    .getState()
    .startSession(stores.rosterStore.getState().classes[0]!.id, 'teacher');
  await advanceTimersBySeconds(1);
  return stores;
}

test('runs from the start to the end of a session with a strap', async () => {
  const services = createFakeServices();
  const { sessionStore } = await startSession(services);
  expect(services.foregroundService.isRunning).toBe(true);

  await sessionStore.getState().endSession(1_000);

  expect(services.foregroundService.isRunning).toBe(false);
});

test('does not start for a session without straps', async () => {
  const services = createFakeServices();

  await startSession(services, { students: [{ displayName: 'Leo' }] });

  expect(services.foregroundService.isRunning).toBe(false);
});

test('does not start without the Bluetooth permission', async () => {
  const services = createFakeServices();
  services.bluetoothPermission.isDenied = true;

  await startSession(services);

  expect(services.foregroundService.isRunning).toBe(false);
});

test('starts only once the app is visible', async () => {
  const services = createFakeServices();
  services.appState.setState('background');
  await startSession(services);
  expect(services.foregroundService.isRunning).toBe(false);

  services.appState.setState('active');

  expect(services.foregroundService.isRunning).toBe(true);
});

test('keeps running in the background', async () => {
  const services = createFakeServices();
  await startSession(services);

  services.appState.setState('background');

  expect(services.foregroundService.isRunning).toBe(true);
});

test('a failed start is logged', async () => {
  const services = createFakeServices();
  jest.spyOn(services.foregroundService, 'startService').mockRejectedValue(new Error('refused'));

  const { errorLog } = await startSession(services);

  expect(await errorLog.readEntries()).toMatchObject([{ operation: 'foregroundService' }]);
});
