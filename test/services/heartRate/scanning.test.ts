import { UUIDS } from '../../../src/services/heartRate/BleClient';
import { createStrap, POLAR_BROADCAST } from '../../fakes/bluetooth/fakeStrap';
import { advanceTimersBySeconds } from '../../support/timers';
import { createRadio, runSession } from './radioHarness';

test('scans unfiltered, with duplicates and low latency', async () => {
  const { manager } = await runSession([], 1);

  expect(manager.getRunningScans()).toMatchObject([
    { serviceUuids: null, options: { allowDuplicates: true, scanMode: 2 } },
  ]);
});

test('reports the name and RSSI of a strap that is not in the lesson', async () => {
  const { getEvents, setSession } = createRadio([createStrap('a', { name: 'TICKR 1', rssi: -71 })]);

  setSession([]);
  await advanceTimersBySeconds(1);

  expect(getEvents('detection')).toEqual([
    { type: 'detection', strapId: 'a', name: 'TICKR 1', rssi: -71 },
  ]);
});

test('keeps the name when later packets omit it', async () => {
  const strap = createStrap('a', { name: 'TICKR 1', isConnectable: false });
  const { getEvents } = await runSession([strap], 2);

  strap.name = null;
  await advanceTimersBySeconds(5);

  expect(getEvents('detection').pop()?.name).toBe('TICKR 1');
});

test('ignores a device without the heart-rate service', async () => {
  const { getEvents } = await runSession([createStrap('speaker', { serviceUuids: [] })], 5);

  expect(getEvents('detection')).toEqual([]);
});

test('replaces the scan every 4 minutes', async () => {
  const { manager } = await runSession([], 500);

  expect(manager.scans).toMatchObject([
    { startedAt: 0, isRunning: false },
    { startedAt: 240_000, isRunning: false },
    { startedAt: 480_000, isRunning: true },
  ]);
});

test('defers a fifth scan start until 30 s after the first', async () => {
  const { manager, source } = createRadio([]);

  for (let index = 0; index < 10; index++) {
    source.setTarget({ mode: 'idle' });
    source.setTarget({ mode: 'discovery' });
    await advanceTimersBySeconds(1);
  }
  await advanceTimersBySeconds(30);

  expect(manager.scans.map(scan => scan.startedAt)).toEqual([0, 1_000, 2_000, 3_000, 30_000]);
});

test('retries a failed scan every 10 s', async () => {
  const { manager, setSession } = createRadio([]);
  manager.scanErrorName = 'ScanStartFailed';

  setSession([]);
  await advanceTimersBySeconds(25);

  expect(manager.scans.map(scan => scan.startedAt)).toEqual([0, 10_000, 20_000]);
});

test('filters the scan once every strap of the session has advertised 0x180D', async () => {
  const { manager } = await runSession([createStrap('a')], 2);

  expect(manager.getRunningScans()[0]?.serviceUuids).toContain(UUIDS.heartRateService);
});

test.each([
  { type: 'a Polar', overrides: POLAR_BROADCAST },
  { type: 'an absent', overrides: { isInRange: false } },
])('does not filter the scan of a session with $type strap', async ({ overrides }) => {
  const { manager } = await runSession([createStrap('a'), createStrap('b', overrides)], 5);

  expect(manager.getRunningScans()).toMatchObject([{ serviceUuids: null }]);
});
