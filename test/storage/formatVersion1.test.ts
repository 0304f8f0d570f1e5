/**
 * The fixture is a dump of what format version 1 wrote, and stands for the data on teachers'
 * devices. Never regenerate or edit it. If a change fails here, it needs a migration: see
 * docs/storage.md.
 */
import { getRoster } from '../../src/domain/roster/roster';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import storedValues from '../fixtures/formatVersion1.json';
import { readHistory, readInterruptedRecording, recoverHistory } from './storageSupport';

let stores: AppStores;

beforeEach(async () => {
  stores = await loadAppStores(createFakeServices(new MemoryStorage(storedValues)));
});

function getName(studentId: string) {
  const { students } = stores.rosterStore.getState();
  return students.find(({ id }) => id === studentId)?.displayName ?? 'removed';
}

async function readJanuarySession() {
  const [totals] = await stores.repository.readMonthTotals('2027-01');
  return stores.repository.readRecording(totals!);
}

test('no value is unreadable', async () => {
  const sessions = await readHistory(stores);
  const recordings = await Promise.all(sessions.map(ref => stores.repository.readRecording(ref)));

  expect(recordings.map(recording => recording.isIncomplete)).toEqual([false, false]);
  expect(await stores.errorLog.readEntries()).toEqual([]);
});

test('opens the classes', () => {
  expect(stores.rosterStore.getState().classes).toMatchObject([
    {
      name: '7B',
      zoneNames: ['Chill', 'Walk', 'Jog', 'Run', 'Sprint'],
      mvpaGoalMinutes: 12,
      hidesInitials: false,
      createdAt: '2027-01-08T10:05:00.000Z',
    },
    { name: 'Year 9 Fitness', hidesInitials: true },
  ]);
});

test("turns a class's segments into a named plan that it uses", () => {
  expect(stores.planStore.getState().items).toMatchObject([
    {
      id: stores.rosterStore.getState().classes[0]!.planId,
      name: '7B plan',
      segments: [
        { name: 'Warm-up', minutes: 1 },
        { name: 'Relay', minutes: 3 },
        { name: 'Rest', minutes: 2 },
      ],
    },
  ]);
});

test('a class with the untouched default goal follows its roster', () => {
  expect(stores.rosterStore.getState().classes[1]).not.toHaveProperty('mvpaGoalMinutes');
});

test('opens the students of each class', () => {
  const { classes, students } = stores.rosterStore.getState();

  expect(classes.map(({ id }) => getRoster(students, id))).toMatchObject([
    [
      { displayName: 'Ana Ruiz', initials: 'AR', age: 12 },
      { displayName: 'Leo Park', initials: 'LP' },
      { displayName: 'Sam Cole', initials: 'SC', age: 13 },
      { displayName: 'Zoë O’Neill', initials: 'ZON', maxHrOverride: 190 },
    ],
    [{ displayName: 'Mia Chen', initials: 'MC', age: 15 }],
  ]);
});

test('opens the straps', () => {
  expect(stores.strapStore.getState().straps).toMatchObject([
    { id: 'A0:9E:1A:00:00:01', name: 'Polar H10 A1B2C3D4', label: 'Blue 07' },
    { id: 'A0:9E:1A:00:00:02', name: 'HRM 40213', lastSeenAt: '2027-01-08T10:05:00.000Z' },
  ]);
});

test('opens the assignments', () => {
  const { assignments } = stores.strapStore.getState();

  expect(assignments.map(({ studentId, strapId }) => [getName(studentId), strapId])).toEqual([
    ['Ana Ruiz', 'A0:9E:1A:00:00:01'],
    ['Zoë O’Neill', 'A0:9E:1A:00:00:02'],
    ['Mia Chen', 'A0:9E:1A:00:00:01'],
  ]);
});

test('opens the settings', () => {
  expect(stores.settingsStore.getState().settings).toMatchObject({
    hrFormula: 'fox',
    defaultMaxHr: 195,
    thresholds: [55, 65, 75, 90],
    mvpaFromZone: 2,
    alertsEnabled: { sustainedMax: true, signalLost: true, lowEffort: false },
    themePreference: 'dark',
  });
});

test('opens the cached entitlement', () => {
  expect(stores.entitlementStore.getState().isPro).toBe(true);
});

