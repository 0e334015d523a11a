import type { KeyValueStorage } from '../../lib/storage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** Called before each key is written or removed. It throws to simulate a failure. */
  beforeWrite: (key: string, value: string | null) => void = () => {};

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    this.beforeWrite(key, value);
    this.values.set(key, value);
  }

  async removeItem(key: string) {
    this.beforeWrite(key, null);
    this.values.delete(key);
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async multiGet(keys: string[]) {
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async multiRemove(keys: string[]) {
    for (const key of keys) await this.removeItem(key);
  }
}
