import { listStudentResults } from '../../src/domain/results/studentResult';
import { listActiveCorrections } from '../../src/domain/session/corrections';
import { createEndedRecording } from '../../src/domain/session/endSession';
import { getEndedGoalMinutes, getLiveGoalMinutes } from '../../src/domain/session/goal';
import { selectLiveSession } from '../../src/store/session/SessionLifecycle';
import {
  endAndSaveSession,
  interruptSession,
  launchSession,
  launchStores,
  readHistory,
  resumeSession,
} from '../storage/storageSupport';
import { STRAP_ID } from '../support/seed';
import { advanceTimersBySeconds } from '../support/timers';

/** Ana's strap streams zone 4 from second 1. Leo has no strap. */
async function launchCommands() {
  const { stores, services, students } = await launchSession();
  const [anaId, leoId] = students.map(({ id }) => id) as [string, string];

  async function endAndGetResults() {
    await endAndSaveSession(stores);
    const [session] = await stores.repository.readSessions(await readHistory(stores));
    const [ana, leo] = listStudentResults(session!);
    return { ana: ana!, leo: leo! };
  }

  const getSession = () => selectLiveSession(stores.sessionStore.getState())!;
  return {
    ...stores.sessionStore.getState(),
    stores,
    services,
    anaId,
    leoId,
    getSession,
    endAndGetResults,
  };
}

test('Undo of a class rating restores the pulse check that it replaced', async () => {
  const { savePulseCheck, rateStudents, leoId, endAndGetResults } = await launchCommands();
  savePulseCheck([{ studentId: leoId, source: 'pulseCheck', zone: 4 }]);
  const undo = rateStudents(1);
  await advanceTimersBySeconds(4);

  undo();
  await advanceTimersBySeconds(56);

  expect((await endAndGetResults()).leo).toMatchObject({
    secondsInZone: [0, 0, 0, 60, 0],
    sources: ['pulseCheck'],
  });
});

test('Undo of a class rating keeps a later individual rating', async () => {
  const { rateStudents, leoId, endAndGetResults } = await launchCommands();
  const undo = rateStudents(1);
  rateStudents(3, [leoId]);

  undo();
  await advanceTimersBySeconds(60);

  expect((await endAndGetResults()).leo.secondsInZone).toEqual([0, 0, 60, 0, 0]);
});

test('Undo of an absence restores the rating', async () => {
  const { rateStudents, setAttendance, leoId, endAndGetResults } = await launchCommands();
  rateStudents(3);
  await advanceTimersBySeconds(10);
  const undo = setAttendance(leoId, 'absent');
  await advanceTimersBySeconds(4);

  undo();
  await advanceTimersBySeconds(46);

  expect((await endAndGetResults()).leo.mvpaSeconds).toBe(60);
});

test('a student who sits out keeps her time, and is measured on her own time', async () => {
  const { setAttendance, anaId, endAndGetResults } = await launchCommands();
  await advanceTimersBySeconds(61);

  setAttendance(anaId, 'sittingOut');
  await advanceTimersBySeconds(39);

  expect((await endAndGetResults()).ana).toMatchObject({
    mvpaSeconds: 60,
    ownSeconds: 61,
    isMeasured: true,
  });
});

test("a late arrival's own time starts when he is marked present", async () => {
  const { setAttendance, leoId, endAndGetResults } = await launchCommands();
  await advanceTimersBySeconds(10);
  setAttendance(leoId, 'absent');
  await advanceTimersBySeconds(20);

  setAttendance(leoId, 'present');
  await advanceTimersBySeconds(70);

  expect((await endAndGetResults()).leo.ownSeconds).toBe(70);
});

test('a lent strap earns time for the borrower', async () => {
  const { setStrapLoans, leoId, endAndGetResults } = await launchCommands();

  setStrapLoans([{ strapId: STRAP_ID, studentId: leoId }]);
  await advanceTimersBySeconds(61);

  expect(await endAndGetResults()).toMatchObject({
    ana: { mvpaSeconds: 0 },
    leo: { mvpaSeconds: 60 },
  });
});

test('a swap moves the past and the later readings', async () => {
  const { swapStraps, anaId, leoId, endAndGetResults } = await launchCommands();
  await advanceTimersBySeconds(31);

  swapStraps([anaId, leoId]);
  await advanceTimersBySeconds(30);

  expect(await endAndGetResults()).toMatchObject({
    ana: { mvpaSeconds: 0 },
    leo: { mvpaSeconds: 60 },
  });
});

