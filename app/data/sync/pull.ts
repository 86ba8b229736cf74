import { getResponseData } from '@app/api/client';
import { commitChanges } from '@app/data/inventory/persistence';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';

import { mergeChangeSet } from './changeSets';
import { updateCheckpoint } from './checkpoint';
import { pushLocalChanges } from './push';
import { trackServerState } from './serverState';
import { pagePulled } from './slice';

export function pullServerChanges(scope: UserScope): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    let hasMore = true;
    while (hasMore) {
      const { cursor } = getState().sync.checkpoint;
      const page = await getResponseData(
        api.GET('/sync', { params: { query: { cursor } } }),
      );
      const { hasEpochChanged } = await dispatch(trackServerState(scope, page));
      if (hasEpochChanged) {
        // `page` was requested with a cursor of the previous epoch, so it is discarded.
        await dispatch(pushLocalChanges(scope));
        continue;
      }
      // The cursor advances last, so an interruption only repeats the page.
      await dispatch(
        commitChanges(scope, state => mergeChangeSet(state, page)),
      );
      await dispatch(updateCheckpoint(scope, { cursor: page.cursor }));
      dispatch(pagePulled(page));
      hasMore = page.hasMore;
    }
  };
}
