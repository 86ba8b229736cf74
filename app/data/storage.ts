import type { z } from 'zod';

import { AppError, SessionClosedError } from '@app/api/errors';
import type { KeyValueStorage } from '@app/platform';

const FORMAT_VERSION = 1;

/** One user's keys. A read skips a value that does not match `schema` and leaves it stored. */
export interface UserStorage {
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  readAll<Value>(
    keyPrefix: string,
    schema: z.ZodType<Value>,
  ): Promise<{ values: Value[]; unreadableCount: number }>;
  /** Writes in insertion order, in one transaction per 900 values. */
  write(valuesByKey: Record<string, unknown>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns null when `text` is absent, malformed or in another format version. */
export function decodeValue<Value>(
  text: string | null,
  schema: z.ZodType<Value>,
): Value | null {
  try {
    const { version, value } = JSON.parse(text ?? '{}');
    return version === FORMAT_VERSION ? schema.parse(value) : null;
  } catch {
    return null;
  }
}

export function throwStorageError(cause: unknown): never {
  throw new AppError('storage_failed', String(cause));
}

export function assertSessionOpen(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new SessionClosedError();
  }
}

function getUserPrefix(userId: string): string {
  return `users/${userId}/`;
}

async function findKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  return (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
}

/** Once `signal` is aborted, every operation rejects, including one in progress. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  signal: AbortSignal,
): UserStorage {
  const userPrefix = getUserPrefix(userId);

  async function runInSession<Result>(operation: () => Promise<Result>) {
    assertSessionOpen(signal);
    const result = await operation();
    assertSessionOpen(signal);
    return result;
  }

  return {
    async read(key, schema) {
      const text = await runInSession(() => storage.getItem(userPrefix + key));
      return decodeValue(text, schema);
    },
    async readAll(keyPrefix, schema) {
      const textsByKey = await runInSession(async () =>
        storage.getMany(await findKeys(storage, userPrefix + keyPrefix)),
      );
      const texts = Object.values(textsByKey);
      const values = texts
        .map(text => decodeValue(text, schema))
        .filter(value => value !== null);
      return { values, unreadableCount: texts.length - values.length };
    },
    write(valuesByKey) {
      const entries = Object.entries(valuesByKey).map(([key, value]) => [
        userPrefix + key,
        encodeValue(value),
      ]);
      return runInSession(() =>
        storage.setMany(Object.fromEntries(entries)).catch(throwStorageError),
      );
    },
    remove: keys =>
      runInSession(() => storage.removeMany(keys.map(key => userPrefix + key))),
  };
}

export async function removeUserKeys(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  await storage.removeMany(await findKeys(storage, getUserPrefix(userId)));
}
