import { z } from 'zod';

import type { UserStorage } from '@app/data/storage';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';

import { type Checkpoint, checkpointChanged } from './slice';

const CHECKPOINT_KEY = 'syncCheckpoint';

const checkpointSchema: z.ZodType<Checkpoint> = z.object({
  cursor: z.number(),
  epoch: z.string().nullable(),
  clockOffsetMs: z.number(),
  lastSyncedAt: z.number().nullable(),
});

/** With `resetCursor`, the next pull returns every record again. */
export function loadCheckpoint(
  { storage }: UserScope,
  { resetCursor }: { resetCursor: boolean },
): AppThunk<Promise<void>> {
  return async dispatch => {
    const checkpoint = await storage.read(CHECKPOINT_KEY, checkpointSchema);
    if (checkpoint) {
      const cursor = resetCursor ? 0 : checkpoint.cursor;
      dispatch(checkpointChanged({ ...checkpoint, cursor }));
    }
  };
}

export function writeCheckpoint(
  storage: UserStorage,
  checkpoint: Checkpoint,
): Promise<void> {
  return storage.write({ [CHECKPOINT_KEY]: checkpoint });
}

export function updateCheckpoint(
  scope: UserScope,
  changes: Partial<Checkpoint>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const checkpoint = { ...getState().sync.checkpoint, ...changes };
    await writeCheckpoint(scope.storage, checkpoint);
    dispatch(checkpointChanged(checkpoint));
  };
}