test('lists the ended lessons of both months', async () => {
  expect(await readHistory(stores)).toMatchObject([
    {
      startedAt: '2027-02-02T13:30:00.000Z',
      durationSeconds: 60,
      presentCount: 1,
      secondsInZone: [0, 0, 59, 0, 0],
      mvpaSeconds: 59,
    },
    {
      startedAt: '2027-01-08T10:05:00.000Z',
      durationSeconds: 300,
      presentCount: 4,
      secondsInZone: [229, 170, 130, 469, 130],
      mvpaSeconds: 729,
    },
  ]);
});

describe('the January lesson', () => {
  test('keeps its timeline, and the settings of that day', async () => {
    const { session } = await readJanuarySession();

    expect(session).toMatchObject({
      endedAt: '2027-01-08T10:10:00.000Z',
      segmentRuns: [{ startMs: 0 }, { startMs: 30_000 }, { startMs: 210_000 }],
      thresholds: [50, 60, 70, 85],
      mvpaFromZone: 3,
    });
  });

  test('has the results of every student, also the absent and the removed one', async () => {
    const { session } = await readJanuarySession();

    expect(
      session.results.map(result => [
        getName(result.studentId),
        result.secondsInZone,
        result.sources,
      ]),
    ).toEqual([
      ['Ana Ruiz', [0, 0, 0, 169, 130], ['strap']],
      ['Leo Park', [0, 0, 130, 170, 0], ['observed', 'pulseCheck']],
      ['removed', [0, 170, 0, 130, 0], ['observed', 'pulseCheck']],
      ['Sam Cole', [0, 30, 0, 0, 0], ['observed']],
      ['Zoë O’Neill', [229, 0, 0, 0, 0], ['strap']],
    ]);
  });

  test('gives each student half of its length as their target', async () => {
    const { session } = await readJanuarySession();

    expect(session.participants.map(({ targetMinutes }) => targetMinutes)).toEqual([
      2.5, 2.5, 2.5, 2.5, 2.5,
    ]);
  });

  test('has its attendance', async () => {
    const { session } = await readJanuarySession();

    const absentees = session.participants.filter(({ isAbsent }) => isAbsent);
    expect(absentees.map(({ studentId }) => getName(studentId))).toEqual(['Sam Cole']);
  });

  test('has an alert of each type', async () => {
    const { session } = await readJanuarySession();

    expect(session.participants.flatMap(({ alerts }) => alerts)).toEqual([
      { type: 'sustainedMax', raisedAt: 121_000, acknowledged: true },
      { type: 'lowEffort', raisedAt: 181_000, acknowledged: false },
      { type: 'signalLost', raisedAt: 230_000, acknowledged: false },
    ]);
  });

  test.each([
    ['Ana Ruiz', { t: 131_000, source: 'strap', zone: 4, bpm: 150 }],
    ['Leo Park', { t: 0, source: 'observed', zone: 3 }],
    ['Leo Park', { t: 130_000, source: 'pulseCheck', zone: 4, bpm: 144 }],
    ['removed', { t: 130_000, source: 'pulseCheck', zone: 2 }],
    ['Sam Cole', { t: 30_000, source: 'reset', zone: 2 }],
  ])('has, for %s, the sample %j', async (name, expectedSample) => {
    const { samples } = await readJanuarySession();

    const studentId = Object.keys(samples).find(id => getName(id) === name)!;
    expect(samples[studentId]).toContainEqual(expectedSample);
  });
});

test('opens the interrupted lesson', async () => {
  expect(await readInterruptedRecording(stores)).toMatchObject({
    session: {
      state: 'running',
      board: 'wall',
      elapsedMs: 90_000,
      segmentRuns: [{ startMs: 0 }, { startMs: 60_000 }],
    },
    isIncomplete: false,
  });
});

test('ends the interrupted lesson with the time in its batches', async () => {
  const [newestSession] = await recoverHistory(new MemoryStorage(storedValues));

  expect(newestSession).toMatchObject({
    startedAt: '2027-02-05T10:05:00.000Z',
    secondsInZone: [0, 0, 179, 0, 0],
  });
});

test('finishes the interrupted deletion of the lesson of 3 February', async () => {
  const storage = new MemoryStorage(storedValues);
  expect(JSON.stringify([...storage.values])).toContain('2027-02-03');

  await recoverHistory(storage);

  expect(JSON.stringify([...storage.values])).not.toContain('2027-02-03');
});
