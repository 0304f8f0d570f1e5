import {
  assignNextGroup,
  discardRunningSession,
  openPreparation,
  setPreparedAttendance,
} from '../../src/store/actions/preparation';
import { lendStrap } from '../../src/store/actions/straps';
import { getStudentStraps } from '../../src/store/strapSelectors';
import { endAndSaveSession, launchStores, moveClock } from '../storage/storageSupport';
import { launchHandoutClass } from '../support/handout';
import { advanceTimersBySeconds } from '../support/timers';

const DAY_SECONDS = 24 * 60 * 60;

describe('the radio', () => {
  test('reads the straps of the present students', async () => {
    const { stores, services, classId, ben } = await launchHandoutClass();
    openPreparation(stores, classId);
    await advanceTimersBySeconds(0);

    setPreparedAttendance(stores, ben, 'absent');

    expect(services.heartRateSource.target).toMatchObject({ mode: 'lesson', strapIds: ['s1'] });
  });

  test('keeps one target from Get ready into the session', async () => {
    const { stores, services, classId, startSession } = await launchHandoutClass();
    const closePreparation = openPreparation(stores, classId);
    await advanceTimersBySeconds(2);
    const preparedTarget = services.heartRateSource.target;
    const setTarget = jest.spyOn(services.heartRateSource, 'setTarget');

    startSession();
    closePreparation();

    expect(setTarget.mock.calls).toEqual([[preparedTarget]]);
  });

  test('is idle after leaving Get ready', async () => {
    const { stores, services, classId } = await launchHandoutClass();
    const closePreparation = openPreparation(stores, classId);
    await advanceTimersBySeconds(2);

    closePreparation();

    expect(services.heartRateSource.target).toEqual({ mode: 'idle' });
  });
});

describe('attendance', () => {
  async function launchWithBenAbsent() {
    const fixture = await launchHandoutClass();
    const closePreparation = openPreparation(fixture.stores, fixture.classId);
    setPreparedAttendance(fixture.stores, fixture.ben, 'absent');
    closePreparation();
    return fixture;
  }

  test("reaches the session after another class's Get ready", async () => {
    const { stores, startSession, listAttendance } = await launchWithBenAbsent();
    const closeOther = openPreparation(stores, stores.rosterStore.getState().addClass('8C').id);
    closeOther();

    startSession();

    expect(listAttendance()).toEqual(['present', 'absent', 'present', 'present']);
  });

  test.each([
    ['is kept by a restart', 60, 'absent'],
    ['is discarded by a restart on the next day', DAY_SECONDS, 'present'],
  ])('%s', async (_title, downtimeSeconds, expected) => {
    const { stores, services, classId } = await launchWithBenAbsent();
    await stores.database.flush();
    moveClock(downtimeSeconds);

    const restarted = await launchStores(services);

    expect(getStudentStraps(restarted.stores, classId)[1]!.attendance).toBe(expected);
  });

  test('applies to one session only', async () => {
    const { stores, startSession, listAttendance } = await launchWithBenAbsent();
    startSession();
    await endAndSaveSession(stores);

    startSession();

    expect(listAttendance()).toEqual(['present', 'present', 'present', 'present']);
  });

  test('does not reach a session on the next day', async () => {
    const { startSession, listAttendance } = await launchWithBenAbsent();
    moveClock(DAY_SECONDS);

    startSession();

    expect(listAttendance()).toEqual(['present', 'present', 'present', 'present']);
  });

  test('is gone when the app returns on the next day', async () => {
    const { services, listAttendance } = await launchWithBenAbsent();
    services.appState.setState('background');
    moveClock(DAY_SECONDS);

    services.appState.setState('active');

    expect(listAttendance()).toEqual(['present', 'present', 'present', 'present']);
  });

  test('is gone after midnight in an app that stays active', async () => {
    const { listAttendance } = await launchWithBenAbsent();

    await advanceTimersBySeconds(DAY_SECONDS);

    expect(listAttendance()).toEqual(['present', 'present', 'present', 'present']);
  });
});

describe('Next group', () => {
  test('a second call does not pass the straps back', async () => {
    const { stores, classId, listLabels } = await launchHandoutClass();

    assignNextGroup(stores, classId, {});
    assignNextGroup(stores, classId, {});

    expect(listLabels()).toEqual([null, null, 'Blue 01', 'Blue 02']);
  });

  test('Undo after a second call restores the first group', async () => {
    const { stores, classId, listLabels, undoChange } = await launchHandoutClass();
    assignNextGroup(stores, classId, {});
    assignNextGroup(stores, classId, {});

    undoChange();

    expect(listLabels()).toEqual(['Blue 01', 'Blue 02', null, null]);
  });

  test("a second call moves only a newly absent student's strap", async () => {
    const { stores, classId, leo, listLabels } = await launchHandoutClass();
    assignNextGroup(stores, classId, {});
    setPreparedAttendance(stores, leo, 'absent');

    assignNextGroup(stores, classId, {});

    expect(listLabels()).toEqual(['Blue 01', null, null, 'Blue 02']);
  });
});

describe('a session that follows a discarded one', () => {
  async function restartSession() {
    const handout = await launchHandoutClass();
    const { stores, ben, leo, blue02, startSession } = handout;
    setPreparedAttendance(stores, ben, 'absent');
    lendStrap(stores, { strap: blue02, student: leo });
    startSession();
    await discardRunningSession(stores);
    startSession();
    return handout;
  }

  test('has its attendance', async () => {
    const { listAttendance } = await restartSession();

    expect(listAttendance()).toEqual(['present', 'absent', 'present', 'present']);
  });

  test('has its loans', async () => {
    const { listLabels } = await restartSession();

    expect(listLabels()).toEqual(['Blue 01', null, 'Blue 02', null]);
  });
});
