// Real ZIP files, read as on iOS: without the authentication code or the CRC.
import { TextReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { assertValidEntries } from '../../src/domain/backup/archiveFormat';
import { pickArchive } from '../../src/services/backup/readArchive';
import { loadAppStores } from '../../src/store/loadAppStores';
import { readZipEntries, zipCodec, type ZipBytes } from '../fakes/backup/zipCodec';
import { MemoryStorage } from '../fakes/MemoryStorage';
import formatVersion1Values from '../fixtures/formatVersion1.json';
import { recoverHistory } from '../storage/storageSupport';
import {
  backUpStores,
  createTaskContext,
  OTHER_CODE,
  readAllData,
  RECOVERY_CODE,
  restorePickedFile,
} from './backupSupport';
import { createZipServices } from './createZipServices';

const CENTRAL_HEADER_SIGNATURE = 'PK\x01\x02';
const EXPANDED_SIZE_OFFSET = 24;

let archive: ZipBytes;
let expectedData: unknown;

beforeAll(async () => {
  const services = createZipServices(new MemoryStorage(formatVersion1Values));
  await recoverHistory(services.storage);
  await backUpStores(await loadAppStores(services));
  archive = services.backupFiles.dialogs.file!.archive;
  expectedData = await readAllData(services);
});
beforeEach(() => jest.useRealTimers());

function createTarget(bytes: ZipBytes, name = 'Rallybeat backup.zip') {
  const services = createZipServices();
  services.backupFiles.dialogs.file = { name, archive: bytes };
  return services;
}

/** Resolves to the error code, and asserts that the refusal stored nothing. */
async function getRefusal(services: ReturnType<typeof createTarget>, recoveryCode = RECOVERY_CODE) {
  const error = await restorePickedFile(services, { recoveryCode }).catch(cause => cause);
  expect(services.storage.values.size).toBe(0);
  return error.code;
}

async function editEntries(edit: (textByName: Map<string, string>) => void) {
  const textByName = new Map<string, string>();
  for (const { name } of await zipCodec.listEntries(archive)) {
    textByName.set(name, await zipCodec.extractEntry(archive, name, RECOVERY_CODE));
  }
  edit(textByName);
  return zipCodec.createArchive(textByName, RECOVERY_CODE, createTaskContext());
}

test('the entries have neutral names and AES-256 encryption', async () => {
  const entries = await readZipEntries(archive);

  expect(entries.map(entry => [entry.filename, entry.extraFieldAES?.strength])).toEqual([
    ['part-0.json', 3],
    ['manifest.json', 3],
    ['manifest.sha256', 3],
  ]);
});

test('a wrong code is refused', async () => {
  expect(await getRefusal(createTarget(archive), OTHER_CODE)).toBe('wrongCode');
});

test('a CSV file is not a backup', async () => {
  const csv = new TextEncoder().encode('Name,MVPA\r\nAna Ruiz,12');

  expect(await getRefusal(createTarget(csv, 'Rallybeat 7B.csv'))).toBe('notBackup');
});

test("another program's ZIP file is not a backup, even with a manifest.json", async () => {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false });
  await writer.add('manifest.json', new TextReader('{}'));

  expect(await getRefusal(createTarget(await writer.close()))).toBe('notBackup');
});

test.each([0, 100, -30])('a file that ends at byte %i is truncated', async endIndex => {
  expect(await getRefusal(createTarget(archive.slice(0, endIndex)))).toBe('truncated');
});

test.each(['part-0.json', 'manifest.json', 'manifest.sha256'])(
  'a missing %s is refused',
  async name => {
    const bytes = await editEntries(entries => entries.delete(name));

    expect(await getRefusal(createTarget(bytes))).toBe('missingEntry');
  },
);

test.each(['../part-0.json', 'notes.txt', 'part-1.json'])('an added %s is refused', async name => {
  const bytes = await editEntries(entries => entries.set(name, '{}'));

  expect(await getRefusal(createTarget(bytes))).toBe('unexpectedEntry');
});

test.each(['part-0.json', 'manifest.json'])(
  'a changed digit in %s fails its digest',
  async name => {
    const bytes = await editEntries(entries =>
      entries.set(name, entries.get(name)!.replace(/20(\d\d-)/, '19$1')),
    );

    expect(await getRefusal(createTarget(bytes))).toBe('corrupt');
  },
);

test('a changed byte is never reported as a wrong code, and never restores other data', async () => {
  const outcomes = new Set<string>();
  for (let index = 0; index < archive.length; index += 29) {
    const services = createTarget(
      archive.map((byte, byteIndex) => (byteIndex === index ? byte + 1 : byte)),
    );
    const error = await restorePickedFile(services).catch(cause => cause);
    outcomes.add(error ? error.code : JSON.stringify(await readAllData(services)));
  }

  const allowedOutcomes = ['corrupt', 'truncated', 'unexpectedEntry', 'missingEntry', 'tooLarge'];
  expect([...allowedOutcomes, JSON.stringify(expectedData)]).toEqual(
    expect.arrayContaining([...outcomes]),
  );
});

describe('before anything is extracted', () => {
  test('an archive that expands beyond 4 GB is refused', async () => {
    const bytes = Buffer.from(archive);
    bytes.writeUInt32LE(
      4_000_000_001,
      bytes.indexOf(CENTRAL_HEADER_SIGNATURE) + EXPANDED_SIZE_OFFSET,
    );
    const { backupFiles } = createTarget(new Uint8Array(bytes));

    await expect(pickArchive(backupFiles.createWorkspace())).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });

  test('many small entries that add up to over 4 GB are refused', () => {
    const names = [
      'manifest.json',
      'manifest.sha256',
      ...Array.from({ length: 3999 }, (_, index) => `part-${index}.json`),
    ];

    expect(() =>
      assertValidEntries(names.map(name => ({ name, expandedBytes: 1e6, isEncrypted: true }))),
    ).toThrow('"tooLarge"');
  });

  test('an archive that expands beyond the free space is refused', async () => {
    const { backupFiles } = createTarget(archive);
    backupFiles.freeBytes = 1000;

    await expect(pickArchive(backupFiles.createWorkspace())).rejects.toMatchObject({
      code: 'insufficientSpace',
    });
  });
});
