import { splitIntoChunks } from '../../utils/collections';
import { getSum } from '../../utils/math';
import { TaskQueue } from '../../utils/TaskQueue';
import type { KeyValueStorage } from './KeyValueStorage';

/** Holds the prefixes of an unfinished removal, so that the next start-up can finish it. */
export const PENDING_REMOVALS_KEY = 'pendingRemovals';

const RETRY_INTERVAL_MS = 10_000;

/**
 * SQLite before 3.32 (Android 11 and earlier) binds at most 999 variables per statement.
 * This also limits `setMany`, which selects the keys that it has written.
 */
const MAX_KEYS_PER_CALL = 500;

/** Unsaved changes are merged into one transaction up to this total of characters. */
const MAX_MERGED_LENGTH = 1_000_000;

type Transaction = Map<string, string>;

/**
 * A write-back buffer over `KeyValueStorage`. A change is readable at once, and stays in memory
 * until it is stored. Changes made without an `await` between them share one transaction.
 */
export class WriteBuffer {
  private openTransaction: Transaction = new Map();
  /** The transactions that are being stored or have failed. Oldest first. */
  private readonly backlog: Transaction[] = [];
  private readonly pendingPrefixes = new Set<string>();
  private readonly readOnlyKeys = new Set<string>();
  private readonly queue = new TaskQueue();
  private scheduledFlush?: Promise<void>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFlush: (isSaved: boolean) => void,
  ) {}

  /** Returns one value per key, in order. A missing key gives null. */
  async getValues(keys: string[]): Promise<(string | null)[]> {
    const pendingValues = this.getPendingValues();
    const storedKeys = keys.filter(key => !pendingValues.has(key) && !this.isRemoved(key));
    const chunks = await Promise.all(
      splitIntoChunks(storedKeys, MAX_KEYS_PER_CALL).map(chunk => this.storage.getMany(chunk)),
    );
    const storedValues = new Map(chunks.flatMap(chunk => Object.entries(chunk)));
    return keys.map(key => pendingValues.get(key) ?? storedValues.get(key) ?? null);
  }

  async getAllKeys(): Promise<string[]> {
    const pendingKeys = [...this.getPendingValues().keys()];
    const keys = new Set([...pendingKeys, ...(await this.storage.getAllKeys())]);
    return [...keys].filter(key => !this.isRemoved(key));
  }

  /** Has no effect on a read-only key. */
  setValue(key: string, value: string): void {
    if (!this.readOnlyKeys.has(key)) {
      this.openTransaction.set(key, value);
      this.flush();
    }
  }

  markReadOnly(key: string): void {
    this.readOnlyKeys.add(key);
  }

  /** Hides the keys that start with `prefix`. The next flush removes them. */
  markRemoved(prefix: string): void {
    this.pendingPrefixes.add(prefix);
  }

  /** No key that starts with `prefix` may be written afterwards. */
  removeByPrefix(prefix: string): void {
    this.markRemoved(prefix);
    this.flush();
  }

  /** Never rejects: a failure is reported to `onFlush` and retried. */
  flush(): Promise<void> {
    this.scheduledFlush ??= this.queue.runTask(async () => {
      this.scheduledFlush = undefined;
      if (this.isClosed || !this.hasPendingChanges()) {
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
    return this.scheduledFlush;
  }

  /** Removes every stored key, then closes the buffer. If it rejects, nothing has changed. */
  clearAndClose(): Promise<void> {
    return this.queue.runTask(async () => {
      await this.storage.clear();
      this.close();
    });
  }

  /** No flush starts after this call, so pending changes are discarded. */
  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
  }

  private async storePendingChanges(): Promise<void> {
    const prefixes = [...this.pendingPrefixes];
    if (prefixes.length > 0 && !this.readOnlyKeys.has(PENDING_REMOVALS_KEY)) {
      this.openTransaction.set(PENDING_REMOVALS_KEY, JSON.stringify(prefixes));
    }
    this.enqueueOpenTransaction();
    for (const transaction of [...this.backlog]) {
      await this.storage.setMany(Object.fromEntries(transaction));
      this.backlog.shift();
    }
    if (prefixes.length > 0) {
      await this.removeStoredKeys(prefixes);
    }
  }

  private enqueueOpenTransaction(): void {
    const previous = this.backlog.pop();
    const merged = this.mergeTransactions([previous ?? new Map(), this.openTransaction]);
    if (previous && exceedsMergeLimits(merged)) {
      this.backlog.push(previous, this.openTransaction);
    } else {
      this.backlog.push(merged);
    }
    this.openTransaction = new Map();
  }

  private async removeStoredKeys(prefixes: string[]): Promise<void> {
    const keys = (await this.storage.getAllKeys()).filter(key => hasPrefix(key, prefixes));
    if (!this.readOnlyKeys.has(PENDING_REMOVALS_KEY)) {
      keys.push(PENDING_REMOVALS_KEY);
    }
    for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
      await this.storage.removeMany(chunk);
    }
    prefixes.forEach(prefix => this.pendingPrefixes.delete(prefix));
  }

  private hasPendingChanges(): boolean {
    return this.openTransaction.size + this.backlog.length + this.pendingPrefixes.size > 0;
  }

  private getPendingValues(): Transaction {
    return this.mergeTransactions([...this.backlog, this.openTransaction]);
  }

  /** The last value of a key wins. Removed keys are omitted. */
  private mergeTransactions(transactions: Transaction[]): Transaction {
    const entries = transactions.flatMap(transaction => [...transaction]);
    return new Map(entries.filter(([key]) => !this.isRemoved(key)));
  }

  private isRemoved(key: string): boolean {
    return this.pendingPrefixes.size > 0 && hasPrefix(key, [...this.pendingPrefixes]);
  }
}

function exceedsMergeLimits(transaction: Transaction): boolean {
  const totalLength = getSum([...transaction.values()].map(value => value.length));
  return transaction.size > MAX_KEYS_PER_CALL || totalLength > MAX_MERGED_LENGTH;
}

function hasPrefix(key: string, prefixes: string[]): boolean {
  return prefixes.some(prefix => key.startsWith(prefix));
}
