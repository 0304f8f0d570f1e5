import { correctAttendance } from '../../src/domain/session/corrections';
import { deleteClass, deleteSession } from '../../src/store/actions/deletions';
import { seedSession } from '../support/seedSession';
import { advanceTimersBySeconds } from '../support/timers';
import {
  createDevice,
  interruptSession,
  launchSession,
  launchStores,
  listOrphanedKeys,
  readHistory,
  recoverHistory,
} from './storageSupport';

describe('a running session', () => {
  test('a second start has no effect', async () => {
    const { stores, classId, ref } = await launchSession();

    stores.sessionStore.getState().startSession(classId, 'teacher');

    expect(await stores.repository.readRunningRef()).toEqual(ref);
  });

  test('a second end waits for the first, and keeps its end time', async () => {
    const { stores } = await launchSession();
    await advanceTimersBySeconds(30);

    stores.sessionStore.getState().endSession(20_000);
    await stores.sessionStore.getState().endSession(30_000);

    expect(await readHistory(stores)).toMatchObject([{ durationSeconds: 20 }]);
  });

  test('a start during the end has no effect', async () => {
    const { stores, classId } = await launchSession();
    await advanceTimersBySeconds(30);

    const ending = stores.sessionStore.getState().endSession(30_000);
    stores.sessionStore.getState().startSession(classId, 'teacher');
    await ending;
    await advanceTimersBySeconds(10);

    expect(await stores.repository.readRunningRef()).toBeNull();
  });
});

describe('a session interrupted at 30 s', () => {
  const RESUMED_HISTORY = [{ durationSeconds: 90, mvpaSeconds: 89 }];
  const ENDED_HISTORY = [{ durationSeconds: 30, mvpaSeconds: 29 }];

  test.each([
    ['resume', 'resume', RESUMED_HISTORY],
    ['resume', 'end', ENDED_HISTORY],
    ['resume', 'delete', []],
    ['end', 'end', ENDED_HISTORY],
    ['end', 'resume', ENDED_HISTORY],
    ['end', 'delete', ENDED_HISTORY],
    ['delete', 'resume', []],
    ['delete', 'end', []],
  ] as const)(
    'of %s and an overlapping %s, exactly one applies',
    async (first, second, expectedHistory) => {
      const { services, storage } = await interruptSession(30);
      const { stores, killApp } = await launchStores(services);
      const state = stores.sessionStore.getState();
      const actions = {
        resume: () => state.resumeSession(),
        end: () => state.endSession(30_000),
        delete: () => state.discardSession(),
      };

      await Promise.all([actions[first](), actions[second]()]);
      await advanceTimersBySeconds(60);
      killApp();

      expect(await recoverHistory(storage)).toMatchObject(expectedHistory);
      expect(listOrphanedKeys(storage)).toEqual([]);
    },
  );
});

describe('ended sessions', () => {
  test('two overlapping deletions in one month both apply', async () => {
    const { services, classId } = await createDevice();
    const refs = [await seedSession(services, classId), await seedSession(services, classId)];
    const { stores } = await launchStores(services);

    await Promise.all(refs.map(ref => deleteSession(stores, ref)));

    expect(stores.repository.listMonths()).toEqual([]);
  });

  test('two overlapping attendance corrections both apply', async () => {
    const { services, classId, students } = await createDevice();
    const ref = await seedSession(services, classId);
    const { stores } = await launchStores(services);

    await Promise.all(
      students.map(({ id }) =>
        stores.repository.updateEndedSession(ref, recording =>
          correctAttendance(recording, id, 'absent'),
        ),
      ),
    );

    expect(await readHistory(stores)).toMatchObject([{ presentCount: 0 }]);
  });

  test('a class is kept whole if its lesson starts during its deletion', async () => {
    const { services, classId } = await createDevice();
    await seedSession(services, classId);
    const { stores } = await launchStores(services);

    const deletion = deleteClass(stores, classId);
    stores.sessionStore.getState().startSession(classId, 'teacher');

    await expect(deletion).rejects.toThrow('has a running session');
    expect(stores.rosterStore.getState().students).toHaveLength(2);
    expect(await readHistory(stores)).toHaveLength(1);
  });
});
