import { act, screen } from '@testing-library/react-native';
import { getLoadedStores } from '../../src/store/appStore';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import { getSessionKey, moveClock, TRUNCATED_JSON } from '../storage/storageSupport';
import {
  doublePressButton,
  getAppStore,
  openTab,
  pressButton,
  renderApp,
  restartApp,
  typeText,
} from '../support/app';
import { runWithStores } from '../support/seed';
import { seedSession } from '../support/seedSession';
import { createSourceDevice } from './backupDevices';
import { backUpStores } from './backupSupport';

const DAY_SECONDS = 86_400;
const GENERATED_CODE = 'YXWT-RPNM-KJHF EDCA-9764-3YXW';

async function openFirstBackup(services: FakeServices) {
  await renderApp(services);
  await openTab('Settings');
  await pressButton(/^Back up/);
}

async function prepareFirstBackup() {
  const { services } = await createSourceDevice();
  await openFirstBackup(services);
  await pressButton("I've noted it");
  return services;
}

/** Starts a session without leaving the current screen. */
function startSessionInBackground(classId: string) {
  return act(async () =>
    getLoadedStores(getAppStore())!.sessionStore.getState().startSession(classId, 'teacher'),
  );
}

test('no file is created before the code is confirmed', async () => {
  const { services } = await createSourceDevice();

  await openFirstBackup(services);

  expect(screen.getByText(GENERATED_CODE)).toBeOnTheScreen();
  expect(services.backupFiles.listFileNames()).toEqual([]);
});

test('Settings shows the same code after a restart', async () => {
  const services = await prepareFirstBackup();
  services.secureRandom.getRandomBytes = count => new Uint8Array(count);
  await restartApp(services);

  await openTab('Settings');
  await pressButton(/^Recovery code/);

  expect(screen.getByText(GENERATED_CODE)).toBeOnTheScreen();
});

test('the second backup needs no confirmation', async () => {
  await prepareFirstBackup();
  await pressButton('Save file');

  await pressButton(/^Back up/);

  expect(
    screen.getByLabelText('8 Jan 2027, 10:05: 1 class, 2 students, 1 lesson and 1 strap'),
  ).toBeOnTheScreen();
});

test('Settings shows the date of a saved backup', async () => {
  await prepareFirstBackup();

  await pressButton('Save file');

  expect(screen.getByText('Last backup: 8 Jan 2027')).toBeOnTheScreen();
});

test('a saved backup leaves no file on the device', async () => {
  const { backupFiles } = await prepareFirstBackup();

  await pressButton('Save file');

  expect(backupFiles.listFileNames()).toEqual([]);
});

test('a double tap opens one save dialog', async () => {
  const { backupFiles } = await prepareFirstBackup();
  const saveFile = jest.spyOn(backupFiles.dialogs, 'saveFile');

  await doublePressButton('Save file');

  expect(saveFile).toHaveBeenCalledTimes(1);
});

test('a cancelled save does not count as a backup', async () => {
  const { backupFiles } = await prepareFirstBackup();
  backupFiles.dialogs.outcome = 'cancellation';

  await pressButton('Save file');
  await pressButton('Cancel');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a failed save says so', async () => {
  const { backupFiles } = await prepareFirstBackup();
  backupFiles.dialogs.outcome = 'failure';

  await pressButton('Save file');

  expect(screen.getByText(/^Couldn't save it there/)).toBeOnTheScreen();
});

test('a backup that failed on a full disk can be tried again', async () => {
  const { services } = await createSourceDevice();
  services.backupFiles.freeBytes = 0;
  await openFirstBackup(services);
  await pressButton("I've noted it");
  services.backupFiles.freeBytes = Infinity;

  await pressButton('Try again');

  expect(screen.getByText('Save your backup')).toBeOnTheScreen();
});

test('a backup names the lesson whose readings it left out', async () => {
  const { services, storage, ref } = await createSourceDevice();
  storage.values.set(getSessionKey(ref, 'samples/0'), TRUNCATED_JSON);
  await openFirstBackup(services);

  await pressButton("I've noted it");

  expect(screen.getByText('7B, 8 Jan 2027: some readings')).toBeOnTheScreen();
});

test.each([/^Back up/, /^Restore from a backup/])(
  '%s asks to end a running lesson first',
  async name => {
    const { services, classId } = await createSourceDevice();
    await renderApp(services);
    await openTab('Settings');
    await startSessionInBackground(classId);

    await pressButton(name);

    expect(screen.getByText('End the lesson first')).toBeOnTheScreen();
  },
);

describe('staged plaintext is deleted', () => {
  async function stageEntry({ backupFiles }: FakeServices) {
    await backupFiles.createWorkspace().writeEntry('part-0.json', 'Ana Ruiz');
  }

  test('by the start-up after a kill, even a failed one', async () => {
    const services = createFakeServices(new MemoryStorage({ classes: TRUNCATED_JSON }));
    await stageEntry(services);

    await renderApp(services);

    expect(services.backupFiles.listFileNames()).toEqual([]);
  });

  test('by Erase all data', async () => {
    const services = await renderApp();
    await stageEntry(services);

    await openTab('Settings');
    await pressButton('Erase all data');
    await typeText('Type ERASE to confirm', 'erase');
    await pressButton('Erase');

    expect(services.backupFiles.listFileNames()).toEqual([]);
  });
});

describe('the reminder', () => {
  async function renderAfterDays(dayCount: number) {
    const device = await createSourceDevice();
    moveClock(dayCount * DAY_SECONDS);
    await renderApp(device.services);
    return device;
  }

  test.each([
    [29, 0],
    [30, 1],
  ])('after %i days shows %i times', async (dayCount, expectedCount) => {
    await renderAfterDays(dayCount);

    expect(screen.queryAllByText('Time for a backup')).toHaveLength(expectedCount);
  });

  test.each([
    [19, 0],
    [20, 1],
  ])(
    'after %i lessons since the last backup shows %i times',
    async (sessionCount, expectedCount) => {
      const { services, classId } = await createSourceDevice();
      await runWithStores(services, backUpStores);
      moveClock(60);
      for (let index = 0; index < sessionCount; index += 1) {
        await seedSession(services, classId, { seconds: 1 });
      }

      await renderApp(services);

      expect(screen.queryAllByText('Time for a backup')).toHaveLength(expectedCount);
    },
  );

  test('goes once a backup is saved', async () => {
    await renderAfterDays(30);

    await pressButton('Back up now');
    await pressButton("I've noted it");
    await pressButton('Save file');

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await renderAfterDays(30);

    await pressButton('Dismiss');

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });

  test('is hidden during a lesson', async () => {
    const { classId } = await renderAfterDays(30);

    await startSessionInBackground(classId);

    expect(screen.queryByText('Time for a backup', { includeHiddenElements: true })).toBeNull();
  });
});
