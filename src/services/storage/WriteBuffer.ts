import { splitIntoChunks } from '../../utils/collections';
import { TaskQueue } from '../../utils/TaskQueue';
import type { KeyValueStorage } from './KeyValueStorage';

/** Holds the prefixes of an unfinished removal, so that the next start-up can finish it. */
export const PENDING_REMOVALS_KEY = 'pendingRemovals';

const RETRY_INTERVAL_MS = 10_000;

/** SQLite before 3.32 (Android 11 and earlier) binds at most 999 variables per statement. */
const MAX_KEYS_PER_CALL = 500;

/**
 * A write-back buffer over `KeyValueStorage`. A change is readable at once, and stays in memory
 * until it is stored. Changes made without an `await` between them share one transaction.
 */
export class WriteBuffer {
  private readonly pendingValues = new Map<string, string>();
  private readonly pendingPrefixes = new Set<string>();
  private readonly queue = new TaskQueue();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFlush: (isSaved: boolean) => void,
  ) {}

  /** Returns one value per key, in order. A missing key gives null. */
  async getValues(keys: string[]): Promise<(string | null)[]> {
    const bufferedValues = keys.map(key => this.pendingValues.get(key));
    const storedKeys = keys.filter(key => !this.pendingValues.has(key) && !this.isRemoved(key));
    const chunks = await Promise.all(
      splitIntoChunks(storedKeys, MAX_KEYS_PER_CALL).map(chunk => this.storage.getMany(chunk)),
    );
    const storedValues = new Map(chunks.flatMap(chunk => Object.entries(chunk)));
    return keys.map((key, index) => bufferedValues[index] ?? storedValues.get(key) ?? null);
  }

  async getAllKeys(): Promise<string[]> {
    const keys = new Set([...this.pendingValues.keys(), ...(await this.storage.getAllKeys())]);
    return [...keys].filter(key => !this.isRemoved(key));
  }

  setValue(key: string, value: string): void {
    this.pendingValues.set(key, value);
    this.flush();
  }

  /** No key that starts with `prefix` may be written afterwards. */
  removeByPrefix(prefix: string): void {
    [...this.pendingValues.keys()]
      .filter(key => key.startsWith(prefix))
      .forEach(key => this.pendingValues.delete(key));
    this.pendingPrefixes.add(prefix);
    this.flush();
  }

  /** Never rejects: a failure is reported to `onFlush` and retried. */
  flush(): Promise<void> {
    return this.queue.runTask(async () => {
      if (this.isClosed || this.pendingValues.size + this.pendingPrefixes.size === 0) {
        return;
      }
      clearTimeout(this.retryTimer);
      try {
        await this.storePendingChanges();
        this.onFlush(true);
      } catch {
        this.retryTimer = setTimeout(() => this.flush(), RETRY_INTERVAL_MS);
        this.onFlush(false);
      }
    });
  }

  /** Removes every stored key, then closes the buffer. If it rejects, nothing has changed. */
  clearAndClose(): Promise<void> {
    return this.queue.runTask(async () => {
      await this.storage.clear();
      this.close();
    });
  }

  /** Nothing is stored after this call, pending changes included. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private async storePendingChanges(): Promise<void> {
    const values = new Map(this.pendingValues);
    const prefixes = [...this.pendingPrefixes];
    if (prefixes.length > 0) {
      values.set(PENDING_REMOVALS_KEY, JSON.stringify(prefixes));
    }
    await this.storage.setMany(Object.fromEntries(values));
    values.forEach((value, key) => {
      // A value that changed during the write stays pending.
      if (this.pendingValues.get(key) === value) {
        this.pendingValues.delete(key);
      }
    });
    if (prefixes.length > 0) {
      await this.removeStoredKeys(prefixes);
    }
  }

  private async removeStoredKeys(prefixes: string[]): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter(key => hasPrefix(key, prefixes));
    for (const chunk of splitIntoChunks([...keys, PENDING_REMOVALS_KEY], MAX_KEYS_PER_CALL)) {
      await this.storage.removeMany(chunk);
    }
    prefixes.forEach(prefix => this.pendingPrefixes.delete(prefix));
  }

  private isRemoved(key: string): boolean {
    return this.pendingPrefixes.size > 0 && hasPrefix(key, [...this.pendingPrefixes]);
  }
}

function hasPrefix(key: string, prefixes: string[]): boolean {
  return prefixes.some(prefix => key.startsWith(prefix));
}
