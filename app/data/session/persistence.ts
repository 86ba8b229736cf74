import { z } from 'zod';

import { decodeValue, encodeValue, throwStorageError } from '@app/data/storage';
import type { User } from '@app/domain/records';
import type { PlatformServices } from '@app/platform';

export interface Session {
  token: string;
  user: User;
}

type StorageServices = Pick<
  PlatformServices,
  'keyValueStorage' | 'secureStorage'
>;

const TOKEN_KEY = 'sessionToken';
const USER_KEY = 'sessionUser';

const userSchema: z.ZodType<User> = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  role: z.enum(['owner', 'business']).nullable(),
  businessId: z.string().nullable(),
  warrantyRemindersEnabled: z.boolean(),
  messageNotificationsEnabled: z.boolean(),
  emailNotificationsEnabled: z.boolean(),
  supportEmail: z.string(),
  createdAt: z.string(),
  deletionRequestedAt: z.string().nullable(),
});

export function persistUser(
  { keyValueStorage }: StorageServices,
  user: User,
): Promise<void> {
  return keyValueStorage
    .setItem(USER_KEY, encodeValue(user))
    .catch(throwStorageError);
}

/** The next start of the app restores `session`. */
export async function persistSession(
  services: StorageServices,
  { token, user }: Session,
): Promise<void> {
  // Removed first, so that an interruption cannot pair `token` with the previous user.
  await services.keyValueStorage.removeItem(USER_KEY);
  await services.secureStorage
    .setItem(TOKEN_KEY, token)
    .catch(throwStorageError);
  await persistUser(services, user);
}

export async function removeSession(services: StorageServices): Promise<void> {
  await services.secureStorage.removeItem(TOKEN_KEY);
  await services.keyValueStorage.removeItem(USER_KEY);
}

export async function readSession(
  services: StorageServices,
): Promise<Session | null> {
  const [token, encodedUser] = await Promise.all([
    services.secureStorage.getItem(TOKEN_KEY),
    services.keyValueStorage.getItem(USER_KEY),
  ]);
  const user = decodeValue(encodedUser, userSchema);
  if (token !== null && user !== null) {
    return { token, user };
  }
  // The Keychain survives a reinstall, which leaves a token without a user.
  await removeSession(services);
  return null;
}
