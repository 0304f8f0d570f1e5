import { createStrap, createStraps } from '../../fakes/bluetooth/fakeStrap';
import { FakeBleError, LOSS_MODELS } from '../../fakes/bluetooth/radioModel';
import { advanceTimersBySeconds } from '../../support/timers';
import { getStrapIds, runSession } from './radioHarness';

test('emits a reading for each notification', async () => {
  const { getEvents, clearEvents } = await runSession([createStrap('a', { bpm: 132 })], 5);

  clearEvents();
  await advanceTimersBySeconds(3);

  expect(getEvents('reading')).toEqual(Array(3).fill({ type: 'reading', strapId: 'a', bpm: 132 }));
});

test('subscribes to characteristic 0x2A37 of service 0x180D', async () => {
  const { manager } = await runSession([createStrap('a')], 0);
  const monitorSpy = jest.spyOn(manager, 'monitorCharacteristicForDevice');

  await advanceTimersBySeconds(5);

  expect(monitorSpy).toHaveBeenCalledWith(
    'a',
    '0000180d-0000-1000-8000-00805f9b34fb',
    '00002a37-0000-1000-8000-00805f9b34fb',
    expect.any(Function),
  );
});

test('keeps one connection per strap while the straps fit', async () => {
  const straps = createStraps('strap', 6);

  const { manager } = await runSession(straps, 60);

  expect(manager.getConnectedIds()).toEqual(getStrapIds(straps));
  expect(manager.attempts).toHaveLength(6);
});

test('reconnects 5 s after a connection drops', async () => {
  const { manager } = await runSession([createStrap('a')], 10);

  manager.dropLink('a');
  await advanceTimersBySeconds(10);

  expect(manager.attempts.slice(1)).toEqual([{ strapId: 'a', startedAt: 15_000 }]);
});

test('retries an attempt immediately after an error', async () => {
  const { manager } = await runSession([createStrap('a')], 0);
  jest
    .spyOn(manager, 'connectToDevice')
    .mockRejectedValueOnce(new FakeBleError('DeviceDisconnected'));

  await advanceTimersBySeconds(3);

  expect(manager.getConnectedIds()).toEqual(['a']);
});

test.each([
  { outcome: 'rejects', discover: () => Promise.reject(new FakeBleError('ServiceNotFound')) },
  { outcome: 'never settles', discover: () => new Promise<void>(() => {}) },
])('reconnects when service discovery $outcome', async ({ discover }) => {
  const { manager, collectReadIds } = await runSession([createStrap('a')], 0);
  jest
    .spyOn(manager, 'discoverAllServicesAndCharacteristicsForDevice')
    .mockImplementationOnce(discover);

  expect(await collectReadIds(30)).toEqual(['a']);
});

test('replaces a connection that stops notifying', async () => {
  const strap = createStrap('a');
  const { manager } = await runSession([strap], 5);

  strap.isNotifying = false;
  await advanceTimersBySeconds(22);

  expect(manager.attempts).toHaveLength(2);
});

test.each([{ hasContact: false }, { bpm: 0 }])('emits no reading for %j', async overrides => {
  const { getEvents } = await runSession([createStrap('a', overrides)], 10);

  expect(getEvents('reading')).toEqual([]);
});

test('reads a connected strap within 1 s of skin contact', async () => {
  const strap = createStrap('a', { hasContact: false });
  const { collectReadIds } = await runSession([strap], 10);

  strap.hasContact = true;

  expect(await collectReadIds(1)).toEqual(['a']);
});

test('updates the RSSI of a connected strap', async () => {
  const strap = createStrap('a');
  const { getEvents } = await runSession([strap], 5);

  strap.rssi = -85;
  await advanceTimersBySeconds(7);

  expect(getEvents('detection').pop()?.rssi).toBe(-85);
});

describe('battery', () => {
  test.each([
    { batteryPercent: 20, isLow: true },
    { batteryPercent: 21, isLow: false },
  ])('level $batteryPercent gives isLow $isLow', async ({ batteryPercent, isLow }) => {
    const { getEvents } = await runSession([createStrap('a', { batteryPercent })], 5);

    expect(getEvents('battery')).toEqual([{ type: 'battery', strapId: 'a', isLow }]);
  });

  test('a failed read does not fail the connection', async () => {
    const strap = createStrap('a', { batteryPercent: null });
    const { manager, collectReadIds } = await runSession([strap], 20);

    expect(await collectReadIds(1)).toEqual(['a']);
    expect(manager.attempts).toHaveLength(1);
  });

  test('is read again when the strap returns to range', async () => {
    const strap = createStrap('a', { batteryPercent: 5 });
    const { getEvents } = await runSession([strap], 5);
    strap.isInRange = false;
    await advanceTimersBySeconds(15);

    strap.batteryPercent = 100;
    strap.isInRange = true;
    await advanceTimersBySeconds(5);

    expect(getEvents('battery').map(({ isLow }) => isLow)).toEqual([true, false]);
  });
});

test('reports the timings of a connection with its first reading', async () => {
  const lossModel = {
    ...LOSS_MODELS.lossless,
    connectFailurePercent: 0,
    discoveryDurationMs: { min: 900, max: 900 },
  };

  const { getEvents } = await runSession([createStrap('a')], 5, { lossModel });

  expect(getEvents('connection')).toMatchObject([
    {
      strapId: 'a',
      report: { outcome: 'streaming', attemptCount: 1, openCount: 0, discoveryMs: 900 },
    },
  ]);
});
