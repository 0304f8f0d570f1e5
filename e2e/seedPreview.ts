import type { Page } from '@playwright/test';
import type { PreviewState } from '../dev/previewStore';
import type { KeyValueStorage } from '../src/services/storage/KeyValueStorage';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { seedClass, type ClassSeed } from '../test/support/seed';

/** Stores `classes` and `previewState` in a freshly installed preview, and restarts it. */
export async function seedPreview(
  page: Page,
  classes: ClassSeed[],
  previewState: Partial<PreviewState>,
) {
  const services = createFakeServices();
  for (const seed of classes) {
    await seedClass(services, seed);
  }
  await copyStorageToPreview(page, services.storage, previewState);
}

/** Copies `storage` and `previewState` into a freshly installed preview, and restarts it. */
export async function copyStorageToPreview(
  page: Page,
  storage: KeyValueStorage,
  previewState: Partial<PreviewState>,
) {
  const storedValues = await storage.getMany(await storage.getAllKeys());

  await page.getByText('Create your first class').waitFor();
  await page.evaluate(
    ({ values, state }) =>
      new Promise(resolve => {
        localStorage.setItem('rallybeat-preview', JSON.stringify({ state, version: 0 }));
        // The default database and object store of idb-keyval.
        const request = indexedDB.open('keyval-store');
        request.addEventListener('success', () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          for (const [key, value] of Object.entries(values)) {
            transaction.objectStore('keyval').put(value, key);
          }
          transaction.addEventListener('complete', () => resolve(null));
        });
      }),
    { values: storedValues, state: previewState },
  );
  await page.reload();
}
