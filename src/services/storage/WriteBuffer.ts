import { getSum } from '../../utils/math';
import { TaskQueue } from '../../utils/TaskQueue';
import type { KeyValueStorage } from './KeyValueStorage';
import { MAX_KEYS_PER_CALL } from './storageAccess';
import { KEYS } from './storageKeys';

const RETRY_INTERVAL_MS = 10_000;

/** Unsaved changes are merged into one batch up to this total of characters. */
const MAX_MERGED_LENGTH = 1_000_000;

type Batch = Map<string, string>;

/** Changes that are stored together or not at all. No key under a prefix may be written again. */
export interface ChangeSet {
  values: Batch;
  /** Keys that `values` replace. They are removed only once `values` are stored. */
  obsoletePrefixes: string[];
  /** Keys that the teacher deleted. On a full disk they are removed first, to free space. */
  deletedPrefixes: string[];
}

export type FlushResult = { isSaved: true } | { isSaved: false; error: unknown };

/** A write-back buffer. A change is readable at once, and stays in memory until it is stored. */
export class WriteBuffer {
  private openBatch: Batch = new Map();
  /** The batches that are being stored or have failed. Oldest first. */
  private readonly backlog: Batch[] = [];
  private readonly pendingPrefixes = new Set<string>();
  private readonly deletedPrefixes = new Set<string>();
  private readonly storedCallbacks: (() => void)[] = [];
  private readonly queue = new TaskQueue();
  private scheduledFlush?: Promise<void>;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly onFlush: (result: FlushResult) => void,
  ) {}

  /** Returns one value per key, in order. A missing key gives null. */
  async getValues(keys: string[]): Promise<(string | null)[]> {
    const pendingValues = this.getPendingValues();
    const storedKeys = keys.filter(key => !pendingValues.has(key) && !this.isRemoved(key));
    const storedValues = await this.storage.getMany(storedKeys);
    return keys.map(key => pendingValues.get(key) ?? storedValues[key] ?? null);
  }

  async getAllKeys(): Promise<string[]> {
    const pendingKeys = [...this.getPendingValues().keys()];
    const keys = new Set([...pendingKeys, ...(await this.storage.getAllKeys())]);
    return [...keys].filter(key => !this.isRemoved(key));
  }

  /** The next flush stores `changes`. */
  addChanges({ values, obsoletePrefixes = [], deletedPrefixes = [] }: Partial<ChangeSet>): void {
    values?.forEach((value, key) => this.openBatch.set(key, value));
    [...obsoletePrefixes, ...deletedPrefixes].forEach(prefix => this.pendingPrefixes.add(prefix));
    deletedPrefixes.forEach(prefix => this.deletedPrefixes.add(prefix));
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
        this.onFlush({ isSaved: true });
      } catch (error) {
        this.retryTimer = setTimeout(() => this.flush(), RETRY_INTERVAL_MS);
        this.onFlush({ isSaved: false, error });
      }
      this.notifyIfStored();
    });
    return this.scheduledFlush;
  }

  /** Resolves once no change is pending, however many retries that takes. */
  waitUntilStored(): Promise<void> {
    return new Promise(resolve => {
      this.storedCallbacks.push(resolve);
      this.notifyIfStored();
    });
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
    const deletedPrefixes = [...this.deletedPrefixes];
    if (prefixes.length > 0) {
      this.openBatch.set(KEYS.pendingRemovals.name, JSON.stringify(prefixes));
    }
    this.enqueueOpenBatch();
    try {
      await this.storeBacklog();
    } catch (error) {
      if (deletedPrefixes.length === 0) {
        throw error;
      }
      await this.storage.removeMany(await this.listStoredKeys(deletedPrefixes));
      await this.storeBacklog();
    }
    if (prefixes.length > 0) {
      await this.finishRemoval(prefixes);
    }
  }

  private enqueueOpenBatch(): void {
    const previous = this.backlog.pop();
    const merged = this.mergeBatches([previous ?? new Map(), this.openBatch]);
    if (previous && exceedsMergeLimits(merged)) {
      this.backlog.push(previous, this.openBatch);
    } else {
      this.backlog.push(merged);
    }
    this.openBatch = new Map();
  }

  private async storeBacklog(): Promise<void> {
    for (const batch of [...this.backlog]) {
      const entries = [...batch].filter(([key]) => !hasPrefix(key, [...this.deletedPrefixes]));
      await this.storage.setMany(Object.fromEntries(entries));
      this.backlog.shift();
    }
  }

  private async finishRemoval(prefixes: string[]): Promise<void> {
    await this.storage.removeMany([
      ...(await this.listStoredKeys(prefixes)),
      KEYS.pendingRemovals.name,
    ]);
    for (const prefix of prefixes) {
      this.pendingPrefixes.delete(prefix);
      this.deletedPrefixes.delete(prefix);
    }
  }

  private async listStoredKeys(prefixes: string[]): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter(key => hasPrefix(key, prefixes));
  }

  private notifyIfStored(): void {
    if (!this.hasPendingChanges()) {
      this.storedCallbacks.splice(0).forEach(callback => callback());
    }
  }

  private hasPendingChanges(): boolean {
    return this.openBatch.size + this.backlog.length + this.pendingPrefixes.size > 0;
  }

  private getPendingValues(): Batch {
    return this.mergeBatches([...this.backlog, this.openBatch]);
  }

  /** The last value of a key wins. Removed keys are omitted. */
  private mergeBatches(batches: Batch[]): Batch {
    const entries = batches.flatMap(batch => [...batch]);
    return new Map(entries.filter(([key]) => !this.isRemoved(key)));
  }

  private isRemoved(key: string): boolean {
    return this.pendingPrefixes.size > 0 && hasPrefix(key, [...this.pendingPrefixes]);
  }
}

function exceedsMergeLimits(batch: Batch): boolean {
  const totalLength = getSum([...batch.values()].map(value => value.length));
  return batch.size > MAX_KEYS_PER_CALL || totalLength > MAX_MERGED_LENGTH;
}

function hasPrefix(key: string, prefixes: string[]): boolean {
  return prefixes.some(prefix => key.startsWith(prefix));
}
