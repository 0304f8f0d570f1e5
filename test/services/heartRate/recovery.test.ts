import { createStrap, createStraps, POLAR_BROADCAST } from '../../fakes/bluetooth/fakeStrap';
import { advanceTimersBySeconds } from '../../support/timers';
import { createRadio, getStrapIds, runSession } from './radioHarness';

describe.each([
  { adapterState: 'PoweredOff', expectedState: 'off' },
  { adapterState: 'Unauthorized', expectedState: 'unauthorized' },
] as const)('adapter state $adapterState, then PoweredOn', ({ adapterState, expectedState }) => {
  async function runInterruptedSession(strapCount: number) {
    const radio = await runSession(createStraps('strap', strapCount), 10);
    radio.manager.setAdapterState(adapterState);
    await advanceTimersBySeconds(5);
    radio.manager.setAdapterState('PoweredOn');
    await advanceTimersBySeconds(10);
    return radio;
  }

  test('reports each state', async () => {
    const { getEvents } = await runInterruptedSession(1);

    expect(getEvents('bluetoothState').map(({ state }) => state)).toEqual([
      'on',
      expectedState,
      'on',
    ]);
  });

  test('restores every persistent connection', async () => {
    const { manager } = await runInterruptedSession(6);

    expect(manager.getConnectedIds()).toHaveLength(6);
  });

  test('resumes rotation', async () => {
    const { collectReadIds } = await runInterruptedSession(12);

    expect(await collectReadIds(10)).toHaveLength(12);
  });
});

describe.each([
  { errorName: 'BluetoothUnauthorized', expectedState: 'unauthorized' },
  { errorName: 'LocationServicesDisabled', expectedState: 'locationOff' },
] as const)('scan error $errorName that clears later', ({ errorName, expectedState }) => {
  async function runDelayedSession() {
    const radio = createRadio([createStrap('a')]);
    radio.manager.scanErrorName = errorName;
    radio.setSession(['a']);
    await advanceTimersBySeconds(25);
    radio.manager.scanErrorName = null;
    await advanceTimersBySeconds(10);
    return radio;
  }

  test('reports each state once', async () => {
    const { getEvents } = await runDelayedSession();

    expect(getEvents('bluetoothState').map(({ state }) => state)).toEqual([
      'on',
      expectedState,
      'on',
    ]);
  });

  test('reads the strap', async () => {
    const { collectReadIds } = await runDelayedSession();

    expect(await collectReadIds(1)).toEqual(['a']);
  });
});

test('reads a strap that comes into range during the lesson', async () => {
  const strap = createStrap('a', { isInRange: false });
  const { collectReadIds } = await runSession([strap], 60);

  strap.isInRange = true;

  expect(await collectReadIds(5)).toEqual(['a']);
});

test('reads a strap whose identifier changed once the target names it', async () => {
  const strap = createStrap('old');
  const { manager, setSession, collectReadIds } = await runSession([strap], 10);

  strap.isInRange = false;
  manager.addStrap(createStrap('new'));
  setSession(['new']);

  expect(await collectReadIds(5)).toEqual(['new']);
});

describe('in the background, without timers', () => {
  test('broadcasts are read through a filtered scan', async () => {
    const { manager, collectReadIds } = await runSession([createStrap('a', POLAR_BROADCAST)], 5);

    manager.appState.setState('background');

    expect(await collectReadIds(3)).toEqual(['a']);
  });

  test('rotation continues', async () => {
    const straps = createStraps('strap', 10);
    const { manager, collectReadIds } = await runSession(straps, 5);

    manager.appState.setState('background');
    await advanceTimersBySeconds(20);

    expect(await collectReadIds(15)).toEqual(getStrapIds(straps));
  });

  test('a dropped connection is restored', async () => {
    const { manager, collectReadIds } = await runSession([createStrap('a')], 5);

    manager.appState.setState('background');
    manager.dropLink('a');

    expect(await collectReadIds(11)).toEqual(['a']);
  });

  test('discovery releases the radio', async () => {
    const { manager, source } = createRadio([createStrap('a')]);
    source.setTarget({ mode: 'discovery' });
    await advanceTimersBySeconds(5);

    manager.appState.setState('background');
    await advanceTimersBySeconds(1);

    expect(manager.getRunningScans()).toEqual([]);
    expect(manager.getConnectedIds()).toEqual([]);
  });
});

test('the scan is unfiltered again in the foreground', async () => {
  const { manager } = await runSession([], 1);

  manager.appState.setState('background');
  manager.appState.setState('active');

  expect(manager.getRunningScans()).toMatchObject([{ serviceUuids: null }]);
});

describe('a second lesson', () => {
  test('receives the adapter state again', async () => {
    const { manager, setSession, clearEvents, getEvents } = await runSession([createStrap('a')], 5);
    manager.setAdapterState('PoweredOff');
    await advanceTimersBySeconds(1);
    clearEvents();

    setSession(['a'], 'session-2');

    expect(getEvents('bluetoothState')).toEqual([{ type: 'bluetoothState', state: 'off' }]);
  });

  test('does not count the idle time before it as a rotation interval', async () => {
    const straps = createStraps('strap', 24);
    const { source, setSession, getEvents } = await runSession(straps, 60);
    source.setTarget({ mode: 'idle' });
    await advanceTimersBySeconds(900);

    setSession(getStrapIds(straps), 'session-2');
    await advanceTimersBySeconds(60);

    const intervalsSeconds = getEvents('rotation').map(event => event.intervalSeconds ?? 0);
    expect(Math.max(...intervalsSeconds)).toBeLessThan(30);
  });
});
