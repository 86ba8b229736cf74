import { writeRecords } from '@app/data/inventory/persistence';
import { getUserFilePath } from '@app/data/photos/paths';
import { persistSession } from '@app/data/session/persistence';
import { writeCheckpoint } from '@app/data/sync/checkpoint';
import { createUserScope } from '@app/data/userScope';
import type {
  LocalItem,
  LocalPhoto,
  LocalRepair,
  LocalWarranty,
  User,
} from '@app/domain/records';
import type { HeadlessFakeServices } from '@dev/services/headless';

import { INITIAL_EPOCH } from './factories/sync';

export const TEST_TOKEN = 'test-token';

export interface DeviceSeed {
  items?: LocalItem[];
  warranties?: LocalWarranty[];
  repairs?: LocalRepair[];
  /** Each gets a local file. */
  photos?: LocalPhoto[];
  /** False for a device that has not completed its first sync. */
  hasSynced?: boolean;
}

/** Stores in `services` what an earlier run of the app would have stored for `user`. */
export async function seedDevice(
  services: HeadlessFakeServices,
  user: User,
  {
    items = [],
    warranties = [],
    repairs = [],
    photos = [],
    hasSynced = true,
  }: DeviceSeed,
): Promise<void> {
  await persistSession(services, { token: TEST_TOKEN, user });
  const scope = createUserScope(services.keyValueStorage, user.id, TEST_TOKEN);
  await writeRecords(scope.storage, [
    ...items,
    ...warranties,
    ...repairs,
    ...photos,
  ]);
  for (const { fileName } of photos) {
    await services.files.write(getUserFilePath(scope, fileName), 'JPEG');
  }
  if (hasSynced) {
    await writeCheckpoint(scope.storage, {
      cursor: 1,
      epoch: INITIAL_EPOCH,
      clockOffsetMs: 0,
      lastSyncedAt: Date.now(),
    });
  }
}
