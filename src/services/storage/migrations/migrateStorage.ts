import type { KeyValueStorage } from '../KeyValueStorage';
import { NewerSchemaError } from '../storageErrors';
import { parseValue, serializeValue } from '../StorageKey';
import { KEYS } from '../storageKeys';
import { migrateToFormat2 } from './migrateToFormat2';
import type { Migration, ProgressListener } from './Migration';

/** In order. The first converts format 1 to format 2. */
const MIGRATIONS: Migration[] = [migrateToFormat2];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

/** Brings `storage` to `SCHEMA_VERSION`. Resolves to its earlier version, or undefined if it is new. */
export async function migrateStorage(
  storage: KeyValueStorage,
  onProgress?: ProgressListener,
): Promise<number | undefined> {
  const versionKey = KEYS.schemaVersion;
  const { [versionKey.name]: json = null } = await storage.getMany([versionKey.name]);
  if (json === null) {
    return undefined;
  }
  const storedVersion = parseValue(versionKey, json);
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
  }
  const migrations = MIGRATIONS.slice(storedVersion - 1);
  for (const [index, migrate] of migrations.entries()) {
    const entries = await migrate(storage, share =>
      onProgress?.((index + share) / migrations.length),
    );
    const version = serializeValue(versionKey, storedVersion + index + 1);
    await storage.setMany({ ...entries, [versionKey.name]: version });
  }
  return storedVersion;
}
