import type { FilePath, KeyValueStorage } from '@app/platform';

import {
  assertSessionOpen,
  createUserStorage,
  type UserStorage,
} from './storage';

/**
 * The resources of one session. A task captures the scope when it starts and
 * writes to `storage` before it dispatches. After `close` that write rejects,
 * so a late result cannot enter the state of the next account.
 */
export interface UserScope {
  userId: string;
  token: string;
  storage: UserStorage;
  directory: FilePath;
  /** For temporary files, such as exports. Removed together with `directory`. */
  cacheDirectory: FilePath;
  /** Aborted by `close`. */
  signal: AbortSignal;
  /** Runs `task` after the earlier tasks with the same `lockName`. Rejects after `close`. */
  runExclusive<Result>(
    lockName: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
  close(): void;
}

export function createUserScope(
  keyValueStorage: KeyValueStorage,
  userId: string,
  token: string,
): UserScope {
  const controller = new AbortController();
  const lastTasks = new Map<string, Promise<unknown>>();

  return {
    userId,
    token,
    storage: createUserStorage(keyValueStorage, userId, controller.signal),
    directory: `documents/users/${userId}`,
    cacheDirectory: `cache/users/${userId}`,
    signal: controller.signal,
    runExclusive(lockName, task) {
      const result = Promise.allSettled([lastTasks.get(lockName)]).then(() => {
        assertSessionOpen(controller.signal);
        return task();
      });
      lastTasks.set(lockName, result);
      return result;
    },
    close: () => controller.abort(),
  };
}
