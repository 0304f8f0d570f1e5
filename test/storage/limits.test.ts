import { getSum } from '../../src/utils/math';
import { createFakeServices } from '../fakes/createFakeServices';
import { runWithStores } from '../support/seed';
import { seedSession } from '../support/seedSession';
import { installFakeTimers, stallTimers } from '../support/timers';
import { RecordingStorage } from './RecordingStorage';
import {
  createDevice,
  endAndSaveSession,
  launchSession,
  listOrphanedKeys,
  readHistory,
  recoverHistory,
} from './storageSupport';

const MAX_VALUE_BYTES = 512 * 1024;

/** The byte count of each value, per transaction. */
function listWrittenSizes({ writes }: RecordingStorage) {
  return writes.map(({ entries }) => Object.values(entries).map(json => Buffer.byteLength(json)));
}

describe('a lesson of 60 students that is left running for 8 hours', () => {
  const SESSION_SECONDS = 8 * 60 * 60;
  const students = Array.from({ length: 60 }, (_, index) => ({
    displayName: `Student ${index}`,
    strap: { id: `strap-${index}` },
  }));
  let fixture: Awaited<ReturnType<typeof launchSession>>;
  let writeCountBeforeEnd: number;

  // The first strap changes zone every second, so that no reading of it is dropped.
  // The others send 150 bpm every 10 s.
  beforeAll(async () => {
    installFakeTimers('2027-01-08T16:00:00Z');
    fixture = await launchSession({ students });
    const { addReading } = fixture.stores.sessionStore.getState();
    for (let second = 0; second < SESSION_SECONDS; second += 1) {
      addReading('strap-0', second % 2 === 0 ? 90 : 180);
      if (second % 10 === 0) {
        students.slice(1).forEach(({ strap }) => addReading(strap.id, 150));
        await fixture.stores.database.flush();
      }
      stallTimers(1);
    }
    writeCountBeforeEnd = fixture.storage.writes.length;
    await endAndSaveSession(fixture.stores);
  }, 180_000);

  test('credits every second', async () => {
    expect(await readHistory(fixture.stores)).toMatchObject([
      { durationSeconds: 28_800, secondsInZone: [14_400, 0, 0, 1_699_200, 14_400] },
    ]);
  });

  test('writes no transaction, and so no value, above 512 KB', () => {
    const transactionSizes = listWrittenSizes(fixture.storage).map(getSum);

    expect(transactionSizes.filter(size => size > MAX_VALUE_BYTES)).toEqual([]);
  });

  test('reads back a student whose samples span several values, in order', async () => {
    const { samples } = await fixture.stores.repository.readRecording(fixture.ref);

    const studentSamples = samples[fixture.students[0]!.id]!;
    expect(studentSamples).toHaveLength(28_800);
    expect(studentSamples.filter(({ t }, index) => t !== index * 1000)).toEqual([]);
  });

  test('leaves no batch after it ends', () => {
    expect(listOrphanedKeys(fixture.storage)).toEqual([]);
  });

  test('is recovered after a kill', async () => {
    const history = await recoverHistory(fixture.storage.replayWrites(writeCountBeforeEnd));

    expect(history).toMatchObject([{ durationSeconds: 28_790, mvpaSeconds: 1_713_005 }]);
  });
});

describe('40 classes of 60 students with the longest names', () => {
  const storage = new RecordingStorage();

  beforeAll(async () => {
    // "𠮷" takes 4 bytes in UTF-8.
    const drafts = Array.from({ length: 60 }, (_, index) => ({
      displayName: '𠮷'.repeat(38) + index,
      initials: '𠮷𠮷𠮷',
      age: 12,
      maxHrOverride: 200,
    }));
    await runWithStores(createFakeServices(storage), ({ rosterStore }) => {
      for (let index = 0; index < 40; index += 1) {
        const { id } = rosterStore.getState().addClass(`Class ${index}`);
        rosterStore.getState().addStudents(id, drafts);
      }
    });
  });

  function copyDevice() {
    return createFakeServices(storage.replayWrites(storage.writes.length));
  }

  function countStudents(services = copyDevice()) {
    return runWithStores(services, ({ rosterStore }) => rosterStore.getState().students.length);
  }

  test('need no value above 512 KB', () => {
    const valueSizes = listWrittenSizes(storage).flat();

    expect(getSum(valueSizes)).toBeGreaterThan(MAX_VALUE_BYTES);
    expect(valueSizes.filter(size => size > MAX_VALUE_BYTES)).toEqual([]);
  });

  test('are read back whole', async () => {
    expect(await countStudents()).toBe(2400);
  });

  test('leave no deleted student in a chunk that is no longer needed', async () => {
    const services = copyDevice();

    await runWithStores(services, ({ rosterStore }) => {
      const { classes, removeClass } = rosterStore.getState();
      classes.slice(1).forEach(({ id }) => removeClass(id));
    });

    expect(await countStudents(services)).toBe(60);
  });
});

test('start-up and History read no record or samples of an ended session', async () => {
  const { services, storage, classId } = await createDevice();
  await seedSession(services, classId);
  storage.resetRecording();

  await runWithStores(services, readHistory);

  expect(storage.readKeys.filter(key => key.startsWith('session'))).toEqual([
    'sessionMonths',
    'sessionIndex/2027-01',
  ]);
});
