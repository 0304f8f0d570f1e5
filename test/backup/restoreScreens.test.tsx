import { screen } from '@testing-library/react-native';
import { SCHEMA_VERSION } from '../../src/services/storage/migrations/migrateStorage';
import { moveClock, TRUNCATED_JSON } from '../storage/storageSupport';
import { advanceSeconds, openTab, pressButton, renderApp, typeText } from '../support/app';
import { seedClass } from '../support/seed';
import { seedSession } from '../support/seedSession';
import {
  createArchiveOfValues,
  createSourceDevice,
  createTargetDevice,
  transferBackup,
} from './backupDevices';
import { OTHER_CODE, RECOVERY_CODE } from './backupSupport';

async function chooseFile() {
  await pressButton(/^Restore from a backup/);
  await pressButton('Choose file');
}

async function enterCode(code = RECOVERY_CODE) {
  await typeText('Recovery code', code);
  await pressButton('Continue');
}

async function confirmReplacement() {
  await typeText('Type REPLACE to confirm', 'replace');
  await pressButton('Restore');
}

describe('on a fresh install', () => {
  async function renderFreshInstall() {
    const { services } = await createSourceDevice();
    await seedClass(services, { name: '8C' });
    const { target, file } = await transferBackup(services);
    await renderApp(target);
    return { target, file };
  }

  test("it shows the backup's date and counts", async () => {
    await renderFreshInstall();
    await chooseFile();

    await enterCode('k7m4 9xht c3pw ra6d ye4n j7fk');

    expect(
      screen.getByLabelText('8 Jan 2027, 10:05: 2 classes, 4 students, 1 lesson and 1 strap'),
    ).toBeOnTheScreen();
  });

  test('a second restored class can start a lesson on Free', async () => {
    await renderFreshInstall();
    await chooseFile();
    await enterCode();
    await pressButton('Restore');

    await pressButton(/^Start lesson.*8C/);

    expect(screen.getByRole('button', { name: 'End lesson' })).toBeOnTheScreen();
  });

  test('it then says where to match the straps', async () => {
    await renderFreshInstall();
    await chooseFile();
    await enterCode();

    await pressButton('Restore');

    expect(screen.getByRole('button', { name: 'Open Straps' })).toBeOnTheScreen();
  });

  test('a wrong code says so, and stays for correction', async () => {
    await renderFreshInstall();
    await chooseFile();

    await enterCode(OTHER_CODE);

    expect(screen.getByText(/^That code doesn't open this backup/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(OTHER_CODE);
  });

  test('a corrupt file is reported as damaged', async () => {
    const { file } = await renderFreshInstall();
    file.archive.textByName.set('part-0.json', '{}');
    await chooseFile();
    await enterCode();

    await pressButton('Restore');

    expect(
      screen.getByText(/^That backup is damaged\..* Nothing has been changed\.$/),
    ).toBeOnTheScreen();
  });

  test('after a refused file, the next one needs no retyping of the code', async () => {
    const { file } = await renderFreshInstall();
    file.archive.textByName.delete('part-0.json');
    await chooseFile();
    await enterCode();

    await pressButton('Choose file');

    expect(screen.getByLabelText('Recovery code')).toHaveDisplayValue(RECOVERY_CODE);
  });

  test('a newer format asks for an update', async () => {
    const { target } = await renderFreshInstall();
    await createArchiveOfValues(target, {}, SCHEMA_VERSION + 1);
    await chooseFile();

    await enterCode();

    expect(screen.getByText(/^Update Rallybeat/)).toBeOnTheScreen();
  });
});

describe('over existing data', () => {
  async function renderConfirmation() {
    const device = await createTargetDevice();
    moveClock(60);
    await seedSession(device.services, device.classId, { seconds: 1 });
    await renderApp(device.services);
    await openTab('Settings');
    await chooseFile();
    await enterCode();
    return device;
  }

  test('it says what it will replace', async () => {
    await renderConfirmation();

    expect(
      screen.getByText(
        /1 class, 1 student, 2 lessons and 0 straps.* You will lose 1 lesson taught since this backup\./,
      ),
    ).toBeOnTheScreen();
  });

  test('it needs a typed confirmation', async () => {
    await renderConfirmation();

    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
  });

  test('it replaces the classes', async () => {
    await renderConfirmation();

    await confirmReplacement();

    expect(screen.getByText(/^7B · /)).toBeOnTheScreen();
    expect(screen.queryByText(/^9A · /)).not.toBeOnTheScreen();
  });

  test('Cancel during the progress changes nothing', async () => {
    const { services, storage } = await renderConfirmation();
    const previousValues = new Map(storage.values);
    const setMany = storage.setMany.bind(storage);
    storage.setMany = entries =>
      new Promise(resolve => setTimeout(() => resolve(setMany(entries)), 1000));
    await confirmReplacement();
    await advanceSeconds(2);

    await pressButton('Cancel');
    await advanceSeconds(5);

    expect(storage.values).toEqual(previousValues);
    expect(services.backupFiles.listFileNames()).toEqual([]);
  });
});

test('the screen for unreadable data restores a backup', async () => {
  const { services, storage } = await createTargetDevice();
  storage.values.set('classes', TRUNCATED_JSON);
  await renderApp(services);
  await chooseFile();
  await enterCode();

  await confirmReplacement();

  expect(screen.getByText(/^7B · /)).toBeOnTheScreen();
});
