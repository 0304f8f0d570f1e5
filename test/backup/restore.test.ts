import { openActiveDataset } from '../../src/services/storage/datasets';
import { SCHEMA_VERSION } from '../../src/services/storage/migrations/migrateStorage';
import { deleteClass, eraseAllData } from '../../src/store/actions/deletions';
import { resetCollections } from '../../src/store/actions/recovery';
import { createAppStore, getLoadedStores } from '../../src/store/appStore';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import formatVersion1Values from '../fixtures/formatVersion1.json';
import { inspectAfterEachWrite, TRUNCATED_JSON } from '../storage/storageSupport';
import { runWithStores } from '../support/seed';
import { advanceTimersBySeconds } from '../support/timers';
import { createArchiveOfValues, createTargetDevice } from './backupDevices';
import {
  backUpStores,
  createCancellingContext,
  readAllData,
  restorePickedFile,
} from './backupSupport';

async function readClassNames(services: FakeServices) {
  return (await readAllData(services)).classes.map(({ name }) => name);
}

function countKeysContaining({ values }: MemoryStorage, text: string) {
  return [...values.keys()].filter(key => key.includes(text)).length;
}

describe.each([
  ['the first restore', 0],
  ['a later restore', 1],
])('a kill after any write of %s', (_name, earlierRestoreCount) => {
  async function recordRestore() {
    const { services, storage, source, file } = await createTargetDevice();
    if (earlierRestoreCount > 0) {
      await runWithStores(services, backUpStores);
      await restorePickedFile(services);
      services.backupFiles.dialogs.file = file;
    }
    const oldData = await readAllData(services);
    storage.resetRecording();
    await restorePickedFile(services);
    return { storage, oldData, newData: await readAllData(source) };
  }

  test('leaves all of the old data or all of the new', async () => {
    const { storage, oldData, newData } = await recordRestore();

    const results = await inspectAfterEachWrite(storage, killed =>
      readAllData(createFakeServices(killed)),
    );

    expect(results).toEqual([oldData, oldData, oldData, newData, newData, newData]);
  });

  test('leaves one list of students after the next start-up', async () => {
    const { storage } = await recordRestore();

    const counts = await inspectAfterEachWrite(storage, async killed => {
      await loadAppStores(createFakeServices(killed));
      return countKeysContaining(killed, 'students');
    });

    expect(counts).toEqual([1, 1, 1, 1, 1, 1]);
  });
});

test.each([0, 1, 2, 3])('a disk that is full after %i writes changes nothing', async writeCount => {
  const { services, storage } = await createTargetDevice();
  const previousValues = new Map(storage.values);
  const setMany = storage.setMany.bind(storage);
  storage.setMany = entries =>
    storage.writes.length < writeCount
      ? setMany(entries)
      : Promise.reject(new Error('SQLITE_FULL'));

  await expect(restorePickedFile(services)).rejects.toMatchObject({ access: 'write' });

  expect(storage.values).toEqual(previousValues);
});

test('a cancellation changes nothing', async () => {
  const { services, storage } = await createTargetDevice();
  const previousValues = new Map(storage.values);

  await expect(restorePickedFile(services, { context: createCancellingContext() })).rejects.toThrow(
    'signal.aborted',
  );

  expect(storage.values).toEqual(previousValues);
});

test('a failure leaves no plaintext', async () => {
  const { services, storage, file } = await createTargetDevice();
  storage.quotaLength = storage.getTotalLength() + 100;

  await expect(restorePickedFile(services)).rejects.toMatchObject({ access: 'write' });

  expect(services.backupFiles.listFileNames()).toEqual([file.name]);
});

test('it does not start during a session', async () => {
  const { services, classId } = await createTargetDevice();

  const restore = restorePickedFile(services, {
    onLaunch: appStore =>
      getLoadedStores(appStore)!.sessionStore.getState().startSession(classId, 'teacher'),
  });

  await expect(restore).rejects.toThrow('lifecycle.status is "running"');
});

test.each(['classes', 'schemaVersion', 'activeDataset'])(
  'it replaces data with an unreadable "%s"',
  async key => {
    const { services, storage } = await createTargetDevice();
    storage.values.set(key, TRUNCATED_JSON);

    await restorePickedFile(services);

    expect(await readClassNames(services)).toEqual(['7B']);
  },
);

describe('a restored device', () => {
  async function createRestoredDevice() {
    const device = await createTargetDevice();
    device.services.billing.isSubscribed = true;
    await runWithStores(device.services, () => advanceTimersBySeconds(0));
    jest.spyOn(device.services.billing, 'getEntitlement').mockRejectedValue(new Error('offline'));
    await restorePickedFile(device.services);
    return device;
  }

  test('keeps the recovery code and the date of the backup', async () => {
    const { services } = await createRestoredDevice();

    expect((await loadAppStores(services)).backupStore.getState().status).toEqual({
      recoveryCode: 'K7M4-9XHT-C3PW-RA6D-YE4N-J7FK',
      isCodeConfirmed: true,
      lastBackupAt: '2027-01-08T10:05:40.000Z',
    });
  });

  test('keeps its own cached entitlement', async () => {
    const { services } = await createRestoredDevice();

    expect((await loadAppStores(services)).entitlementStore.getState().isPro).toBe(true);
  });

  test('removes the sessions of a deleted class', async () => {
    const { services, storage } = await createRestoredDevice();

    await runWithStores(services, stores =>
      deleteClass(stores, stores.rosterStore.getState().classes[0]!.id),
    );

    expect(countKeysContaining(storage, 'sessions/')).toBe(0);
  });

  test('is empty after Erase all data', async () => {
    const { services, storage } = await createRestoredDevice();

    await runWithStores(services, eraseAllData);

    expect(countKeysContaining(storage, 'ataset')).toBe(0);
  });

  test('can reset an unreadable collection', async () => {
    const { services, storage } = await createRestoredDevice();
    await (await openActiveDataset(storage)).setMany({ settings: TRUNCATED_JSON });

    await resetCollections(createAppStore(services), ['settings']);

    expect(await readClassNames(services)).toEqual(['7B']);
  });
});

describe('a backup of format 1', () => {
  async function restoreFormat1() {
    const services = createFakeServices();
    jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('offline'));
    await createArchiveOfValues(services, formatVersion1Values, 1);
    await restorePickedFile(services);
    return services;
  }

  test('gives the same data as an update of the app', async () => {
    const updatedDevice = createFakeServices(new MemoryStorage(formatVersion1Values));

    expect(await readAllData(await restoreFormat1())).toEqual(await readAllData(updatedDevice));
  });

  test('grants no entitlement, although the file holds one', async () => {
    const { entitlementStore } = await loadAppStores(await restoreFormat1());

    expect(entitlementStore.getState().isPro).toBe(false);
  });
});

test.each([
  ['a newer format', {}, SCHEMA_VERSION + 1, 'newerFormat'],
  ['an unreadable collection', { classes: TRUNCATED_JSON }, 2, 'corrupt'],
])('a backup with %s changes nothing', async (_name, values, schemaVersion, code) => {
  const { services, storage } = await createTargetDevice();
  const previousValues = new Map(storage.values);
  await createArchiveOfValues(services, values, schemaVersion);

  await expect(restorePickedFile(services)).rejects.toMatchObject({ code });

  expect(storage.values).toEqual(previousValues);
});