test.each([
  [9, 30],
  [40, 80],
  [70, 120],
])(
  'at a rotation interval of %i s, one reading earns %i s',
  async (intervalSeconds, expectedSeconds) => {
    const { services, endAndGetResults } = await launchCommands();
    services.heartRateSource.emitEvent({ type: 'rotation', intervalSeconds });
    await advanceTimersBySeconds(1);

    services.heartRateSource.stopStream(STRAP_ID);
    await advanceTimersBySeconds(200);

    expect((await endAndGetResults()).ana.mvpaSeconds).toBe(expectedSeconds);
  },
);

test('the goal gains the target of a student once he is rated', async () => {
  const { rateStudents, getSession } = await launchCommands();
  expect(getLiveGoalMinutes(getSession())).toBe(30);

  rateStudents(3);

  expect(getLiveGoalMinutes(getSession())).toBe(40);
});

test('a student who sits out leaves his minutes in the goal, as in the total', async () => {
  const { rateStudents, setAttendance, leoId, getSession, getRecording } = await launchCommands();
  for (let index = 0; index < 3; index += 1) {
    rateStudents(3, [leoId]);
    await advanceTimersBySeconds(300);
  }

  setAttendance(leoId, 'sittingOut');

  const endedSession = createEndedRecording(getRecording()!, 900_000).session;
  expect([getLiveGoalMinutes(getSession()), getEndedGoalMinutes(endedSession)]).toEqual([35, 35]);
});

describe('a student who is marked absent after a class rating, and later present,', () => {
  async function markAbsentThenPresent(absentAtSeconds: number) {
    const { rateStudents, setAttendance, anaId, leoId, endAndGetResults } = await launchCommands();
    rateStudents(3);
    await advanceTimersBySeconds(absentAtSeconds);
    [anaId, leoId].forEach(studentId => setAttendance(studentId, 'absent'));
    await advanceTimersBySeconds(60);
    [anaId, leoId].forEach(studentId => setAttendance(studentId, 'present'));
    return endAndGetResults();
  }

  test('earns nothing for the time before he arrived', async () => {
    expect((await markAbsentThenPresent(120)).leo.mvpaSeconds).toBe(0);
  });

  test('keeps the time that her strap measured', async () => {
    expect((await markAbsentThenPresent(120)).ana.mvpaSeconds).toBe(120);
  });

  test('keeps the rating if the absence was marked after 10 minutes', async () => {
    expect((await markAbsentThenPresent(601)).leo.mvpaSeconds).toBe(300);
  });
});

test('a swap that was undone is not listed as a correction', async () => {
  const { swapStraps, anaId, leoId, getSession } = await launchCommands();
  swapStraps([anaId, leoId]);
  await advanceTimersBySeconds(3);

  swapStraps([anaId, leoId]);

  expect(listActiveCorrections(getSession())).toEqual([]);
});

test('Resume adds a student who joined the class while the session was interrupted', async () => {
  const { services, classId } = await interruptSession(30);
  const { stores } = await launchStores(services);
  stores.rosterStore.getState().addStudents(classId, [{ displayName: 'Mia Chen' }]);

  await resumeSession(stores);

  expect(selectLiveSession(stores.sessionStore.getState())!.participants).toHaveLength(3);
});

test('a swap leaves a student the readings of a strap that she had before', async () => {
  const { setStrapLoans, swapStraps, anaId, leoId, endAndGetResults } = await launchCommands();
  await advanceTimersBySeconds(61);
  setStrapLoans([{ strapId: STRAP_ID, studentId: leoId }]);
  await advanceTimersBySeconds(31);

  swapStraps([leoId, anaId]);

  expect(await endAndGetResults()).toMatchObject({
    ana: { mvpaSeconds: 90 },
    leo: { mvpaSeconds: 0 },
  });
});

test("Resume keeps a student's highest bpm", async () => {
  const { services, killApp } = await launchSession();
  await advanceTimersBySeconds(5);
  services.heartRateSource.emitEvent({ type: 'reading', strapId: STRAP_ID, bpm: 165 });
  await advanceTimersBySeconds(25);
  killApp();
  const { stores } = await launchStores(services);

  await resumeSession(stores);

  const [ana] = selectLiveSession(stores.sessionStore.getState())!.participants;
  expect(ana!.progress.peakBpm).toBe(165);
});
