import type { z } from 'zod';

/** The part of AsyncStorage that the app uses. Only a write of a single key is atomic on iOS. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: string[]): Promise<void>;
}

export function getUserKeyPrefix(userId: string): string {
  return `user/${userId}/`;
}

/** Every key that holds a household's data starts with this, so that one account never reads another's. */
export function getHouseholdKeyPrefix(userId: string, householdId: string): string {
  return `${getUserKeyPrefix(userId)}household/${householdId}/`;
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)).sort();
}

/** Returns the values in the order of `keys`. */
export async function readValues(storage: KeyValueStorage, keys: string[]): Promise<(string | null)[]> {
  const values = new Map(keys.length > 0 ? await storage.multiGet(keys) : []);
  return keys.map((key) => values.get(key) ?? null);
}

export async function removeKeys(storage: KeyValueStorage, keys: string[]): Promise<void> {
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Returns undefined for a value that is missing or does not match `schema`. */
export function parseStoredJson<Schema extends z.ZodType>(
  schema: Schema,
  text: string | null,
): z.output<Schema> | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
