import { NativeModules } from 'react-native';
import { createNativeBackupFiles } from '../../src/services/backup/createNativeBackupFiles';
import { loadAppStores } from '../../src/store/loadAppStores';
import {
  backUpStores,
  createCancellingContext,
  createTaskContext,
  OTHER_CODE,
  readAllData,
  RECOVERY_CODE,
  restorePickedFile,
} from '../backup/backupSupport';
import { createFakeServices } from '../fakes/createFakeServices';
import { drive } from './fakeDocumentPicker';
import { files, resetFileSystem } from './fakeFileSystem';
import { fakeZipModule } from './fakeZipModule';

jest.mock('@react-native-documents/picker', () => require('./fakeDocumentPicker'));
jest.mock('react-native-fs', () => require('./fakeFileSystem'));
NativeModules.RNZipArchive = fakeZipModule;

const STUDENT_NAME = 'Zoë 王 🏃';

function createNativeDevice() {
  return { ...createFakeServices(), backupFiles: createNativeBackupFiles() };
}

async function loadSourceStores() {
  const stores = await loadAppStores(createNativeDevice());
  const { addClass, addStudents } = stores.rosterStore.getState();
  addStudents(addClass('7B').id, [{ displayName: STUDENT_NAME }]);
  return stores;
}

beforeEach(() => {
  jest.useRealTimers();
  resetFileSystem();
  Object.assign(drive, { file: undefined, outcome: 'success' });
});

describe('a backup', () => {
  test('is saved under a dated name', async () => {
    await backUpStores(await loadSourceStores());

    expect(drive.file?.name).toMatch(/^Rallybeat backup \d{4}-\d\d-\d\d \d{4}\.zip$/);
  });

  test('leaves only the encrypted file in the cache', async () => {
    await backUpStores(await loadSourceStores());

    expect([...files.keys()]).toEqual([expect.stringMatching(/\.zip$/)]);
  });

  test("reports the native archiver's progress", async () => {
    const onProgress = jest.fn();

    await backUpStores(await loadSourceStores(), { ...createTaskContext(), onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('that is cancelled during encryption leaves no file', async () => {
    const backup = backUpStores(await loadSourceStores(), createCancellingContext());

    await expect(backup).rejects.toMatchObject({ code: 'ERR_CANCELLED' });
    expect([...files.keys()]).toEqual([]);
  });

  test('whose save is cancelled does not count', async () => {
    const stores = await loadSourceStores();
    drive.outcome = 'cancellation';

    await backUpStores(stores);

    expect(stores.backupStore.getState().status.lastBackupAt).toBeUndefined();
  });

  test('whose save resolves with an error fails', async () => {
    drive.outcome = 'failure';

    await expect(backUpStores(await loadSourceStores())).rejects.toThrow('saveDocuments failed');
  });
});

describe('a restore', () => {
  beforeEach(async () => backUpStores(await loadSourceStores()));

  test('keeps a name outside Latin-1', async () => {
    const target = createNativeDevice();

    await restorePickedFile(target);

    expect((await readAllData(target)).students).toMatchObject([{ displayName: 'Zoë 王 🏃' }]);
  });

  test('refuses a wrong code', async () => {
    await expect(
      restorePickedFile(createNativeDevice(), { recoveryCode: OTHER_CODE }),
    ).rejects.toMatchObject({ code: 'wrongCode' });
  });

  test('reports a changed byte as corruption, although the library reports a wrong password', async () => {
    drive.file!.bytes[130]! += 1;

    await expect(restorePickedFile(createNativeDevice())).rejects.toMatchObject({
      code: 'corrupt',
    });
  });

  test('refuses a truncated file', async () => {
    drive.file!.bytes = drive.file!.bytes.subarray(0, 200);

    await expect(restorePickedFile(createNativeDevice())).rejects.toMatchObject({
      code: 'truncated',
    });
  });

  test('fails when the local copy resolves with an error', async () => {
    drive.outcome = 'failure';

    await expect(restorePickedFile(createNativeDevice())).rejects.toMatchObject({
      code: 'unavailableFile',
    });
  });

  test('picks nothing when the picker is cancelled', async () => {
    drive.outcome = 'cancellation';

    expect(await createNativeBackupFiles().createWorkspace().pickArchive()).toBeNull();
  });

  test("that is killed leaves files that deleteWorkspaces removes, and no other library's", async () => {
    const workspace = createNativeBackupFiles().createWorkspace();
    await workspace.pickArchive();
    await workspace.extractEntries(['part-0.json'], RECOVERY_CODE);
    files.set('/cache/fonts.bin', '');

    await createNativeBackupFiles().deleteWorkspaces();

    expect([...files.keys()]).toEqual(['/cache/fonts.bin']);
  });
});
