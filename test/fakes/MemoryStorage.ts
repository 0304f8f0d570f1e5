import type { KeyValueStorage } from '../../src/services/storage/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  failsReads = false;
  failsWrites = false;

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
    Object.entries(entries).forEach(([key, value]) => this.values.set(key, value));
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
