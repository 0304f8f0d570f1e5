import { TaskQueue } from '../../utils/TaskQueue';
import type { KeyValueStorage } from './KeyValueStorage';
import { StoredValueError } from './storageErrors';
import { readValidValue, serializeValue } from './StorageKey';
import { KEYS, type ErrorEntry } from './storageKeys';

const MAX_ENTRY_COUNT = 50;

/** The latest errors on this device. It holds no error message, since one can quote a name. */
export class ErrorLog {
  private unsavedEntries: ErrorEntry[] = [];
  private lastDescription = '';
  private readonly queue = new TaskQueue();

  /** It bypasses `Database`, so that it also records why that failed to open. */
  constructor(private readonly storage: KeyValueStorage) {}

  /** A repetition of the previous entry is dropped. */
  recordError(operation: string, error: unknown): void {
    const fields = { operation, ...describeError(error) };
    const description = JSON.stringify(fields);
    if (description !== this.lastDescription) {
      this.lastDescription = description;
      const entry = { loggedAt: new Date().toISOString(), ...fields };
      this.unsavedEntries = [...this.unsavedEntries, entry].slice(-MAX_ENTRY_COUNT);
      this.saveEntries();
    }
  }

  /** Oldest first. */
  readEntries(): Promise<ErrorEntry[]> {
    return this.queue.runTask(() => this.mergeEntries());
  }

  /** Never rejects: after a failure, the entries stay in memory for the next call. */
  saveEntries(): Promise<void> {
    return this.queue.runTask(() => this.storeEntries()).catch(() => undefined);
  }

  private async storeEntries(): Promise<void> {
    if (this.unsavedEntries.length > 0) {
      const entries = await this.mergeEntries();
      await this.storage.setMany({ [KEYS.errorLog.name]: serializeValue(KEYS.errorLog, entries) });
      this.unsavedEntries = this.unsavedEntries.filter(entry => !entries.includes(entry));
    }
  }

  private async mergeEntries(): Promise<ErrorEntry[]> {
    const storedEntries = (await readValidValue(this.storage, KEYS.errorLog)) ?? [];
    return [...storedEntries, ...this.unsavedEntries].slice(-MAX_ENTRY_COUNT);
  }
}

function describeError(error: unknown): Omit<ErrorEntry, 'loggedAt' | 'operation'> {
  const errorTypes = listErrorTypes(error);
  if (error instanceof StoredValueError) {
    return { errorTypes, key: error.key, schemaPath: error.schemaPath };
  }
  const stack = error instanceof Error ? error.stack?.replace(error.message, '') : undefined;
  return { errorTypes, stackFrame: stack?.match(/^\s+at (.+)$/m)?.[1] };
}

function listErrorTypes(error: unknown): string[] {
  if (!(error instanceof Error)) {
    return [typeof error];
  }
  return 'cause' in error ? [error.name, ...listErrorTypes(error.cause)] : [error.name];
}
