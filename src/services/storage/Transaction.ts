import { splitIntoChunks } from '../../utils/collections';
import { getChunkKey, serializeValue, type ListKey, type StorageKey } from './StorageKey';
import type { ChangeSet } from './WriteBuffer';

/** At up to 700 bytes per student, this keeps a value below 512 KB. */
const MAX_ITEMS_PER_CHUNK = 700;

/** Collects the changes of one `Database.runTransaction`. Each write is validated at once. */
export class Transaction {
  readonly changes: ChangeSet = { values: new Map(), obsoletePrefixes: [], deletedPrefixes: [] };
  private readonly rollbackCallbacks: (() => void)[] = [];

  /** `chunkCountByList` holds the highest chunk count that each list has had. */
  constructor(private readonly chunkCountByList: Map<string, number>) {}

  writeValue<Value>(key: StorageKey<Value>, value: NoInfer<Value>): void {
    this.changes.values.set(key.name, serializeValue(key, value));
  }

  /** Empties the chunks that `items` no longer fills. */
  writeList<Item>(key: ListKey<Item>, items: NoInfer<Item>[]): void {
    const chunks = splitIntoChunks(items, MAX_ITEMS_PER_CHUNK);
    const chunkCount = Math.max(chunks.length, this.chunkCountByList.get(key.name) ?? 0);
    for (let index = 0; index < chunkCount; index += 1) {
      this.writeValue(getChunkKey(key, index), chunks[index] ?? []);
    }
    this.chunkCountByList.set(key.name, chunkCount);
  }

  /** For keys whose content this transaction stores elsewhere. */
  removeObsoleteKeys(prefix: string): void {
    this.changes.obsoletePrefixes.push(prefix);
  }

  /** For keys that the teacher has deleted. */
  deleteKeys(prefix: string): void {
    this.changes.deletedPrefixes.push(prefix);
  }

  /** Registers the reversal of a change in memory, for when the transaction throws. */
  addRollback(callback: () => void): void {
    this.rollbackCallbacks.unshift(callback);
  }

  rollBack(): void {
    this.rollbackCallbacks.splice(0).forEach(callback => callback());
  }
}
