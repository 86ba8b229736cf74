import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { SensitiveInfo } from 'react-native-sensitive-info';

import type { KeyValueStorage, SecureStorage } from '../interfaces/storage';

// AsyncStorage binds every key of a call in one SQLite statement, which takes
// at most 999 parameters before Android 12.
const MAX_BATCH_SIZE = 900;

function splitIntoBatches<T>(values: T[]): T[][] {
  const batches = [];
  for (let start = 0; start < values.length; start += MAX_BATCH_SIZE) {
    batches.push(values.slice(start, start + MAX_BATCH_SIZE));
  }
  return batches;
}

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage('fixfolio');
  return {
    getItem: storage.getItem,
    setItem: storage.setItem,
    removeItem: storage.removeItem,
    async getMany(keys) {
      const results = await Promise.all(
        splitIntoBatches(keys).map(storage.getMany),
      );
      return Object.assign({}, ...results);
    },
    async setMany(entries) {
      for (const batch of splitIntoBatches(Object.entries(entries))) {
        await storage.setMany(Object.fromEntries(batch));
      }
    },
    async removeMany(keys) {
      await Promise.all(splitIntoBatches(keys).map(storage.removeMany));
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
