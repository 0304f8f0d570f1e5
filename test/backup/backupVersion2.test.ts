/**
 * The fixture stands for the backup files that teachers keep. Never regenerate or edit it after a
 * release. If a change fails here, it needs a migration: see docs/backup.md.
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readAllData, restorePickedFile } from './backupSupport';
import { createZipServices } from './createZipServices';

let data: Awaited<ReturnType<typeof readAllData>>;

beforeAll(async () => {
  const services = createZipServices();
  const archive = new Uint8Array(readFileSync(join(__dirname, '../fixtures/backupVersion2.zip')));
  services.backupFiles.dialogs.file = { name: 'backup.zip', archive };
  await restorePickedFile(services, { recoveryCode: 'K7M4-9XHT-C3PW-RA6D-YE4N-J7FK' });
  data = await readAllData(services);
});

test('restores the classes', () => {
  expect(data.classes).toMatchObject([
    { name: '7B', zoneNames: ['Chill', 'Walk', 'Jog', 'Run', 'Sprint'] },
    { name: 'Year 9 Fitness', hidesInitials: true },
  ]);
});

test('restores a student with her ID', () => {
  expect(data.students[0]).toMatchObject({ displayName: 'Ana Ruiz', externalId: '001' });
});

test('restores the strap assignments', () => {
  expect(data.assignments.map(({ strapId }) => strapId)).toEqual([
    'A0:9E:1A:00:00:01',
    'A0:9E:1A:00:00:02',
    'A0:9E:1A:00:00:01',
  ]);
});

test('restores the plans, terms and settings', () => {
  expect(data).toMatchObject({
    plans: [{ name: '7B plan' }],
    terms: [{ name: 'Spring', firstDate: '2027-01-04' }],
    settings: { schoolName: 'École Saint-Rémi' },
  });
});

test("restores each session's totals", () => {
  expect(data.totals.map(({ mvpaSeconds }) => mvpaSeconds)).toEqual([39, 59, 729]);
});

test("restores each session's samples", () => {
  expect(data.recordings.map(({ samples }) => Object.values(samples).flat().length)).toEqual([
    11, 7, 58,
  ]);
});
