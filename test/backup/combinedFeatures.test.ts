import { createFakeServices } from '../fakes/createFakeServices';
import { MemoryStorage } from '../fakes/MemoryStorage';
import storedValues from '../fixtures/formatVersion2.json';
import { recoverHistory } from '../storage/storageSupport';
import { runWithStores } from '../support/seed';
import { backUpStores, readAllData, restorePickedFile } from './backupSupport';

test('a moved student, a lent strap and intervals survive a kill, a backup and a restore', async () => {
  const source = createFakeServices(new MemoryStorage(storedValues));
  await recoverHistory(source.storage);
  await runWithStores(source, backUpStores);
  const target = { ...createFakeServices(), backupFiles: source.backupFiles };

  await restorePickedFile(target);

  expect(await readAllData(target)).toEqual(await readAllData(source));
});
