import type { FilePath, KeyValueStorage } from '@app/platform';

import {
  assertSessionOpen,
  createUserStorage,
  type UserStorage,
} from './storage';

/**
 * The resources of one session. A task captures the scope when it starts and
 * persists before it dispatches, so a late result reaches no other account.
 */
export interface UserScope {
  userId: string;
  token: string;
  storage: UserStorage;
  directory: FilePath;
  /** For temporary files, such as exports. Wiped together with directory. */
  cacheDirectory: FilePath;
  /** Aborted by close. */
  signal: AbortSignal;
  /** Runs the tasks that share lockName in order, and none after close. */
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
