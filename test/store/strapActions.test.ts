import type { Student } from '../../src/domain/roster/student';
import { deleteStudent } from '../../src/store/actions/deletions';
import { openPreparation, setPreparedAttendance } from '../../src/store/actions/preparation';
import {
  giveStrap,
  lendStrap,
  releaseStrap,
  setOwnStrap,
  swapStudentStraps,
  unassignStrap,
} from '../../src/store/actions/straps';
import type { AppStores } from '../../src/store/AppStores';
import { getStudentStraps } from '../../src/store/strapSelectors';
import { endAndSaveSession, readHistory } from '../storage/storageSupport';
import { launchHandoutClass } from '../support/handout';
import { advanceTimersBySeconds } from '../support/timers';
async function endAndReadZoneSeconds(stores: AppStores, student: Student) {
  await endAndSaveSession(stores);
  const [session] = await stores.repository.readSessions(await readHistory(stores));
  return session!.results.find(({ studentId }) => studentId === student.id)!.secondsInZone;
}

describe.each([
  ['Get ready', false],
  ['a session', true],
])("giving an absent student's strap away in %s", (_title, isRunning) => {
  /** Ben is absent, and Leo is given Blue 02. */
  async function launchWithLoan() {
    const fixture = await launchHandoutClass();
    const { stores, classId, ben, leo, blue02 } = fixture;
    openPreparation(stores, classId);
    setPreparedAttendance(stores, ben, 'absent');
    if (isRunning) {
      fixture.startSession();
    }
    giveStrap(stores, { strap: blue02, student: leo });
    return fixture;
  }

  test('gives the borrower the strap', async () => {
    const { listLabels } = await launchWithLoan();

    expect(listLabels()).toEqual(['Blue 01', null, 'Blue 02', null]);
  });

  test('returns the strap after the session', async () => {
    const { stores, startSession, listLabels } = await launchWithLoan();
    startSession();

    await endAndSaveSession(stores);

    expect(listLabels()).toEqual(['Blue 01', 'Blue 02', null, null]);
  });

  test('can be undone', async () => {
    const { listLabels, undoChange } = await launchWithLoan();

    undoChange();

    expect(listLabels()).toEqual(['Blue 01', 'Blue 02', null, null]);
  });

  test('ends when the lender is given the strap again', async () => {
    const { stores, ben, blue02, listLabels } = await launchWithLoan();

    giveStrap(stores, { strap: blue02, student: ben });

    expect(listLabels()).toEqual(['Blue 01', 'Blue 02', null, null]);
  });

  test('ends when the borrower gives it back', async () => {
    const { stores, leo, blue02, listLabels } = await launchWithLoan();

    releaseStrap(stores, { strap: blue02, student: leo });

    expect(listLabels()).toEqual(['Blue 01', 'Blue 02', null, null]);
  });

  test('continues when the strap is re-linked', async () => {
    const { stores, services, classId } = await launchWithLoan();

    services.heartRateSource.stopStream('s2');
    services.heartRateSource.startStream({ id: 'new', name: 'HRM 40002', bpm: 80 });
    await advanceTimersBySeconds(3);

    const strapIds = getStudentStraps(stores, classId).map(({ strap }) => strap?.id);
    expect(strapIds).toEqual(['s1', undefined, 'new', undefined]);
  });
});

test('an own strap that is given to a classmate returns after the session', async () => {
  const { stores, ana, leo, blue01, startSession, listLabels } = await launchHandoutClass();
  setOwnStrap(stores, { strap: blue01, student: ana }, true);
  startSession();
  giveStrap(stores, { strap: blue01, student: leo });

  await endAndSaveSession(stores);

  expect(listLabels()).toEqual(['Blue 01', 'Blue 02', null, null]);
});

test('deleting a borrower returns the strap', async () => {
  const { stores, leo, blue01, listLabels } = await launchHandoutClass();
  lendStrap(stores, { strap: blue01, student: leo });

  deleteStudent(stores, leo);

  expect(listLabels()).toEqual(['Blue 01', 'Blue 02', null]);
});

