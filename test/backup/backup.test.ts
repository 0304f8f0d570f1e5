import { KEYS } from '../../src/services/storage/storageKeys';
import type { FakeArchive } from '../fakes/backup/FakeBackupFiles';
import { createFakeServices } from '../fakes/createFakeServices';
import {
  endAndSaveSession,
  getSessionKey,
  launchSession,
  readHistory,
  TRUNCATED_JSON,
} from '../storage/storageSupport';
import { runWithStores } from '../support/seed';
import { advanceTimersBySeconds } from '../support/timers';
import { createArchiveOfValues, createSourceDevice, transferBackup } from './backupDevices';
import {
  backUpStores,
  createCancellingContext,
  readAllData,
  restorePickedFile,
} from './backupSupport';

function listBackedUpKeys({ textByName }: FakeArchive) {
  return Object.keys(JSON.parse(textByName.get('part-0.json')!));
}

test('a restore on a fresh install gives the same data', async () => {
  const { services } = await createSourceDevice();
  const { target } = await transferBackup(services);

  await restorePickedFile(target);

  expect(await readAllData(target)).toEqual(await readAllData(services));
});

test('the only registered keys that it omits describe the device, the day or the backup', async () => {
  const { services } = await createSourceDevice();
  services.billing.isSubscribed = true;

  const { file } = await transferBackup(services);

  const keyNames = Object.values(KEYS).map(({ name }) => name);
  expect(keyNames.filter(name => !listBackedUpKeys(file.archive).includes(name))).toEqual([
    'schemaVersion',
    'backupStatus',
    'entitlement',
    'preparations',
    'runningSession',
    'pendingRemovals',
    'errorLog',
    'activeDataset',
    'hasInactiveDatasets',
  ]);
});

test('it includes changes that storage has refused so far', async () => {
  const { services, storage } = await createSourceDevice();
  storage.failsWrites = true;
  await runWithStores(services, stores => {
    stores.rosterStore.getState().addClass('8C');
    return backUpStores(stores);
  });
  storage.failsWrites = false;

  await restorePickedFile(services);

  expect((await readAllData(services)).classes).toMatchObject([{ name: '7B' }, { name: '8C' }]);
});

test('it includes a session that storage has refused so far', async () => {
  const { services, storage, stores, killApp } = await launchSession();
  storage.failsWrites = true;
  await advanceTimersBySeconds(20);
  await endAndSaveSession(stores);
  await backUpStores(stores);
  killApp();
  storage.failsWrites = false;
  storage.values.clear();

  await restorePickedFile(services);

  expect((await readAllData(services)).recordings).toMatchObject([
    { session: { elapsedMs: 20_000 }, sampleKeyCount: 1, isIncomplete: false },
  ]);
});

test('it does not start during a session', async () => {
  const { stores } = await launchSession();

  await expect(backUpStores(stores)).rejects.toThrow('lifecycle.status is "running"');
});

test('a part holds no more keys than one storage write takes', async () => {
  const services = createFakeServices();
  const values = Object.fromEntries(Array.from({ length: 501 }, (_, index) => [index, '[]']));

  await createArchiveOfValues(services, values, 2);

  expect(listBackedUpKeys(services.backupFiles.dialogs.file!.archive)).toHaveLength(500);
});

describe('an unreadable value', () => {
  async function backUpWithUnreadable(keySuffix: string) {
    const { services, storage, ref } = await createSourceDevice();
    storage.values.set(getSessionKey(ref, keySuffix), TRUNCATED_JSON);
    return { ref, ...(await transferBackup(services)) };
  }

  test.each([
    ['record', 'record'],
    ['samples/0', 'samples'],
  ])('in "%s" is reported as an omission', async (keySuffix, value) => {
    const { omissions, ref } = await backUpWithUnreadable(keySuffix);

    expect(omissions).toEqual([{ ref, value }]);
  });

  test('in a record leaves the totals of that session in the backup', async () => {
    const { target } = await backUpWithUnreadable('record');

    await restorePickedFile(target);

    expect(await runWithStores(target, readHistory)).toMatchObject([{ durationSeconds: 20 }]);
  });

  test('in a collection that was loaded loses nothing', async () => {
    const { services, storage } = await createSourceDevice();
    await runWithStores(services, stores => {
      storage.values.set('students', TRUNCATED_JSON);
      return backUpStores(stores);
    });

    await restorePickedFile(services);

    expect((await readAllData(services)).students).toHaveLength(2);
  });
});

describe('no plaintext remains', () => {
  test('once the archive is ready', async () => {
    const { services } = await createSourceDevice();

    await runWithStores(services, backUpStores);

    expect(services.backupFiles.listFileNames()).toEqual(['Rallybeat backup 2027-01-08 1005.zip']);
  });

  test('after a cancellation', async () => {
    const { services } = await createSourceDevice();

    const backup = runWithStores(services, stores =>
      backUpStores(stores, createCancellingContext()),
    );

    await expect(backup).rejects.toThrow('signal.aborted is true');
    expect(services.backupFiles.listFileNames()).toEqual([]);
  });
});
