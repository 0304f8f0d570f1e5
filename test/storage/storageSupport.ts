import { getSessionRef, type SessionRef } from '../../src/domain/session/session';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import { selectInterruptedRef, selectLiveSession } from '../../src/store/session/SessionLifecycle';
import { startAppStores } from '../../src/store/startAppStores';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import type { MemoryStorage } from '../fakes/MemoryStorage';
import { runWithStores, seedClass, type ClassSeed } from '../support/seed';
import { advanceTimersBySeconds } from '../support/timers';
import { RecordingStorage } from './RecordingStorage';

export const TRUNCATED_JSON = '{"truncated":';

/** Stores a class. By default it is 7B, with Ana in zone 4 and Leo without a strap. */
export async function createDevice(seed?: ClassSeed) {
  const storage = new RecordingStorage();
  const services = createFakeServices(storage);
  return { storage, services, ...(await seedClass(services, seed)) };
}

/** `killApp` stops the stores without letting them save. */
export async function launchStores(services: FakeServices) {
  const stores = await loadAppStores(services);
  return { stores, killApp: startAppStores(stores) };
}

/** Starts a session on a new device. The recording of writes starts with it. */
export async function launchSession(seed?: ClassSeed) {
  const device = await createDevice(seed);
  const { stores, killApp } = await launchStores(device.services);
  device.storage.resetRecording();
  stores.sessionStore.getState().startSession(device.classId, 'teacher');
  const ref = getSessionRef(selectLiveSession(stores.sessionStore.getState())!);
  await advanceTimersBySeconds(0);
  return { ...device, stores, killApp, ref };
}

/** Runs a session for `seconds` on a new device, then kills the app. */
export async function interruptSession(seconds: number) {
  const fixture = await launchSession();
  await advanceTimersBySeconds(seconds);
  fixture.killApp();
  return fixture;
}

/** Moves the wall clock, and fires no timer. */
export function moveClock(seconds: number) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

/** Ends the running session at the current time. */
export async function endAndSaveSession({ sessionStore, database }: AppStores) {
  sessionStore.getState().flushSession();
  await sessionStore.getState().endSession(selectLiveSession(sessionStore.getState())!.elapsedMs);
  await database.flush();
}

export function readInterruptedRecording({ repository, sessionStore }: AppStores) {
  return repository.readRecording(selectInterruptedRef(sessionStore.getState())!);
}

export async function resumeSession(stores: AppStores) {
  await stores.sessionStore.getState().resumeSession();
}

/** Every ended session that History lists. Newest first. */
export async function readHistory({ repository }: AppStores) {
  const months = repository.listMonths();
  const pages = await Promise.all(months.map(month => repository.readMonthTotals(month)));
  return pages.flat();
}

/** Launches the app on `storage`, ends an interrupted session, and returns the history. */
export function recoverHistory(storage: MemoryStorage) {
  return runWithStores(createFakeServices(storage), async stores => {
    const { lifecycle, endSession } = stores.sessionStore.getState();
    if (lifecycle.status === 'interrupted') {
      const recording = await readInterruptedRecording(stores);
      await endSession(recording.session.elapsedMs);
    }
    return readHistory(stores);
  });
}

/** Calls `inspectStorage` with what a kill after each recorded write leaves behind. */
export async function inspectAfterEachWrite<Result>(
  storage: RecordingStorage,
  inspectStorage: (killedStorage: RecordingStorage) => Promise<Result>,
) {
  const results: Result[] = [];
  for (let writeCount = 1; writeCount <= storage.writes.length; writeCount += 1) {
    results.push(await inspectStorage(storage.replayWrites(writeCount)));
  }
  return results;
}

export function getSessionKey({ classId, startedAt, id }: SessionRef, suffix: string) {
  return `sessions/${classId}/${startedAt.slice(0, 7)}/${id}/${suffix}`;
}

/** Follows the references of docs/storage.md without the app's code, and lists the other keys. */
export function listOrphanedKeys({ values }: MemoryStorage) {
  const reachableKeys = new Set([
    'schemaVersion',
    'students',
    'straps',
    'assignments',
    'plans',
    'settings',
    'errorLog',
  ]);
  function readJson(key: string) {
    reachableKeys.add(key);
    return JSON.parse(values.get(key) ?? 'null');
  }

  const classIds = readJson('classes').map(({ id }: { id: string }) => id);
  const months = Object.keys(readJson('sessionMonths') ?? {});
  const endedRefs = months.flatMap(month => readJson(`sessionIndex/${month}`));
  const refs: SessionRef[] = endedRefs.concat(readJson('runningSession') ?? []);
  for (const ref of refs.filter(({ classId }) => classIds.includes(classId))) {
    const { session, sampleKeyCount } = readJson(getSessionKey(ref, 'record'));
    const directory = session.state === 'running' ? 'batches' : 'samples';
    for (let index = 0; index < sampleKeyCount; index += 1) {
      reachableKeys.add(getSessionKey(ref, `${directory}/${index}`));
    }
  }
  return [...values.keys()].filter(key => !reachableKeys.has(key));
}
