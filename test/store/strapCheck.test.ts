import { getTypicalIntervalSeconds } from '../../src/domain/straps/strapCheck/strapCheck';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import { startAppStores } from '../../src/store/startAppStores';
import { createSimulatedSource } from '../fakes/bluetooth/createSimulatedSource';
import { FakeBleManager } from '../fakes/bluetooth/FakeBleManager';
import { createStrap, createStraps, type FakeStrap } from '../fakes/bluetooth/fakeStrap';
import { createSlowStart } from '../fakes/bluetooth/strapBehaviors';
import { createFakeServices } from '../fakes/createFakeServices';
import { advanceTimersBySeconds } from '../support/timers';

let stores: AppStores;
let stopStores: () => void;

afterEach(() => {
  stores.strapCheckStore.getState().clearCheck();
  stopStores();
});

/** Starts a check through the production adapter, on Android. */
async function startCheck(straps: FakeStrap[]) {
  const manager = new FakeBleManager(straps);
  const heartRateSource = createSimulatedSource(manager);
  stores = await loadAppStores({
    ...createFakeServices(),
    appState: manager.appState,
    heartRateSource,
  });
  stopStores = startAppStores(stores);
  stores.strapCheckStore.getState().startCheck();
  return manager;
}

async function runCheck(straps: FakeStrap[]) {
  await startCheck(straps);
  await advanceTimersBySeconds(60);
  return stores.strapCheckStore.getState().check!;
}

test.each([
  { overrides: {}, expected: { verdict: 'working', intervalSeconds: 1 } },
  { overrides: { bpm: 0 }, expected: { verdict: 'noPulse' } },
  { overrides: { isConnectable: false }, expected: { verdict: 'notConnecting' } },
  { overrides: { batteryPercent: 10 }, expected: { isBatteryLow: true } },
  { overrides: { rssi: -90 }, expected: { rssi: -90 } },
])('a strap with $overrides has the result $expected', async ({ overrides, expected }) => {
  const { results } = await runCheck([createStrap('a', overrides)]);

  expect(results).toMatchObject([expected]);
});

test('measures the time between turns, not between the readings of one turn', async () => {
  const { results } = await runCheck(createStraps('strap', 24));

  expect(Math.abs(getTypicalIntervalSeconds(results)! - 14)).toBeLessThanOrEqual(2);
});

test('a strap that has had no turn is not blamed', async () => {
  const { results } = await runCheck(createStraps('slow', 40, createSlowStart(8_000)));

  expect(new Set(results.map(({ verdict }) => verdict))).toEqual(
    new Set(['working', 'notChecked']),
  );
});

test('the minute starts again after Bluetooth was off', async () => {
  const manager = await startCheck([createStrap('a')]);
  await advanceTimersBySeconds(30);
  manager.setAdapterState('PoweredOff');
  await advanceTimersBySeconds(40);

  manager.setAdapterState('PoweredOn');
  await advanceTimersBySeconds(5);

  expect(stores.strapCheckStore.getState().check?.elapsedSeconds).toBe(5);
});

test('a finished check releases the radio', async () => {
  const manager = await startCheck([createStrap('a')]);

  await advanceTimersBySeconds(61);

  expect(manager.getConnectedIds()).toEqual([]);
});
