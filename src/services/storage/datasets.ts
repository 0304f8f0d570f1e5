// A dataset is one complete copy of the teacher's data, under one key prefix. A restore fills a new
// dataset, and activates it with one write. Until the first restore, the prefix is empty.
import { createId } from '../../utils/createId';
import type { ErrorLog } from './ErrorLog';
import type { KeyValueStorage } from './KeyValueStorage';
import { createStorageAccess } from './storageAccess';
import { parseValue, readValidValue, serializeValue } from './StorageKey';
import { KEYS } from './storageKeys';

const DATASET_PREFIX = 'datasets/';

/** These describe the device, so every dataset shares them. */
const SHARED_KEY_NAMES = [KEYS.entitlement.name, KEYS.errorLog.name];
const CONTROL_KEY_NAMES = [KEYS.activeDataset.name, KEYS.hasInactiveDatasets.name];

export function isDatasetKey(keyName: string): boolean {
  return !SHARED_KEY_NAMES.includes(keyName) && !CONTROL_KEY_NAMES.includes(keyName);
}

/** A view of the active dataset. It stays on that dataset after a restore. */
export async function openActiveDataset(storage: KeyValueStorage): Promise<KeyValueStorage> {
  return createDatasetView(storage, await readActivePrefix(createStorageAccess(storage)));
}

/**
 * Activates a new dataset once `fillDataset` resolves. After a rejection or a kill, the previous
 * one is still active. Either way, `removeInactiveDatasets` then removes the other.
 */
export async function replaceActiveDataset(
  rawStorage: KeyValueStorage,
  fillDataset: (dataset: KeyValueStorage) => Promise<void>,
): Promise<void> {
  const { activeDataset, hasInactiveDatasets } = KEYS;
  const storage = createStorageAccess(rawStorage);
  const datasetId = createId();
  await storage.setMany({ [hasInactiveDatasets.name]: serializeValue(hasInactiveDatasets, true) });
  await fillDataset(createDatasetView(storage, getDatasetPrefix(datasetId)));
  await storage.setMany({ [activeDataset.name]: serializeValue(activeDataset, datasetId) });
}

/** It only removes keys, so it works on a full disk. Never rejects: the next start-up repeats it. */
export async function removeInactiveDatasets(
  rawStorage: KeyValueStorage,
  errorLog: ErrorLog,
): Promise<void> {
  const storage = createStorageAccess(rawStorage);
  try {
    if (await readValidValue(storage, KEYS.hasInactiveDatasets)) {
      const prefix = await readActivePrefix(storage);
      const keyNames = await storage.getAllKeys();
      await storage.removeMany(
        keyNames.filter(name => isDatasetKey(name) && !isInDataset(name, prefix)),
      );
      await storage.removeMany([KEYS.hasInactiveDatasets.name]);
    }
  } catch (error) {
    errorLog.recordError('removeInactiveDatasets', error);
  }
}

async function readActivePrefix(storage: KeyValueStorage): Promise<string> {
  const key = KEYS.activeDataset;
  const { [key.name]: json = null } = await storage.getMany([key.name]);
  return json === null ? '' : getDatasetPrefix(parseValue(key, json));
}

function getDatasetPrefix(datasetId: string): string {
  return `${DATASET_PREFIX}${datasetId}/`;
}

function isInDataset(storedName: string, prefix: string): boolean {
  return prefix === '' ? !storedName.startsWith(DATASET_PREFIX) : storedName.startsWith(prefix);
}

function createDatasetView(storage: KeyValueStorage, prefix: string): KeyValueStorage {
  const getStoredName = (name: string): string =>
    SHARED_KEY_NAMES.includes(name) ? name : prefix + name;

  return {
    async getMany(names) {
      const values = await storage.getMany(names.map(getStoredName));
      return Object.fromEntries(names.map(name => [name, values[getStoredName(name)] ?? null]));
    },
    async getAllKeys() {
      const storedNames = await storage.getAllKeys();
      return storedNames
        .filter(name => isInDataset(name, prefix))
        .map(name => name.slice(prefix.length));
    },
    setMany: entries =>
      storage.setMany(
        Object.fromEntries(
          Object.entries(entries).map(([name, json]) => [getStoredName(name), json]),
        ),
      ),
    removeMany: names => storage.removeMany(names.map(getStoredName)),
    // Erase all data must leave no dataset behind.
    clear: () => storage.clear(),
  };
}
