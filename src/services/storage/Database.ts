import * as z from 'zod';
import type { ErrorLog } from './ErrorLog';
import type { KeyValueStorage } from './KeyValueStorage';
import { migrateStorage, SCHEMA_VERSION } from './migrations/migrateStorage';
import type { ProgressListener } from './migrations/Migration';
import { createStorageAccess } from './storageAccess';
import {
  defineKey,
  getChunkKey,
  parseValue,
  serializeValue,
  tryParseValue,
  type ListKey,
  type StorageKey,
} from './StorageKey';
import { KEYS } from './storageKeys';
import { Transaction } from './Transaction';
import { WriteBuffer } from './WriteBuffer';

interface DatabaseOptions {
  errorLog: ErrorLog;
  onFlush(isSaved: boolean): void;
  onMigrationProgress?: ProgressListener;
}

/** Versioned, validated JSON values with atomic changes. */
export class Database {
  private readonly chunkCountByList = new Map<string, number>();
  private openTransaction: Transaction | null = null;

  private constructor(
    private readonly buffer: WriteBuffer,
    private readonly errorLog: ErrorLog,
    private isVersionStored: boolean,
  ) {}

  /** Migrates the stored data, and restores a removal that a kill interrupted. */
  static async open(
    rawStorage: KeyValueStorage,
    { errorLog, onFlush, onMigrationProgress }: DatabaseOptions,
  ): Promise<Database> {
    const storage = createStorageAccess(rawStorage);
    const storedVersion = await migrateStorage(storage, onMigrationProgress);
    const buffer = new WriteBuffer(storage, result => {
      if (result.isSaved) {
        errorLog.saveEntries();
      } else {
        errorLog.recordError('save', result.error);
      }
      onFlush(result.isSaved);
    });
    const database = new Database(buffer, errorLog, storedVersion !== undefined);
    buffer.addChanges({
      deletedPrefixes: await database.readOrRebuild(KEYS.pendingRemovals, () => []),
    });
    return database;
  }

  /** Resolves to undefined for a missing key, and rejects for an unreadable value. */
  async readValue<Value>(key: StorageKey<Value>): Promise<Value | undefined> {
    const [json = null] = await this.buffer.getValues([key.name]);
    return json === null ? undefined : parseValue(key, json);
  }

  /** For a value that the app can derive or do without. The next flush replaces an unreadable one. */
  async readOrRebuild<Value>(
    key: StorageKey<Value>,
    rebuildValue: () => Promise<NoInfer<Value>> | NoInfer<Value>,
  ): Promise<Value | undefined> {
    const [json = null] = await this.buffer.getValues([key.name]);
    const value = this.parseOrLog(key, json);
    if (json === null || value !== undefined) {
      return value;
    }
    const rebuiltValue = await rebuildValue();
    // A transaction can have written the key during the rebuild.
    const [latestJson] = await this.buffer.getValues([key.name]);
    if (latestJson === json) {
      this.buffer.addChanges({ values: new Map([[key.name, serializeValue(key, rebuiltValue)]]) });
    }
    return rebuiltValue;
  }

  /** Omits missing and unreadable values, so that one of them does not hide the others. */
  async readValidValues<Value>(keys: StorageKey<Value>[]): Promise<Value[]> {
    const jsonValues = await this.buffer.getValues(keys.map(key => key.name));
    return keys
      .map((key, index) => this.parseOrLog(key, jsonValues[index]))
      .filter(value => value !== undefined);
  }

  /** The stored text by key name, without missing values and malformed JSON. It applies no schema. */
  async readWellFormedJson(keyNames: string[]): Promise<Map<string, string>> {
    const jsonValues = await this.buffer.getValues(keyNames);
    const jsonByKeyName = new Map<string, string>();
    keyNames.forEach((name, index) => {
      const json = jsonValues[index];
      if (json && this.parseOrLog(defineKey(name, z.unknown()), json) !== undefined) {
        jsonByKeyName.set(name, json);
      }
    });
    return jsonByKeyName;
  }

  /** Concatenates the chunks of `key`, up to the first missing one. */
  async readList<Item>(key: ListKey<Item>): Promise<Item[]> {
    const chunks: Item[][] = [];
    let chunk = await this.readValue(getChunkKey(key, 0));
    while (chunk !== undefined) {
      chunks.push(chunk);
      chunk = await this.readValue(getChunkKey(key, chunks.length));
    }
    this.chunkCountByList.set(key.name, chunks.length);
    return chunks.flat();
  }

  async hasValue(key: StorageKey<unknown>): Promise<boolean> {
    const [json] = await this.buffer.getValues([key.name]);
    return json !== null;
  }

  listKeyNames(): Promise<string[]> {
    return this.buffer.getAllKeys();
  }

  /**
   * Stores all changes of the synchronous `callback`, or none if it throws. A call inside another
   * one joins that transaction.
   */
  runTransaction<Result>(callback: (transaction: Transaction) => Result): Result {
    return this.openTransaction
      ? callback(this.openTransaction)
      : this.runIndependentTransaction(callback);
  }

  /** Like `runTransaction`, but commits even if an enclosing transaction then throws. */
  runIndependentTransaction<Result>(callback: (transaction: Transaction) => Result): Result {
    const enclosingTransaction = this.openTransaction;
    const transaction = new Transaction(this.chunkCountByList);
    this.openTransaction = transaction;
    try {
      const result = callback(transaction);
      this.commitTransaction(transaction);
      return result;
    } catch (error) {
      transaction.rollBack();
      this.errorLog.recordError('transaction', error);
      throw error;
    } finally {
      this.openTransaction = enclosingTransaction;
    }
  }

  /** Tries to store the pending changes now. Never rejects. */
  flush(): Promise<void> {
    return this.buffer.flush();
  }

  /** Resolves once no change is pending, however many retries that takes. */
  waitUntilStored(): Promise<void> {
    return this.buffer.waitUntilStored();
  }

  /** Removes every key, then closes the database. If it rejects, nothing has changed. */
  clearAndClose(): Promise<void> {
    return this.buffer.clearAndClose();
  }

  /** Discards the pending changes, and stores no later one. */
  close(): void {
    this.buffer.close();
  }

  private commitTransaction(transaction: Transaction): void {
    if (!this.isVersionStored) {
      transaction.writeValue(KEYS.schemaVersion, SCHEMA_VERSION);
      this.isVersionStored = true;
    }
    this.buffer.addChanges(transaction.changes);
    this.buffer.flush();
  }

  private parseOrLog<Value>(key: StorageKey<Value>, json?: string | null): Value | undefined {
    return tryParseValue(key, json, error => this.errorLog.recordError('read', error));
  }
}
