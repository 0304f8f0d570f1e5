import * as z from 'zod';
import { splitIntoChunks } from '../../utils/collections';
import { getChunkKey } from './collectionKeys';
import { NewerSchemaError, UnreadableValueError } from './storageErrors';
import { PENDING_REMOVALS_KEY, type WriteBuffer } from './WriteBuffer';

/** Raise it together with a migration and a new fixture. See docs/storage.md. */
const SCHEMA_VERSION = 1;

const SCHEMA_VERSION_KEY = 'schemaVersion';

/** At up to 270 bytes per student, this keeps a value below 512 KB. */
const MAX_ITEMS_PER_CHUNK = 1_500;

/** Versioned, validated JSON values. */
export class Database {
  private readonly chunkCountByCollection = new Map<string, number>();
  private isVersionStored = false;
  private isRebuildReported = false;

  private constructor(
    readonly buffer: WriteBuffer,
    private readonly onFirstRebuild: () => void,
  ) {}

  /** Checks the format version, and restores a removal that a kill interrupted. Writes nothing. */
  static async open(buffer: WriteBuffer, onFirstRebuild: () => void): Promise<Database> {
    const database = new Database(buffer, onFirstRebuild);
    const storedVersion = await database.readValue(SCHEMA_VERSION_KEY, z.int().positive());
    if (storedVersion !== undefined && storedVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(storedVersion, SCHEMA_VERSION);
    }
    database.isVersionStored = storedVersion !== undefined;
    const prefixesSchema = z.array(z.string().regex(/^sessions\/[^/]+\//));
    const prefixes = await database.readOrRebuild(PENDING_REMOVALS_KEY, prefixesSchema, () => []);
    prefixes?.forEach(prefix => buffer.markRemoved(prefix));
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

  /**
   * Reads a value that the app can derive or do without. If it is unreadable, `rebuildValue`
   * supplies the result, and `key` becomes read-only so that the value is never overwritten.
   */
  async readOrRebuild<Value>(
    key: string,
    schema: z.ZodType<Value>,
    rebuildValue: () => Promise<Value> | Value | undefined,
  ): Promise<Value | undefined> {
    try {
      return await this.readValue(key, schema);
    } catch (error) {
      if (!(error instanceof UnreadableValueError)) {
        throw error;
      }
      this.buffer.markReadOnly(key);
      if (!this.isRebuildReported) {
        this.isRebuildReported = true;
        this.onFirstRebuild();
      }
      return rebuildValue();
    }
  }

  /** Omits missing and unreadable values, so that one of them does not hide the others. */
  async readValidValues<Value>(keys: string[], schema: z.ZodType<Value>): Promise<Value[]> {
    const jsonValues = await this.buffer.getValues(keys);
    return jsonValues
      .map(json => (json === null ? undefined : parseJson(json, schema)))
      .filter(value => value !== undefined);
  }

  /** Concatenates the chunks of `collection`, up to the first missing one. */
  async readChunkedList<Item>(collection: string, itemSchema: z.ZodType<Item>): Promise<Item[]> {
    const chunkSchema = z.array(itemSchema);
    const chunks: Item[][] = [];
    let chunk = await this.readValue(getChunkKey(collection, 0), chunkSchema);
    while (chunk !== undefined) {
      chunks.push(chunk);
      chunk = await this.readValue(getChunkKey(collection, chunks.length), chunkSchema);
    }
    this.chunkCountByCollection.set(collection, chunks.length);
    return chunks.flat();
  }

  async hasValue(key: string): Promise<boolean> {
    const [json] = await this.buffer.getValues([key]);
    return json !== null;
  }

  writeValue(key: string, value: unknown): void {
    if (!this.isVersionStored) {
      this.buffer.setValue(SCHEMA_VERSION_KEY, JSON.stringify(SCHEMA_VERSION));
      this.isVersionStored = true;
    }
    this.buffer.setValue(key, JSON.stringify(value));
  }

  /** Empties the chunks that `items` no longer fills, in the same transaction. */
  writeChunkedList(collection: string, items: unknown[]): void {
    const chunks = splitIntoChunks(items, MAX_ITEMS_PER_CHUNK);
    const chunkCount = Math.max(chunks.length, this.chunkCountByCollection.get(collection) ?? 0);
    for (let index = 0; index < chunkCount; index += 1) {
      this.writeValue(getChunkKey(collection, index), chunks[index] ?? []);
    }
    this.chunkCountByCollection.set(collection, chunkCount);
  }
}

function parseJson<Value>(json: string, schema: z.ZodType<Value>): Value | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
