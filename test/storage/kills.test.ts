import { correctAttendance } from '../../src/domain/session/corrections';
import { skipSegment } from '../../src/domain/session/segmentTimer';
import { deleteClass, deleteSession, deleteStudent } from '../../src/store/actions/deletions';
import type { AppStores } from '../../src/store/AppStores';
import { selectInterruptedRef } from '../../src/store/session/SessionLifecycle';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSegments, runWithStores, seedClass, STRAP_ID } from '../support/seed';
import { seedSession } from '../support/seedSession';
import { advanceTimersBySeconds } from '../support/timers';
import type { RecordingStorage } from './RecordingStorage';
import {
  createDevice,
  endAndSaveSession,
  inspectAfterEachWrite,
  interruptSession,
  launchSession,
  listOrphanedKeys,
  moveClock,
  readHistory,
  readInterruptedRecording,
  recoverHistory,
  resumeSession,
} from './storageSupport';

/** The distinct results of `readState` on the launch after each possible kill. */
async function listStatesAfterKills<State>(
  storage: RecordingStorage,
  readState: (stores: AppStores) => Promise<State>,
) {
  const states = await inspectAfterEachWrite(storage, killedStorage =>
    runWithStores(createFakeServices(killedStorage), readState),
  );
  return [...new Map(states.map(state => [JSON.stringify(state), state])).values()];
}

async function listOrphansAfterKills(storage: RecordingStorage) {
  expect(storage.writes).not.toHaveLength(0);
  const orphanedKeys = await inspectAfterEachWrite(storage, async killedStorage => {
    await recoverHistory(killedStorage);
    return listOrphanedKeys(killedStorage);
  });
  return orphanedKeys.flat();
}

describe('a kill during a lesson', () => {
  /** Ana is in zone 4 from second 1. Leo is rated zone 3 at second 15. */
  async function recordSession() {
    const { storage, stores, killApp } = await launchSession();
    await advanceTimersBySeconds(15);
    stores.sessionStore.getState().rateStudents(3);
    await advanceTimersBySeconds(29);
    killApp();
    return storage;
  }

  test('loses at most 10 s, because no two saves are further apart', async () => {
    const storage = await recordSession();

    const histories = await inspectAfterEachWrite(storage, recoverHistory);

    const startMs = Date.parse(histories[0]![0]!.startedAt);
    const writeSeconds = storage.writes.map(({ epochMs }) => (epochMs - startMs) / 1000);
    expect(writeSeconds).toEqual([0, 10, 15, 20, 30, 40]);
    expect(histories.flat().map(fixture => fixture.durationSeconds)).toEqual(writeSeconds);
  });

  test('counts each saved second once', async () => {
    const storage = await recordSession();

    const histories = await inspectAfterEachWrite(storage, recoverHistory);

    expect(histories.flat().map(fixture => fixture.secondsInZone)).toEqual([
      [0, 0, 0, 0, 0],
      [0, 0, 0, 9, 0],
      [0, 0, 0, 14, 0],
      [0, 0, 5, 19, 0],
      [0, 0, 15, 29, 0],
      [0, 0, 25, 39, 0],
    ]);
  });

  test('leaves no orphaned key', async () => {
    expect(await listOrphansAfterKills(await recordSession())).toEqual([]);
  });

  test('keeps a segment change that came between two batches', async () => {
    const segments = createSegments({ Intro: 1, Relay: 1, Stretch: 1 });
    const { services, stores, killApp } = await launchSession({ segments });
    await advanceTimersBySeconds(3);
    stores.sessionStore.getState().updateTimer(session => skipSegment(session, 0));
    await advanceTimersBySeconds(61);

    killApp();

    const { session } = await runWithStores(services, readInterruptedRecording);
    expect(session.segmentRuns.map(run => run.startMs)).toEqual([0, 3_000, 63_000]);
  });

  test('counts nothing twice in a lesson that was already resumed once', async () => {
    const { services, storage } = await interruptSession(20);
    storage.resetRecording();
    await runWithStores(services, async stores => {
      await resumeSession(stores);
      await advanceTimersBySeconds(20);
    });

    const histories = await inspectAfterEachWrite(storage, recoverHistory);

    expect(histories.flat().map(fixture => fixture.mvpaSeconds)).toEqual([19, 29, 39]);
  });
});

