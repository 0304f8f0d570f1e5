import type { KeyValueStorage } from './KeyValueStorage';

export const CLASSES_KEY = 'classes';
export const STUDENTS_KEY = 'students';
export const STRAPS_KEY = 'straps';
export const ASSIGNMENTS_KEY = 'assignments';
export const SETTINGS_KEY = 'settings';
export const ENTITLEMENT_KEY = 'entitlement';

/** "students", then "students/1", "students/2" and so on. */
export function getChunkKey(collection: string, chunkIndex: number): string {
  return chunkIndex === 0 ? collection : `${collection}/${chunkIndex}`;
}

export function getCollection(key: string): string {
  return key.replace(/\/.*/, '');
}

/** Bypasses the write buffer, so it is only for use while no store is loaded. */
export async function removeCollections(
  storage: KeyValueStorage,
  collections: string[],
): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => collections.includes(getCollection(key))));
}