describe('Undo of a reassignment', () => {
  test('restores the straps of both students', async () => {
    const { stores, ben, blue01, listLabels, undoChange } = await launchHandoutClass();
    giveStrap(stores, { strap: blue01, student: ben });

    undoChange();

    expect(listLabels()).toEqual(['Blue 01', 'Blue 02', null, null]);
  });

  test('restores the mark of an own strap', async () => {
    const { stores, classId, ana, blue01, undoChange } = await launchHandoutClass();
    setOwnStrap(stores, { strap: blue01, student: ana }, true);
    unassignStrap(stores, ana);

    undoChange();

    expect(getStudentStraps(stores, classId)[0]!.isOwn).toBe(true);
  });

  test('continues the rating that the strap replaced', async () => {
    const { stores, leo, blue01, startSession, undoChange } = await launchHandoutClass();
    startSession();
    stores.sessionStore.getState().rateStudents(2, [leo.id]);
    giveStrap(stores, { strap: blue01, student: leo });
    await advanceTimersBySeconds(3);

    undoChange();
    await advanceTimersBySeconds(57);

    expect(await endAndReadZoneSeconds(stores, leo)).toEqual([0, 58, 0, 2, 0]);
  });
});

describe("two students who wore each other's straps", () => {
  async function launchWithSwap() {
    const fixture = await launchHandoutClass();
    const { stores, ana, ben, blue01 } = fixture;
    fixture.startSession();
    await advanceTimersBySeconds(61);
    swapStudentStraps(stores, { strap: blue01, student: ana }, ben);
    return fixture;
  }

  test('get the earlier and the later readings of the strap that they wear', async () => {
    const { stores, ben } = await launchWithSwap();

    await advanceTimersBySeconds(60);

    expect(await endAndReadZoneSeconds(stores, ben)).toEqual([0, 0, 0, 120, 0]);
  });

  test('get their first readings back with Undo', async () => {
    const { stores, ben, undoChange } = await launchWithSwap();
    await advanceTimersBySeconds(3);

    undoChange();
    await advanceTimersBySeconds(57);

    expect(await endAndReadZoneSeconds(stores, ben)).toEqual([120, 0, 0, 0, 0]);
  });

  test('get the earlier readings also after a change of strap that was undone', async () => {
    const { stores, ana, ben, blue01, startSession, undoChange } = await launchHandoutClass();
    startSession();
    await advanceTimersBySeconds(61);
    unassignStrap(stores, ana);
    undoChange();

    swapStudentStraps(stores, { strap: blue01, student: ana }, ben);

    expect(await endAndReadZoneSeconds(stores, ben)).toEqual([0, 0, 0, 60, 0]);
  });

  test('are not swapped back by a repeated call', async () => {
    const { stores, ana, ben, blue01, listLabels } = await launchWithSwap();

    swapStudentStraps(stores, { strap: blue01, student: ana }, ben);

    expect(listLabels()).toEqual(['Blue 02', 'Blue 01', null, null]);
  });

  test('can be swapped before the session', async () => {
    const { stores, ana, ben, blue01, startSession, listLabels } = await launchHandoutClass();
    swapStudentStraps(stores, { strap: blue01, student: ana }, ben);

    startSession();

    expect(listLabels()).toEqual(['Blue 02', 'Blue 01', null, null]);
  });
});

describe('a swap after one of the two gave up a strap', () => {
  /** Ben gives up Blue 02 at second 65. At second 106, he turns out to wear Ana's strap. */
  async function launchWithLateSwap() {
    const fixture = await launchHandoutClass();
    const { stores, ana, ben, blue01 } = fixture;
    fixture.startSession();
    await advanceTimersBySeconds(65);
    unassignStrap(stores, ben);
    await advanceTimersBySeconds(41);
    swapStudentStraps(stores, { strap: blue01, student: ana }, ben);
    return fixture;
  }

  test('moves only the readings since then', async () => {
    const { stores, ben } = await launchWithLateSwap();

    expect(await endAndReadZoneSeconds(stores, ben)).toEqual([64, 0, 0, 40, 0]);
  });

  test("ends the other student's time then", async () => {
    const { stores, ana } = await launchWithLateSwap();

    expect(await endAndReadZoneSeconds(stores, ana)).toEqual([0, 0, 0, 64, 0]);
  });
});
