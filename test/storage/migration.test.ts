import { migrateStorage } from '../../src/services/storage/migrations/migrateStorage';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import storedValues from '../fixtures/formatVersion1.json';
import { RecordingStorage } from './RecordingStorage';
import { inspectAfterEachWrite, recoverHistory, TRUNCATED_JSON } from './storageSupport';

async function migrateFixture(overrides: Record<string, string> = {}) {
  const storage = new RecordingStorage({ ...storedValues, ...overrides });
  await migrateStorage(storage);
  return storage;
}

test('a kill after any write gives the same data as an uninterrupted migration', async () => {
  const storage = await migrateFixture();

  const results = await inspectAfterEachWrite(storage, async killedStorage => {
    await migrateStorage(killedStorage);
    return killedStorage.values;
  });

  expect(results).toEqual(Array(4).fill(storage.values));
});

test.each([0, 500, 700])('a disk with %i free characters loses nothing', async freeLength => {
  const storage = new MemoryStorage(storedValues);
  storage.quotaLength = storage.getTotalLength() + freeLength;
  await expect(migrateStorage(storage)).rejects.toThrow('quotaLength');

  storage.quotaLength = Infinity;
  await migrateStorage(storage);

  expect(storage.values).toEqual((await migrateFixture()).values);
});

test('reads no samples', async () => {
  const { readKeys } = await migrateFixture();

  expect(readKeys.filter(key => /samples|batches/.test(key))).toEqual([]);
});

test.each(['classes', 'students', 'settings'])('leaves an unreadable "%s" untouched', async key => {
  const storage = await migrateFixture({ [key]: TRUNCATED_JSON });

  expect(storage.values.get(key)).toBe(TRUNCATED_JSON);
});

test('keeps the totals of a session whose record is unreadable', async () => {
  const storage = await migrateFixture({
    'sessions/HDSt_D6anK/2027-01/Lqa0AY5pgR/record': TRUNCATED_JSON,
  });

  expect((await recoverHistory(storage)).at(-1)).toMatchObject({ mvpaSeconds: 729 });
});

test('repairs stored initials that spell a name', async () => {
  const initialsByName = {
    Bailey: 'B',
    Bella: 'Be',
    Ben: 'Ben',
    '王 芳': '王芳',
    'Zoë Hall': 'ZOH',
  };
  const students = Object.entries(initialsByName).map(([displayName, initials]) => ({
    id: displayName,
    classId: 'HDSt_D6anK',
    displayName,
    initials,
  }));
  const storage = await migrateFixture({ students: JSON.stringify(students) });

  const { rosterStore } = await loadAppStores(createFakeServices(storage));

  expect(rosterStore.getState().students.map(({ initials }) => initials)).toEqual([
    'Ba',
    'Be',
    'B',
    '王',
    'ZOH',
  ]);
});
