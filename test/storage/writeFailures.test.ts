import { StorageAccessError } from '../../src/services/storage/storageErrors';
import { deleteSession } from '../../src/store/actions/deletions';
import { runWithStores } from '../support/seed';
import { advanceTimersBySeconds } from '../support/timers';
import {
  endAndSaveSession,
  inspectAfterEachWrite,
  launchSession,
  listOrphanedKeys,
  readHistory,
  recoverHistory,
} from './storageSupport';

/** Writes fail from second 30 of a session, for `failureSeconds`, and are still failing. */
async function failWritesInSession(failureSeconds: number) {
  const fixture = await launchSession();
  await advanceTimersBySeconds(30);
  fixture.storage.failsWrites = true;
  await advanceTimersBySeconds(failureSeconds);
  fixture.storage.resetRecording();
  return fixture;
}

/** Writes fail for the last 5 minutes of one session and the first 5 minutes of the next. */
async function failWritesAcrossSessions() {
  const { storage, stores, classId, killApp } = await failWritesInSession(300);
  await endAndSaveSession(stores);
  stores.sessionStore.getState().startSession(classId, 'teacher');
  await advanceTimersBySeconds(300);
  storage.failsWrites = false;
  await advanceTimersBySeconds(10);
  killApp();
  return storage;
}

test('10 minutes of failed writes are stored with the next batch', async () => {
  const { storage, killApp } = await failWritesInSession(600);

  storage.failsWrites = false;
  await advanceTimersBySeconds(10);
  killApp();

  expect(await recoverHistory(storage)).toMatchObject([{ durationSeconds: 640, mvpaSeconds: 639 }]);
});

test('failed writes across End lesson and the next start lose neither lesson', async () => {
  const storage = await failWritesAcrossSessions();

  expect(await recoverHistory(storage)).toMatchObject([
    { durationSeconds: 310, mvpaSeconds: 309 },
    { durationSeconds: 330, mvpaSeconds: 329 },
  ]);
});

test('failed writes across End lesson and the next start leave no orphaned key', async () => {
  expect(listOrphanedKeys(await failWritesAcrossSessions())).toEqual([]);
});

test('an unsaved ended lesson is stored by the retry timer, with no further change', async () => {
  const { services, storage, stores, killApp } = await failWritesInSession(30);
  await endAndSaveSession(stores);
  await advanceTimersBySeconds(600);

  storage.failsWrites = false;
  await advanceTimersBySeconds(10);
  killApp();

  expect(await runWithStores(services, readHistory)).toMatchObject([{ mvpaSeconds: 59 }]);
});

test('an unsaved ended lesson can be read with its samples', async () => {
  const { stores, ref } = await failWritesInSession(30);

  await endAndSaveSession(stores);

  expect(await stores.repository.readRecording(ref)).toMatchObject({
    session: { state: 'ended', elapsedMs: 60_000 },
    sampleKeyCount: 1,
    isIncomplete: false,
  });
});

test('a lesson that is deleted while writes fail does not return', async () => {
  const { storage, stores, ref } = await failWritesInSession(30);
  await endAndSaveSession(stores);
  await deleteSession(stores, ref);

  storage.failsWrites = false;
  await advanceTimersBySeconds(10);

  expect(JSON.stringify([...storage.values])).not.toContain(ref.id);
});

describe('3 hours of failed writes, with more keys than SQLite binds in one call', () => {
  async function storeBacklog() {
    const { storage, stores, killApp } = await failWritesInSession(3 * 60 * 60);
    storage.failsWrites = false;
    await stores.database.flush();
    killApp();
    return storage;
  }

  test('are stored whole', async () => {
    expect(await recoverHistory(await storeBacklog())).toMatchObject([{ mvpaSeconds: 10_829 }]);
  });

  test('are stored in order, so that a kill leaves a lesson without gaps', async () => {
    const histories = await inspectAfterEachWrite(await storeBacklog(), recoverHistory);

    // The first reading arrives at second 1.
    const unmeasuredSeconds = histories
      .flat()
      .map(totals => totals.durationSeconds - totals.mvpaSeconds);
    expect(unmeasuredSeconds).toEqual([1, 1, 1, 1]);
  });
});

test('a lesson keeps recording after a failed read rejects End lesson', async () => {
  const { storage, stores } = await launchSession();
  await advanceTimersBySeconds(30);
  storage.failsReads = true;
  await expect(endAndSaveSession(stores)).rejects.toBeInstanceOf(StorageAccessError);
  storage.failsReads = false;

  await advanceTimersBySeconds(60);
  await endAndSaveSession(stores);

  expect(await readHistory(stores)).toMatchObject([{ durationSeconds: 90, mvpaSeconds: 89 }]);
});
