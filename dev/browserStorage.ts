import { clear, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStorage } from '../src/services/storage/KeyValueStorage';
import { usePreviewStore } from './previewStore';

/** Stands in for AsyncStorage on IndexedDB, so that a reload is a restart. */
export const browserStorage: KeyValueStorage = {
  async getMany(requestedKeys) {
    const values = await getMany<string | undefined>(requestedKeys);
    return Object.fromEntries(requestedKeys.map((key, index) => [key, values[index] ?? null]));
  },
  getAllKeys: () => keys<string>(),
  setMany: entries => runWrite(() => setMany(Object.entries(entries))),
  removeMany: removedKeys => runWrite(() => delMany(removedKeys)),
  clear: () => runWrite(clear),
};

async function runWrite(write: () => Promise<void>): Promise<void> {
  if (usePreviewStore.getState().failsWrites) {
    throw new Error('PreviewState.failsWrites is true');
  }
  await write();
}
