import { screen } from '@testing-library/react-native';
import {
  createDevice,
  getSessionKey,
  interruptSession,
  TRUNCATED_JSON,
} from '../storage/storageSupport';
import {
  advanceSeconds,
  pressButton,
  renderApp,
  renderLiveBoard,
  restartApp,
  setAppState,
  typeText,
} from '../support/app';
import { seedSession } from '../support/seedSession';

describe('a failed write', () => {
  async function renderWithFailedWrites() {
    const services = await renderLiveBoard();
    services.storage.failsWrites = true;
    await advanceSeconds(30);
    return services;
  }

  test('shows the banner', async () => {
    await renderWithFailedWrites();

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  test('the banner stays if Retry fails too', async () => {
    await renderWithFailedWrites();

    await pressButton('Retry');

    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
  });

  test('the banner clears by itself once a write succeeds', async () => {
    const { storage } = await renderWithFailedWrites();

    storage.failsWrites = false;
    await advanceSeconds(10);

    expect(screen.queryByText("Couldn't save")).not.toBeOnTheScreen();
  });

  test('Retry clears the banner at once', async () => {
    const { storage } = await renderWithFailedWrites();

    storage.failsWrites = false;
    await pressButton('Retry');

    expect(screen.queryByText("Couldn't save")).not.toBeOnTheScreen();
  });

  test('Retry stores what had failed', async () => {
    const services = await renderWithFailedWrites();

    services.storage.failsWrites = false;
    await pressButton('Retry');
    await restartApp(services);

    expect(screen.getByText(/0\.5 minutes are saved/)).toBeOnTheScreen();
  });
});

test('a move to the background saves the seconds since the last batch', async () => {
  const services = await renderLiveBoard();
  await advanceSeconds(6);

  await setAppState('background');
  await restartApp(services);

  expect(screen.getByText(/0\.1 minutes are saved/)).toBeOnTheScreen();
});

describe('start-up', () => {
  /** 7B has one session, all of it in MVPA. */
  async function renderWithValue(key: string, json: string) {
    const { services, storage, classId } = await createDevice();
    await seedSession(services, classId, { seconds: 20, observedZone: 3 });
    storage.values.set(key, json);
    storage.resetRecording();
    await renderApp(services);
    return storage;
  }

  async function confirmReset(label: string) {
    await pressButton(label);
    await typeText('Type RESET to confirm', 'reset');
    await pressButton('Reset');
  }

  test.each([
    ['schemaVersion', 'The saved data is damaged.'],
    ['classes', 'The saved list of classes is damaged.'],
    ['students', 'The saved list of students is damaged.'],
    ['students/1', 'The saved list of students is damaged.'],
    ['straps', 'The saved list of straps is damaged.'],
    ['assignments', 'The saved strap assignments are damaged.'],
    ['settings', 'The saved settings are damaged.'],
  ])('an unreadable "%s" shows "%s"', async (key, cause) => {
    await renderWithValue(key, TRUNCATED_JSON);

    expect(screen.getByText(`${cause} Nothing has been changed.`)).toBeOnTheScreen();
  });

  test.each([
    ['classes', TRUNCATED_JSON],
    ['schemaVersion', '3'],
  ])('no data is written while "%s" is %s', async (key, json) => {
    const storage = await renderWithValue(key, json);

    await pressButton('Try again');
    await advanceSeconds(60);

    expect(storage.getDataWrites()).toEqual([]);
  });

  test.each([
    ['students', 'Reset students'],
    ['straps', 'Reset straps'],
    ['assignments', 'Reset strap assignments'],
    ['settings', 'Reset settings'],
  ])('with an unreadable "%s", "%s" opens the class with its lesson', async (key, label) => {
    await renderWithValue(key, TRUNCATED_JSON);

    await confirmReset(label);

    expect(screen.getByText(/^7B · /)).toBeOnTheScreen();
    expect(screen.getAllByText(/100%/)).not.toHaveLength(0);
  });

  test('a reset that fails says so', async () => {
    const storage = await renderWithValue('settings', TRUNCATED_JSON);
    storage.failsWrites = true;

    await confirmReset('Reset settings');

    expect(screen.getByText("Couldn't reset it. Check the free storage space.")).toBeOnTheScreen();
  });

  test('"Erase all data" leads from unreadable classes to a fresh install', async () => {
    await renderWithValue('classes', TRUNCATED_JSON);

    await pressButton('Erase all data');
    await typeText('Type ERASE to confirm', 'erase');
    await pressButton('Erase');

    expect(screen.getByRole('button', { name: 'Create your first class' })).toBeOnTheScreen();
  });

  test.each([
    'sessionMonths',
    'sessionIndex/2027-01',
    'runningSession',
    'pendingRemovals',
    'entitlement',
  ])('an unreadable "%s" does not stop the app', async key => {
    await renderWithValue(key, TRUNCATED_JSON);

    expect(screen.getByText('7B · 2 students')).toBeOnTheScreen();
  });

  test('a newer schemaVersion asks for an update, and offers no erasure', async () => {
    await renderWithValue('schemaVersion', '3');

    expect(screen.getByText('Update Rallybeat')).toBeOnTheScreen();
    expect(screen.queryByText('Erase all data')).not.toBeOnTheScreen();
  });
});

describe('a failed read at start-up', () => {
  async function renderWithFailedReads() {
    const { services, storage } = await createDevice();
    storage.failsReads = true;
    return renderApp(services);
  }

  test('names the cause, and offers no erasure', async () => {
    await renderWithFailedReads();

    expect(screen.getByText(/^The device's storage didn't respond/)).toBeOnTheScreen();
    expect(screen.queryByText('Erase all data')).not.toBeOnTheScreen();
  });

  test('"Try again" opens the data once reads succeed', async () => {
    const { storage } = await renderWithFailedReads();

    storage.failsReads = false;
    await pressButton('Try again');

    expect(screen.getByText('7B · 2 students')).toBeOnTheScreen();
  });
});

describe('an interrupted lesson', () => {
  async function renderWithUnreadable(keySuffix: string) {
    const { services, storage, ref } = await interruptSession(30);
    storage.values.set(getSessionKey(ref, keySuffix), TRUNCATED_JSON);
    storage.resetRecording();
    await renderApp(services);
    return storage;
  }

  test('with an unreadable batch warns that time is missing', async () => {
    await renderWithUnreadable('batches/1');

    expect(screen.getByText(/^Part of what it saved is damaged/)).toBeOnTheScreen();
  });

  test('with an unreadable record says that it is damaged', async () => {
    await renderWithUnreadable('record');

    expect(screen.getByText(/^What it saved is damaged/)).toBeOnTheScreen();
  });

  test('with an unreadable record is not deleted without confirmation', async () => {
    const storage = await renderWithUnreadable('record');

    await pressButton('Delete lesson');
    await pressButton('Cancel');

    expect(storage.getDataWrites()).toEqual([]);
  });

  test('with an unreadable record can be deleted, so that another lesson can start', async () => {
    await renderWithUnreadable('record');

    await pressButton('Delete lesson');
    await pressButton('Delete');
    await pressButton(/^Start lesson/);

    expect(screen.getByRole('button', { name: 'End lesson' })).toBeOnTheScreen();
  });
});
