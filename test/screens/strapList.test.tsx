import { act, screen } from '@testing-library/react-native';
import * as strapStatusModule from '../../src/components/straps/Straps/useStrapStatus';
import {
  advanceSeconds,
  openTab,
  pressButton,
  renderApp,
  renderLiveBoard,
  restartApp,
} from '../support/app';
import { STRAP_ID } from '../support/seed';
import {
  getOption,
  getStrapTitles,
  NEW_STRAP,
  openStrapsTab,
  pressOption,
  renderStrapsTab,
  startStreams,
} from '../support/straps';

describe('a row', () => {
  test('shows the label, advertised name, heart rate and wearer', async () => {
    await renderStrapsTab();

    expect(getOption('Blue 07')).toHaveTextContent(/Blue 07.*HRM 40213.*150 bpm.*Ana Ruiz/);
  });

  test('follows the heart rate', async () => {
    const services = await renderStrapsTab();

    startStreams(services, [{ id: STRAP_ID, bpm: 96 }]);
    await advanceSeconds(1);

    expect(screen.getByText('96 bpm')).toBeOnTheScreen();
  });

  test('gives the signal strength in words', async () => {
    await renderStrapsTab([{ ...NEW_STRAP, rssi: -92 }]);

    expect(getOption('HRM 50001')).toHaveAccessibleName(/weak signal/);
  });

  test('shows "No reading" for a strap that sends 0 bpm', async () => {
    await renderStrapsTab([{ ...NEW_STRAP, bpm: 0 }]);

    expect(getOption('HRM 50001')).toHaveTextContent(/No reading/);
  });

  test('shows a low battery', async () => {
    const { heartRateSource } = await renderStrapsTab();

    act(() => heartRateSource.emitEvent({ type: 'battery', strapId: STRAP_ID, isLow: true }));

    expect(getOption('Blue 07')).toHaveTextContent(/Low/);
  });

  test('shows when a known strap was last in range', async () => {
    const services = await renderStrapsTab();

    services.heartRateSource.stopStream(STRAP_ID);
    await restartApp(services, 3 * 24 * 3600);
    await openStrapsTab();

    expect(getOption('Blue 07')).toHaveTextContent(/Last seen 8 Jan/);
  });
});

describe('rendering', () => {
  // Each row calls this hook once per render, with its strap's identifier.
  let statusHook: jest.SpyInstance;
  beforeEach(() => {
    statusHook = jest.spyOn(strapStatusModule, 'useStrapStatus');
  });
  afterEach(() => statusHook.mockRestore());

  test('a new heart rate renders only its own row', async () => {
    const services = await renderStrapsTab([NEW_STRAP]);
    statusHook.mockClear();

    startStreams(services, [{ ...NEW_STRAP, bpm: 83 }]);
    await advanceSeconds(1);

    expect(statusHook.mock.calls).toEqual([['strap-2']]);
  });

  test('a new strap renders no existing row', async () => {
    const services = await renderStrapsTab();
    statusHook.mockClear();

    startStreams(services, [NEW_STRAP]);
    await advanceSeconds(1);

    expect(statusHook.mock.calls).toEqual([['strap-2']]);
  });

  test('a small change of RSSI renders no row', async () => {
    const services = await renderStrapsTab([{ ...NEW_STRAP, rssi: -60 }]);
    statusHook.mockClear();

    startStreams(services, [{ ...NEW_STRAP, rssi: -64 }]);
    await advanceSeconds(1);

    expect(statusHook).not.toHaveBeenCalled();
  });
});

describe('the order', () => {
  test('follows the labels and not the signal', async () => {
    const weakStrap = { id: 'weak', name: 'HRM 2', label: 'Blue 2', bpm: 80, rssi: -95 };
    const strongStrap = { id: 'strong', name: 'HRM 1', label: 'Blue 10', bpm: 80, rssi: -40 };

    await renderStrapsTab([], {
      students: [
        { displayName: 'Ana Ruiz', strap: strongStrap },
        { displayName: 'Leo Park', strap: weakStrap },
      ],
    });

    expect(getStrapTitles()).toEqual(['Blue 2', 'Blue 10']);
  });

  test('a strap that comes into range is added at the end', async () => {
    const services = await renderStrapsTab([NEW_STRAP]);

    startStreams(services, [{ id: 'late', name: 'HRM 10000', bpm: 70 }]);
    await advanceSeconds(1);

    expect(getStrapTitles()).toEqual(['Blue 07', 'HRM 50001', 'HRM 10000']);
  });

  test('assigning a strap does not move it', async () => {
    await renderStrapsTab([NEW_STRAP, { id: 'last', name: 'HRM 90000', bpm: 70 }]);

    await pressOption('HRM 90000');
    await pressOption('Leo Park');

    expect(getStrapTitles()).toEqual(['Blue 07', 'HRM 50001', 'HRM 90000']);
  });

  test('a new strap keeps its row when it goes out of range', async () => {
    const { heartRateSource } = await renderStrapsTab([NEW_STRAP]);

    heartRateSource.stopStream(NEW_STRAP.id);
    await advanceSeconds(11);

    expect(getOption('HRM 50001')).toHaveTextContent(/Out of range/);
  });

  test('a new strap that went out of range is gone on the next visit', async () => {
    const { heartRateSource } = await renderStrapsTab([NEW_STRAP]);

    heartRateSource.stopStream(NEW_STRAP.id);
    await openTab('Classes');
    await openStrapsTab();

    expect(getStrapTitles()).toEqual(['Blue 07']);
  });
});

describe('guidance', () => {
  test('the subtitle counts the straps in range', async () => {
    await renderStrapsTab([NEW_STRAP]);

    expect(screen.getByText('Scanning · 2 nearby')).toBeOnTheScreen();
  });

  test('an empty list says how to make a strap appear', async () => {
    await renderApp();

    await openStrapsTab();

    expect(screen.getByText(/Put a chest strap on with damp contacts/)).toBeOnTheScreen();
  });

  test('without a class, a button leads to Classes', async () => {
    await renderApp();
    await openStrapsTab();

    await pressButton('Go to Classes');

    expect(screen.getByRole('tab', { name: 'Classes' })).toBeSelected();
  });

  test('without students, a button opens the class', async () => {
    await renderStrapsTab([], { students: [] });

    await pressButton('Add students');

    expect(screen.getByRole('heading', { name: '7B' })).toBeOnTheScreen();
  });

  test('a running lesson is given as the reason for missing readings', async () => {
    await renderLiveBoard();

    await pressButton('Back to classes');
    await openStrapsTab();

    expect(screen.getByText(/A lesson is running, so straps/)).toBeOnTheScreen();
  });

  test('rotation is announced with its interval', async () => {
    const { heartRateSource } = await renderStrapsTab();

    act(() => heartRateSource.emitEvent({ type: 'rotation', intervalSeconds: 9 }));

    expect(
      screen.getByText('Straps are taking turns. Each updates about every 9 s.'),
    ).toBeOnTheScreen();
  });
});
