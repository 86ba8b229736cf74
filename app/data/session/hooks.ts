import { useAppSelector } from '@app/data/hooks';
import { selectUnsentMessageCount } from '@app/data/messaging/slice';
import { selectUnsyncedRecords } from '@app/data/sync/selectors';
import type { User } from '@app/domain/records';

import { selectSession, selectUser, type SessionState } from './slice';

interface UnsyncedCounts {
  recordCount: number;
  photoCount: number;
  messageCount: number;
}

export function useSession(): SessionState {
  return useAppSelector(selectSession);
}

export function useUser(): User {
  const user = useAppSelector(selectUser);
  if (user === null) {
    throw new Error('useUser requires session status "signedIn"');
  }
  return user;
}

/** Counts the local data that a sign-out would discard. */
export function useUnsyncedCounts(): UnsyncedCounts {
  const records = useAppSelector(selectUnsyncedRecords);
  const messageCount = useAppSelector(selectUnsentMessageCount);
  const photoCount = records.filter(({ type }) => type === 'photo').length;
  return { recordCount: records.length - photoCount, photoCount, messageCount };
}
