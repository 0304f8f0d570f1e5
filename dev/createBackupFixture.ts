// Writes the backup fixture of the current storage format: see docs/backup.md.
import { writeFileSync } from 'node:fs';
import { SCHEMA_VERSION } from '../src/services/storage/migrations/migrateStorage';
import { loadAppStores } from '../src/store/loadAppStores';
import { backUpStores } from '../test/backup/backupSupport';
import { createZipServices } from '../test/backup/createZipServices';
import { MemoryStorage } from '../test/fakes/MemoryStorage';
import formatVersion1Values from '../test/fixtures/formatVersion1.json';

/** The format 1 fixture, with its interrupted session ended and the data that format 1 lacked. */
async function createBackupFixture(outputPath: string): Promise<void> {
  const services = createZipServices(new MemoryStorage(formatVersion1Values));
  const stores = await loadAppStores(services);
  await stores.sessionStore.getState().endSession(20_000);
  stores.settingsStore.getState().updateSettings({ schoolName: 'École Saint-Rémi' });
  stores.termStore
    .getState()
    .saveItem({ id: 'spring', name: 'Spring', firstDate: '2027-01-04', lastDate: '2027-03-26' });
  const { students, updateStudent } = stores.rosterStore.getState();
  students.forEach(({ id }, index) => updateStudent(id, { externalId: `00${index + 1}` }));

  await backUpStores(stores);
  // "wx" refuses to overwrite a fixture, which may have been released.
  writeFileSync(outputPath, services.backupFiles.dialogs.file!.archive, { flag: 'wx' });
}

createBackupFixture(`test/fixtures/backupVersion${SCHEMA_VERSION}.zip`);
