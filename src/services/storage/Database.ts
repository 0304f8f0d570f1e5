import * as z from 'zod';
import { NewerSchemaError, UnreadableValueError } from './storageErrors';
import { PENDING_REMOVALS_KEY, type WriteBuffer } from './WriteBuffer';

/** Raise it together with a migration and a new fixture. See docs/architecture.md. */
export const SCHEMA_VERSION = 1;

const SCHEMA_VERSION_KEY = 'schemaVersion';

/** Versioned, validated JSON values. */
export class Database {
  private isVersionStored = false;

  private constructor(readonly buffer: WriteBuffer) {}

  /** Checks the format version, and resumes a removal that a kill interrupted. */
  static async open(buffer: WriteBuffer): Promise<Database> {
    const database = new Database(buffer);
    const storedVersion = await database.readValue(SCHEMA_VERSION_KEY, z.int().positive());
    if (storedVersion !== undefined && storedVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
    }
    database.isVersionStored = storedVersion !== undefined;
    const prefixes = await database.readValue(PENDING_REMOVALS_KEY, z.array(z.string().min(1)));
    prefixes?.forEach(prefix => buffer.removeByPrefix(prefix));
    return database;
  }

  /** Resolves to undefined for a missing key, and rejects for an unreadable value. */
  async readValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined> {
    const [json = null] = await this.buffer.getValues([key]);
    if (json === null) {
      return undefined;
    }
    const value = parseJson(json, schema);
    if (value === undefined) {
      throw new UnreadableValueError(key);
    }
    return value;
  }

  /** Omits missing and unreadable values, so that one of them does not hide the others. */
  async readValidValues<Value>(keys: string[], schema: z.ZodType<Value>): Promise<Value[]> {
    const jsonValues = await this.buffer.getValues(keys);
    return jsonValues
      .map(json => (json === null ? undefined : parseJson(json, schema)))
      .filter(value => value !== undefined);
  }

  writeValue(key: string, value: unknown): void {
    if (!this.isVersionStored) {
      this.buffer.setValue(SCHEMA_VERSION_KEY, JSON.stringify(SCHEMA_VERSION));
      this.isVersionStored = true;
    }
    this.buffer.setValue(key, JSON.stringify(value));
  }
}

function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
