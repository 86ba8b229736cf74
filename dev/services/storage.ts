import type { KeyValueStorage } from '@app/platform';

export interface FakeStorage extends KeyValueStorage {
  readonly entries: Map<string, string>;
  /** While isFull is true, every write rejects. */
  setFull(isFull: boolean): void;
}

/** Serves as both KeyValueStorage and SecureStorage. */
export function createFakeStorage(): FakeStorage {
  const entries = new Map<string, string>();
  let isFull = false;

  function writeEntries(newEntries: Record<string, string>): void {
    if (isFull) {
      throw new Error('database or disk is full');
    }
    Object.entries(newEntries).forEach(([key, value]) =>
      entries.set(key, value),
    );
  }

  return {
    entries,
    setFull(value) {
      isFull = value;
    },
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => writeEntries({ [key]: value }),
    async removeItem(key) {
      entries.delete(key);
    },
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    setMany: async newEntries => writeEntries(newEntries),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
    getAllKeys: async () => [...entries.keys()],
  };
}
