import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { SensitiveInfo } from 'react-native-sensitive-info';

import type { KeyValueStorage, SecureStorage } from '../interfaces/storage';

// Before Android 12, a SQLite statement takes at most 999 parameters.
const MAX_KEYS_PER_QUERY = 900;

function splitKeys(keys: string[]): string[][] {
  const length = Math.ceil(keys.length / MAX_KEYS_PER_QUERY);
  return Array.from({ length }, (_, index) =>
    keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );
}

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage('fixfolio');
  return {
    getItem: storage.getItem,
    setItem: storage.setItem,
    removeItem: storage.removeItem,
    async getMany(keys) {
      const batches = await Promise.all(splitKeys(keys).map(storage.getMany));
      return Object.assign({}, ...batches);
    },
    setMany: storage.setMany,
    async removeMany(keys) {
      await Promise.all(splitKeys(keys).map(storage.removeMany));
    },
    getAllKeys: storage.getAllKeys,
  };
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const item = await SensitiveInfo.getItem(key);
    return item?.value ?? null;
  },
  async setItem(key, value) {
    // The default accessControl shows a biometric prompt on every read.
    await SensitiveInfo.setItem(key, value, { accessControl: 'none' });
  },
  async removeItem(key) {
    await SensitiveInfo.deleteItem(key);
  },
};
