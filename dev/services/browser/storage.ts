import * as idb from 'idb-keyval';

import type { FilePath, KeyValueStorage } from '@app/platform';

import type { BlobStore } from '../files';

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = idb.createStore(databaseName, 'entries');
  return {
    getItem: async key => (await idb.get<string>(key, store)) ?? null,
    setItem: (key, value) => idb.set(key, value, store),
    removeItem: key => idb.del(key, store),
    async getMany(keys) {
      const values = await idb.getMany<string>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: entries => idb.setMany(Object.entries(entries), store),
    removeMany: keys => idb.delMany(keys, store),
    getAllKeys: () => idb.keys<string>(store),
  };
}

/** Loads every blob handle up front, because getUri is synchronous. */
export async function openBrowserBlobStore(
  databaseName: string,
): Promise<BlobStore> {
  const store = idb.createStore(databaseName, 'entries');
  const blobs = new Map(await idb.entries<FilePath, Blob>(store));
  const objectUrls = new WeakMap<Blob, string>();
  return {
    blobs,
    async write(path, blob) {
      await idb.set(path, blob, store);
      blobs.set(path, blob);
    },
    async delete(path) {
      await idb.del(path, store);
      blobs.delete(path);
    },
    getUri(path) {
      const blob = blobs.get(path);
      if (blob === undefined) {
        return 'about:invalid';
      }
      const url = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, url);
      return url;
    },
  };
}
