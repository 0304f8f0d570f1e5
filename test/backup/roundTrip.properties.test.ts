import fc from 'fast-check';
import { createEndedRecording } from '../../src/domain/session/endSession';
import { createSession } from '../../src/domain/session/session';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { AppStores } from '../../src/store/AppStores';
import { loadAppStores } from '../../src/store/loadAppStores';
import { createId } from '../../src/utils/createId';
import { createSegments } from '../support/seed';
import { backUpStores, readAllData, restorePickedFile } from './backupSupport';
import { createZipServices } from './createZipServices';

const textArbitrary = fc
  .string({ unit: 'binary', minLength: 1, maxLength: 12 })
  .map(text => `A${text}`);

const sessionArbitrary = fc.record({
  startedAt: fc.date({
    min: new Date('2025-01-01'),
    max: new Date('2027-01-01'),
    noInvalidDate: true,
  }),
  readings: fc.array(
    fc.record({
      zone: fc.constantFrom(1, 2, 3, 4, 5),
      bpm: fc.integer({ min: 40, max: 220 }),
      source: fc.constantFrom('strap', 'pulseCheck'),
    }),
  ),
});

const dataArbitrary = fc.record({
  schoolName: textArbitrary,
  planNames: fc.array(textArbitrary, { maxLength: 3 }),
  classes: fc.array(
    fc.record({
      name: textArbitrary,
      drafts: fc.array(fc.record({ displayName: textArbitrary, externalId: textArbitrary }), {
        maxLength: 5,
      }),
      sessions: fc.array(sessionArbitrary, { maxLength: 4 }),
    }),
    { maxLength: 4 },
  ),
});
type GeneratedData = typeof dataArbitrary extends fc.Arbitrary<infer Data> ? Data : never;

async function storeClass(
  stores: AppStores,
  { name, drafts, sessions }: GeneratedData['classes'][number],
) {
  const schoolClass = stores.rosterStore.getState().addClass(name);
  const students = stores.rosterStore.getState().addStudents(schoolClass.id, drafts);
  students.forEach((student, index) =>
    stores.strapStore.getState().assignPairs([{ strap: { id: `strap-${index}` }, student }]),
  );
  for (const { startedAt, readings } of sessions) {
    const session = createSession({
      id: createId(),
      startedAt: startedAt.toISOString(),
      board: 'teacher',
      schoolClass,
      students,
      settings: DEFAULT_SETTINGS,
    });
    const studentSamples = readings.map((reading, index) => ({ ...reading, t: index * 5000 }));
    const samples = Object.fromEntries(students.map(({ id }) => [id, studentSamples]));
    await stores.repository.saveEndedSession(createEndedRecording({ session, samples }, 90_000));
  }
}

async function storeData(stores: AppStores, { schoolName, planNames, classes }: GeneratedData) {
  stores.settingsStore.getState().updateSettings({ schoolName });
  for (const name of planNames) {
    stores.planStore
      .getState()
      .saveItem({ id: createId(), name, segments: createSegments({ [name]: 5 }) });
  }
  for (const schoolClass of classes) {
    await storeClass(stores, schoolClass);
  }
  await stores.database.flush();
}

test('generated data survives a round trip through a real ZIP file', async () => {
  jest.useRealTimers();
  const property = fc.asyncProperty(dataArbitrary, async data => {
    const [source, target] = [createZipServices(), createZipServices()];
    const stores = await loadAppStores(source);
    await storeData(stores, data);
    await backUpStores(stores);
    target.backupFiles.dialogs.file = source.backupFiles.dialogs.file;

    await restorePickedFile(target);

    expect(await readAllData(target)).toEqual(await readAllData(source));
  });

  await fc.assert(property, { seed: 15, numRuns: 40 });
});
