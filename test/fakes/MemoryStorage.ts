import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';
import { getSum } from '../../src/utils/math';

export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  failsReads = false;
  failsWrites = false;
  /** A write that would make the values longer than this in total is rejected. */
  quotaLength = Infinity;

  constructor(entries: Record<string, string> = {}) {
    this.values = new Map(Object.entries(entries));
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.assertEnabled('failsReads');
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async getAllKeys(): Promise<string[]> {
    this.assertEnabled('failsReads');
    return [...this.values.keys()];
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    this.assertEnabled('failsWrites');
    if (this.quotaLength < Infinity && this.getTotalLength(entries) > this.quotaLength) {
      throw new Error(`The write exceeds MemoryStorage.quotaLength ${this.quotaLength}`);
    }
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
  }

  /** The length of all values, once `entries` are written. */
  getTotalLength(entries: Record<string, string> = {}): number {
    const values = Object.values({ ...Object.fromEntries(this.values), ...entries });
    return getSum(values.map(value => value.length));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertEnabled('failsWrites');
    keys.forEach(key => this.values.delete(key));
  }

  async clear(): Promise<void> {
    this.assertEnabled('failsWrites');
    this.values.clear();
  }

  private assertEnabled(flag: 'failsReads' | 'failsWrites'): void {
    if (this[flag]) {
      throw new Error(`MemoryStorage.${flag} is true`);
    }
  }
}
