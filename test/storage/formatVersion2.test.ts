import { computeResults } from '../../src/domain/session/endSession';
import { getIntervalPhase } from '../../src/domain/session/segments';
import type { Session } from '../../src/domain/session/session';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import storedValues from '../fixtures/formatVersion2.json';
import { readHistory, readInterruptedRecording } from './storageSupport';

/**
 * The fixture is a dump of what format version 2 wrote, and stands for the data on teachers'
 * devices. Never regenerate or edit it. If a change fails here, it needs a migration: see
 * docs/storage.md.
 */
let stores: AppStores;

beforeEach(async () => {
  stores = await loadAppStores(createFakeServices(new MemoryStorage(storedValues)));
});

function getName(studentId: string) {
  return stores.rosterStore.getState().students.find(({ id }) => id === studentId)!.displayName;
}

function getTimeByName({ results }: Session) {
  return Object.fromEntries(
    results.map(result => [getName(result.studentId), result.secondsInZone]),
  );
}

async function readNewestRecording() {
  const [totals] = await readHistory(stores);
  return stores.repository.readRecording(totals!);
}

test('no value is unreadable', async () => {
  await readNewestRecording();
  await readInterruptedRecording(stores);

  expect(await stores.errorLog.readEntries()).toMatchObject([{ operation: 'save' }]);
});

test('opens the classes', () => {
  expect(stores.rosterStore.getState().classes).toMatchObject([
    { name: '6C', archivedAt: '2027-01-08T10:05:00.000Z' },
    { name: '7B', targetMinutes: 2, planId: stores.planStore.getState().items[0]!.id },
    { name: '8A', mvpaGoalMinutes: 90 },
  ]);
});

test('opens the students', () => {
  const { classes, students } = stores.rosterStore.getState();

  expect(students).toMatchObject([
    { displayName: 'Ana Ruiz', externalId: '00417', firstName: 'Ana', lastName: 'Ruiz' },
    { displayName: 'Leo Park', targetMinutes: 1, isHiddenOnWall: true },
    { displayName: 'Mia Chen', classId: classes[2]!.id, formerClassIds: [classes[1]!.id] },
    { displayName: 'Zoë O’Neill', initials: 'ZON', hasTypedInitials: true },
    { displayName: 'Sam Cole' },
  ]);
});

test('opens the plan', () => {
  expect(stores.planStore.getState().items[0]!.segments).toMatchObject([
    { name: 'Warm-up', minutes: 1, target: { minZone: 2, maxZone: 3 } },
    { name: 'Sprints', intervals: { goSeconds: 20, recoverSeconds: 10, roundCount: 4 } },
  ]);
});

test('opens the assignments', () => {
  expect(stores.strapStore.getState().assignments).toMatchObject([
    { strapId: 'strap-1' },
    { strapId: 'strap-2', isOwn: true },
  ]);
});

test('opens the term', () => {
  expect(stores.termStore.getState().items).toMatchObject([
    { name: 'Spring', firstDate: '2027-01-04', lastDate: '2027-03-26' },
  ]);
});

test('opens the settings', () => {
  expect(stores.settingsStore.getState().settings).toMatchObject({
    playsTones: false,
    displayMode: 'wall',
    nameOrder: 'lastName',
    schoolName: 'École Saint-Rémi',
    teacherName: 'J. Berg',
  });
});

test('opens the backup status', () => {
  expect(stores.backupStore.getState().status).toMatchObject({
    isCodeConfirmed: true,
    lastBackupAt: '2027-01-08T10:05:00.000Z',
  });
});

describe('the corrected session', () => {
  const TIME_BY_NAME = {
    'Ana Ruiz': [0, 0, 0, 0, 179],
    'Leo Park': [0, 0, 120, 0, 0],
    'Mia Chen': [0, 60, 120, 0, 0],
    'Zoë O’Neill': [0, 0, 0, 0, 0],
  };

  test('is the only one in History', async () => {
    expect(await readHistory(stores)).toMatchObject([
      { plan: { name: '7B plan' }, durationSeconds: 180, measuredCount: 3, mvpaSeconds: 419 },
    ]);
  });

  test('has its results, also those of the student who has moved', async () => {
    expect(getTimeByName((await readNewestRecording()).session)).toEqual(TIME_BY_NAME);
  });

  test('has samples that give the same results', async () => {
    expect(getTimeByName(computeResults(await readNewestRecording()))).toEqual(TIME_BY_NAME);
  });
});

describe('the interrupted session', () => {
  test('is paused in its second round', async () => {
    const { session } = await readInterruptedRecording(stores);

    expect(getIntervalPhase(session)).toMatchObject({ roundNumber: 2, remainingMs: 15_000 });
  });

  test('credits the lent strap to its borrower', async () => {
    await stores.sessionStore.getState().endSession(100_000);

    expect(getTimeByName((await readNewestRecording()).session)).toMatchObject({
      'Ana Ruiz': [0, 0, 0, 0, 0],
      'Leo Park': [0, 0, 0, 99, 0],
    });
  });
});
