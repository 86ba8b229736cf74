import type { z } from 'zod';

import { AppError } from '@app/api/errors';
import type { KeyValueStorage } from '@app/platform';

const FORMAT_VERSION = 1;

/** One user's keys. A value that fails its schema is skipped, never removed. */
export interface UserStorage {
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | null>;
  readAll<Value>(
    keyPrefix: string,
    schema: z.ZodType<Value>,
    onUnreadable?: () => void,
  ): Promise<Value[]>;
  /** Writes all values in one transaction. */
  write(valuesByKey: Record<string, unknown>): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export function encodeValue(value: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, value });
}

/** Returns null when text is absent, malformed or in another format version. */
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

export class SessionClosedError extends AppError {
  constructor() {
    super('unauthorized', 'The session ended during the operation');
  }
}

export function assertSessionOpen(signal?: AbortSignal): void {
  if (signal?.aborted) {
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

/** Every operation rejects once signal is aborted, also one in progress. */
export function createUserStorage(
  storage: KeyValueStorage,
  userId: string,
  signal?: AbortSignal,
): UserStorage {
  const userPrefix = getUserPrefix(userId);

  async function runWhileOpen<Result>(operation: () => Promise<Result>) {
    assertSessionOpen(signal);
    const result = await operation();
    assertSessionOpen(signal);
    return result;
  }

  return {
    async read(key, schema) {
      const text = await runWhileOpen(() => storage.getItem(userPrefix + key));
      return decodeValue(text, schema);
    },
    async readAll(keyPrefix, schema, onUnreadable) {
      const textsByKey = await runWhileOpen(async () =>
        storage.getMany(await findKeys(storage, userPrefix + keyPrefix)),
      );
      const values = Object.values(textsByKey).map(text =>
        decodeValue(text, schema),
      );
      if (values.includes(null)) {
        onUnreadable?.();
      }
      return values.filter(value => value !== null);
    },
    write(valuesByKey) {
      const entries = Object.entries(valuesByKey).map(([key, value]) => [
        userPrefix + key,
        encodeValue(value),
      ]);
      return runWhileOpen(() =>
        storage.setMany(Object.fromEntries(entries)).catch(throwStorageError),
      );
    },
    remove: keys =>
      runWhileOpen(() => storage.removeMany(keys.map(key => userPrefix + key))),
  };
}

export async function removeUserKeys(
  storage: KeyValueStorage,
  userId: string,
): Promise<void> {
  await storage.removeMany(await findKeys(storage, getUserPrefix(userId)));
}
