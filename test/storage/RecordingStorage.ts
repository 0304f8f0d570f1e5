import { MemoryStorage } from '../fakes/MemoryStorage';

/** SQLite's limit on Android 11 and earlier. */
const MAX_BOUND_VARIABLE_COUNT = 999;

interface RecordedWrite {
  epochMs: number;
  entries: Record<string, string>;
  removedKeys: string[];
}

/** Records every read and successful write, and rejects a call with too many keys. */
export class RecordingStorage extends MemoryStorage {
  writes: RecordedWrite[] = [];
  readKeys: string[] = [];
  private initialEntries = Object.fromEntries(this.values);

  resetRecording(): void {
    this.writes = [];
    this.readKeys = [];
    this.initialEntries = Object.fromEntries(this.values);
  }

  /** The writes other than those of the error log. */
  getDataWrites(): RecordedWrite[] {
    return this.writes.filter(({ entries }) => !('errorLog' in entries));
  }

  /** The storage that a kill leaves behind after the first `writeCount` recorded writes. */
  replayWrites(writeCount: number): RecordingStorage {
    const values = new Map(Object.entries(this.initialEntries));
    for (const { entries, removedKeys } of this.writes.slice(0, writeCount)) {
      Object.entries(entries).forEach(([key, value]) => values.set(key, value));
      removedKeys.forEach(key => values.delete(key));
    }
    return new RecordingStorage(Object.fromEntries(values));
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    assertKeyCount(keys);
    this.readKeys.push(...keys);
    return super.getMany(keys);
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    assertKeyCount(Object.keys(entries));
    await super.setMany(entries);
    this.writes.push({ epochMs: Date.now(), entries, removedKeys: [] });
  }

  async removeMany(removedKeys: string[]): Promise<void> {
    assertKeyCount(removedKeys);
    await super.removeMany(removedKeys);
    this.writes.push({ epochMs: Date.now(), entries: {}, removedKeys });
  }
}

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_BOUND_VARIABLE_COUNT) {
    throw new RangeError(`keys.length ${keys.length} exceeds ${MAX_BOUND_VARIABLE_COUNT}`);
  }
}
