import { convertCollections } from './format1Collections';
import { migrateSessions } from './format1Sessions';
import type { Migration } from './Migration';

/** Samples, straps and assignments need no change. An unreadable value stays untouched. */
export const migrateToFormat2: Migration = async (storage, onProgress) => {
  const keyNames = await storage.getAllKeys();
  await migrateSessions(storage, keyNames, onProgress);
  return convertCollections(storage, keyNames);
};
