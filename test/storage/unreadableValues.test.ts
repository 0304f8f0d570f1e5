import {
  NewerSchemaError,
  StorageAccessError,
  UnreadableValueError,
} from '../../src/services/storage/storageErrors';
import { deleteClass, deleteSession } from '../../src/store/actions/deletions';
import { loadAppStores } from '../../src/store/loadAppStores';
import { runWithStores } from '../support/seed';
import { seedSession } from '../support/seedSession';
import { advanceTimersBySeconds } from '../support/timers';
import {
  createDevice,
  endAndSaveSession,
  getSessionKey,
  interruptSession,
  listOrphanedKeys,
  recoverHistory,
  resumeSession,
  TRUNCATED_JSON,
} from './storageSupport';

/** Two ended sessions in January 2027, of 60 s and then 120 s. */
async function createHistory() {
  const device = await createDevice();
  const firstRef = await seedSession(device.services, device.classId, { seconds: 60 });
  const secondRef = await seedSession(device.services, device.classId, { seconds: 120 });
  device.storage.resetRecording();
  return { ...device, firstRef, secondRef };
}

describe('start-up', () => {
  describe.each(['schemaVersion', 'classes', 'students', 'straps', 'assignments', 'settings'])(
    'with an unreadable "%s"',
    key => {
      test.each([TRUNCATED_JSON, '[{"id":7}]', 'null', ''])('rejects for %j', async json => {
        const { services, storage } = await createDevice();
        storage.values.set(key, json);

        await expect(loadAppStores(services)).rejects.toEqual(new UnreadableValueError(key));
      });
    },
  );

  test('rejects a newer schemaVersion before it reads another key', async () => {
    const { services, storage } = await createHistory();
    storage.values.set('schemaVersion', '3');

    await expect(loadAppStores(services)).rejects.toBeInstanceOf(NewerSchemaError);
    expect(storage.readKeys).toEqual(['activeDataset', 'schemaVersion']);
  });

  test('rejects after a failed read, instead of starting empty', async () => {
    const { services, storage } = await createHistory();
    storage.failsReads = true;

    await expect(loadAppStores(services)).rejects.toBeInstanceOf(StorageAccessError);
  });

  test('writes nothing when it rejects, even with a removal to finish', async () => {
    const { services, storage } = await createHistory();
    storage.values.set('pendingRemovals', '["sessions/deletedClass/"]');
    storage.values.set('students', TRUNCATED_JSON);

    await expect(loadAppStores(services)).rejects.toThrow('students');
    await advanceTimersBySeconds(60);

    expect(storage.writes).toEqual([]);
  });

  test('does not apply a pending removal whose prefix is wider than one class', async () => {
    const { storage } = await createHistory();
    storage.values.set('pendingRemovals', '["s"]');

    await recoverHistory(storage);

    expect(storage.writes.flatMap(write => write.removedKeys)).toEqual([]);
  });
});

describe.each([
  'sessionMonths',
  'sessionIndex/2027-01',
  'runningSession',
  'pendingRemovals',
  'entitlement',
])('with an unreadable "%s"', key => {
  /** Makes each kind of change that writes one of these keys. */
  async function changeCorruptHistory() {
    const { services, storage, classId, firstRef } = await createHistory();
    storage.values.set(key, TRUNCATED_JSON);
    services.billing.isSubscribed = true;
    await seedSession(services, classId, { seconds: 30 });
    await runWithStores(services, stores => deleteSession(stores, firstRef));
    return storage;
  }

  test('lessons can be listed, added and deleted', async () => {
    const history = await recoverHistory(await changeCorruptHistory());

    expect(history.map(totals => totals.durationSeconds)).toEqual([30, 120]);
  });

  test('the value is replaced', async () => {
    const storage = await changeCorruptHistory();

    expect(storage.values.get(key)).not.toBe(TRUNCATED_JSON);
  });

  test('an interrupted lesson is recovered', async () => {
    const { services, storage, classId } = await createHistory();
    storage.values.set(key, TRUNCATED_JSON);
    await runWithStores(services, async ({ sessionStore }) => {
      sessionStore.getState().startSession(classId, 'teacher');
      await advanceTimersBySeconds(20);
    });

    const history = await recoverHistory(storage);

    expect(history.map(totals => totals.durationSeconds)).toEqual([20, 120, 60]);
  });

  test('deleting the class removes its lessons', async () => {
    const { services, storage, classId } = await createHistory();
    storage.values.set(key, TRUNCATED_JSON);

    await runWithStores(services, stores => deleteClass(stores, classId));

    expect([...storage.values.keys()].join()).not.toContain(classId);
    expect(await recoverHistory(storage)).toEqual([]);
  });
});

test('a subscriber with an unreadable entitlement is Pro once billing answers', async () => {
  const { services, storage } = await createDevice();
  storage.values.set('entitlement', TRUNCATED_JSON);
  services.billing.isSubscribed = true;

  const isPro = await runWithStores(services, async ({ entitlementStore }) => {
    await advanceTimersBySeconds(0);
    return entitlementStore.getState().isPro;
  });

  expect(isPro).toBe(true);
});

describe('an ended session with an unreadable record', () => {
  async function corruptFirstRecord() {
    const history = await createHistory();
    history.storage.values.set(getSessionKey(history.firstRef, 'record'), TRUNCATED_JSON);
    return history;
  }

  test('keeps its totals in History', async () => {
    const { storage } = await corruptFirstRecord();

    expect(await recoverHistory(storage)).toMatchObject([
      { mvpaSeconds: 119 },
      { mvpaSeconds: 59 },
    ]);
  });

  test('does not hide the other records', async () => {
    const { services, firstRef, secondRef } = await corruptFirstRecord();

    const sessions = await runWithStores(services, ({ repository }) =>
      repository.readSessions([firstRef, secondRef]),
    );

    expect(sessions).toMatchObject([{ elapsedMs: 120_000 }]);
  });

  test('can be deleted, and leaves no orphaned key', async () => {
    const { services, storage, firstRef } = await corruptFirstRecord();

    await runWithStores(services, stores => deleteSession(stores, firstRef));

    expect(listOrphanedKeys(storage)).toEqual([]);
  });
});

test('an ended session with unreadable samples keeps its results', async () => {
  const { services, storage, firstRef } = await createHistory();
  storage.values.set(getSessionKey(firstRef, 'samples/0'), TRUNCATED_JSON);

  const recording = await runWithStores(services, stores =>
    stores.repository.readRecording(firstRef),
  );

  expect(recording.isIncomplete).toBe(true);
  expect(recording.session.results[0]?.secondsInZone).toEqual([0, 0, 0, 59, 0]);
});

describe('an interrupted session whose first batch is unreadable', () => {
  async function resumeAndEndSession() {
    const { services, storage, ref } = await interruptSession(60);
    const batchKey = getSessionKey(ref, 'batches/0');
    storage.values.set(batchKey, TRUNCATED_JSON);
    await runWithStores(services, async stores => {
      await resumeSession(stores);
      await advanceTimersBySeconds(60);
      await endAndSaveSession(stores);
    });
    return { storage, batchKey };
  }

  test('loses only the 10 s of that batch', async () => {
    const { storage } = await resumeAndEndSession();

    expect(await recoverHistory(storage)).toMatchObject([
      { durationSeconds: 120, mvpaSeconds: 109 },
    ]);
  });

  test('keeps that batch after it ends', async () => {
    const { storage, batchKey } = await resumeAndEndSession();

    expect(storage.values.get(batchKey)).toBe(TRUNCATED_JSON);
  });
});
