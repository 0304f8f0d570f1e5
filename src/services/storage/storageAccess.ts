import { splitIntoChunks } from '../../utils/collections';
import type { KeyValueStorage } from './KeyValueStorage';
import { StorageAccessError } from './storageErrors';

/**
 * SQLite before 3.32 (Android 11 and earlier) binds at most 999 variables per statement.
 * This also limits `setMany`, which selects the keys that it has written.
 */
export const MAX_KEYS_PER_CALL = 500;

/** Wraps `storage`: reads and removals take any number of keys, and a failure is a `StorageAccessError`. */
export function createStorageAccess(storage: KeyValueStorage): KeyValueStorage {
  async function getMany(keys: string[]): Promise<Record<string, string | null>> {
    const chunks = splitIntoChunks(keys, MAX_KEYS_PER_CALL);
    return Object.assign({}, ...(await Promise.all(chunks.map(chunk => storage.getMany(chunk)))));
  }

  async function removeMany(keys: string[]): Promise<void> {
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      await storage.removeMany(chunk);
    }
  }

  return {
    getMany: keys => wrapFailure('read', getMany(keys)),
    getAllKeys: () => wrapFailure('read', storage.getAllKeys()),
    setMany: entries => wrapFailure('write', storage.setMany(entries)),
    removeMany: keys => wrapFailure('write', removeMany(keys)),
    clear: () => wrapFailure('write', storage.clear()),
  };
}

function wrapFailure<Result>(
  access: StorageAccessError['access'],
  call: Promise<Result>,
): Promise<Result> {
  return call.catch((cause: unknown) => {
    throw new StorageAccessError(access, cause);
  });
}
