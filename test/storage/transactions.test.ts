import { InvalidWriteError } from '../../src/services/storage/storageErrors';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createSegments } from '../support/seed';
import { advanceTimersBySeconds } from '../support/timers';
import { createDevice, launchSession, launchStores } from './storageSupport';

async function launchWithClass() {
  const device = await createDevice();
  const { stores } = await launchStores(device.services);
  device.storage.resetRecording();
  return { ...device, ...stores };
}

async function runFailingTransaction() {
  const fixture = await launchWithClass();
  const { classId, database, rosterStore, settingsStore } = fixture;
  expect(() =>
    database.runTransaction(() => {
      settingsStore.getState().updateSettings({ defaultMaxHr: 190 });
      rosterStore.getState().updateClass(classId, { mvpaGoalMinutes: NaN });
    }),
  ).toThrow(InvalidWriteError);
  await advanceTimersBySeconds(0);
  return fixture;
}

test('a transaction with an invalid write stores none of its writes', async () => {
  const { storage } = await runFailingTransaction();

  expect(storage.writes.flatMap(write => Object.keys(write.entries))).toEqual(['errorLog']);
});

test('a transaction with an invalid write restores the stores that it had changed', async () => {
  const { settingsStore } = await runFailingTransaction();

  expect(settingsStore.getState().settings.defaultMaxHr).toBe(200);
});

test('a failed transaction loses no batch of the running session', async () => {
  const { stores, classId, ref } = await launchSession();
  const { addStudents, updateClass } = stores.rosterStore.getState();
  await advanceTimersBySeconds(5);

  expect(() =>
    stores.database.runTransaction(() => {
      addStudents(classId, [{ displayName: 'Mia Chen' }]);
      updateClass(classId, { mvpaGoalMinutes: NaN });
    }),
  ).toThrow(InvalidWriteError);
  await advanceTimersBySeconds(5);

  expect((await stores.repository.readRecording(ref)).isIncomplete).toBe(false);
});

test('the error log has the type, key and schema path of an invalid write', async () => {
  const { errorLog } = await runFailingTransaction();

  expect(await errorLog.readEntries()).toMatchObject([
    { errorTypes: ['InvalidWriteError'], key: 'classes', schemaPath: '0.mvpaGoalMinutes' },
  ]);
});

test('the error log omits the message of an error', async () => {
  const { errorLog } = await launchWithClass();

  errorLog.recordError('render', new TypeError('Ana Ruiz\n    at Ana Ruiz'));

  expect(JSON.stringify(await errorLog.readEntries())).not.toContain('Ana');
});

test('a value outside the limits of its form opens again', async () => {
  const { services } = await createDevice({ segments: createSegments({ Sprint: 0.5 }) });

  const { planStore } = await loadAppStores(services);

  expect(planStore.getState().items).toMatchObject([{ segments: [{ minutes: 0.5 }] }]);
});