describe('a kill during End lesson', () => {
  async function recordEnd() {
    const { storage, stores } = await launchSession();
    await advanceTimersBySeconds(35);
    storage.resetRecording();
    await endAndSaveSession(stores);
    return storage;
  }

  test('leaves the whole lesson in History once', async () => {
    const histories = await inspectAfterEachWrite(await recordEnd(), recoverHistory);

    const expectedHistory = [{ durationSeconds: 35, secondsInZone: [0, 0, 0, 34, 0] }];
    expect(histories).toMatchObject(Array(4).fill(expectedHistory));
  });

  test('leaves no orphaned key', async () => {
    expect(await listOrphansAfterKills(await recordEnd())).toEqual([]);
  });

  test('leaves no orphaned key when the second attempt ends at an earlier time', async () => {
    const { services, storage, stores } = await launchSession();
    // A zone change every 10 ms fills two sample values.
    for (let index = 0; index < 16_000; index += 1) {
      moveClock(0.01);
      const bpm = index % 2 === 0 ? 90 : 150;
      services.heartRateSource.emitEvent({ type: 'reading', strapId: STRAP_ID, bpm });
    }
    await advanceTimersBySeconds(0);
    storage.resetRecording();
    await endAndSaveSession(stores);

    const orphanedKeys = await inspectAfterEachWrite(storage, async killedStorage => {
      await runWithStores(createFakeServices(killedStorage), async relaunched => {
        const state = relaunched.sessionStore.getState();
        if (selectInterruptedRef(state)) {
          await resumeSession(relaunched);
          await state.endSession(5_000);
        }
      });
      return listOrphanedKeys(killedStorage);
    });

    expect(orphanedKeys).toEqual([[], [], [], [], []]);
  });
});

describe('a kill during a change to ended lessons', () => {
  /** 7B has a session in January and one in February. 8A has one in February. */
  async function createSchool() {
    const device = await createDevice();
    const otherClass = await seedClass(device.services, { name: '8A' });
    const januaryRef = await seedSession(device.services, device.classId, { observedZone: 3 });
    jest.setSystemTime(new Date('2027-02-01T09:00:00Z'));
    await seedSession(device.services, device.classId);
    await seedSession(device.services, otherClass.classId);
    device.storage.resetRecording();
    return { ...device, januaryRef };
  }
  type School = Awaited<ReturnType<typeof createSchool>>;

  async function countEntities(stores: AppStores) {
    const sessions = await readHistory(stores);
    const recordings = await Promise.all(sessions.map(ref => stores.repository.readRecording(ref)));
    return {
      classes: stores.rosterStore.getState().classes.length,
      students: stores.rosterStore.getState().students.length,
      assignments: stores.strapStore.getState().assignments.length,
      sessions: recordings.filter(recording => !recording.isIncomplete).length,
    };
  }

  test('an attendance correction reaches the record and the index together', async () => {
    const { services, storage, students, januaryRef } = await createSchool();
    await runWithStores(services, ({ repository }) =>
      repository.updateEndedSession(januaryRef, recording =>
        correctAttendance(recording, students[0]!.id, 'absent'),
      ),
    );

    const states = await listStatesAfterKills(storage, async ({ repository }) => {
      const { session } = await repository.readRecording(januaryRef);
      const [totals] = await repository.readMonthTotals('2027-01');
      return { isAbsent: session.participants[0]?.isAbsent, mvpaSeconds: totals?.mvpaSeconds };
    });

    expect(states).toEqual([{ isAbsent: true, mvpaSeconds: 120 }]);
  });

  describe.each([
    {
      entity: 'lesson',
      runDeletion: (stores: AppStores, school: School) => deleteSession(stores, school.januaryRef),
      expectedCounts: { classes: 2, students: 4, assignments: 2, sessions: 2 },
    },
    {
      entity: 'student',
      runDeletion: (stores: AppStores, school: School) =>
        deleteStudent(stores, school.students[0]!),
      expectedCounts: { classes: 2, students: 3, assignments: 1, sessions: 3 },
    },
    {
      entity: 'class',
      runDeletion: (stores: AppStores, school: School) => deleteClass(stores, school.classId),
      expectedCounts: { classes: 1, students: 2, assignments: 1, sessions: 1 },
    },
  ])('deleting a $entity', ({ runDeletion, expectedCounts }) => {
    async function recordDeletion() {
      const school = await createSchool();
      await runWithStores(school.services, stores => runDeletion(stores, school));
      return school.storage;
    }

    test('is complete from its first write, and removes nothing else', async () => {
      const states = await listStatesAfterKills(await recordDeletion(), countEntities);

      expect(states).toEqual([expectedCounts]);
    });

    test('leaves no orphaned key', async () => {
      expect(await listOrphansAfterKills(await recordDeletion())).toEqual([]);
    });
  });
});

test('a kill between the calls that remove 1,080 batches leaves no orphaned key', async () => {
  const { services, storage } = await interruptSession(3 * 60 * 60);
  storage.resetRecording();

  await runWithStores(services, stores => stores.sessionStore.getState().discardSession());

  expect(await listOrphansAfterKills(storage)).toEqual([]);
});
