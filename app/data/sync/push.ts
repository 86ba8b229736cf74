import { getResponseData } from '@app/api/client';
import { ApiError } from '@app/api/errors';
import { commitChanges } from '@app/data/inventory/persistence';
import { selectLocalRecords } from '@app/data/inventory/selectors';
import type { RecordChanges } from '@app/data/inventory/slice';
import type { AppThunk, RootState } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';
import { MAX_RECORDS_PER_PUSH } from '@app/domain/limits';
import { type LocalRecord, SYNCED_FIELDS } from '@app/domain/records';
import type { components } from '@app/generated/api';

import { buildChangeSet, type ChangeSet, mergeChangeSet } from './changeSets';
import { trackServerState } from './serverState';
import { batchPushed } from './slice';

type PushResponse = components['schemas']['PushResponse'];

function selectNextBatch(state: RootState): LocalRecord[] {
  return selectLocalRecords(state)
    .filter(record => record.syncState === 'local')
    .slice(0, MAX_RECORDS_PER_PUSH);
}

/** Omits the records that changed while `batch` was in flight. */
function filterUnchangedRecords(
  state: RootState,
  batch: LocalRecord[],
): LocalRecord[] {
  return batch.filter(
    record => state.inventory[record.type][record.id] === record,
  );
}

function markFailed(record: LocalRecord, syncErrorCode: string): LocalRecord {
  return { ...record, syncState: 'failed', syncErrorCode };
}

function applyPushResponse(
  state: RootState,
  batch: LocalRecord[],
  response: PushResponse,
): RecordChanges {
  const pushedRecords = filterUnchangedRecords(state, batch);
  const errorCodes = new Map(
    response.rejections.map(({ id, code }) => [id, code]),
  );
  const { saved, removed } = mergeChangeSet(
    state,
    response,
    new Set(pushedRecords),
  );
  // A deleted record stays `local` until it is removed, so an interruption repeats its push.
  const processedRecords = pushedRecords
    .filter(record => !removed?.includes(record))
    .map(record => {
      const errorCode = errorCodes.get(record.id);
      return errorCode
        ? markFailed(record, errorCode)
        : { ...record, ...SYNCED_FIELDS };
    });
  return { saved: [...processedRecords, ...saved], removed };
}

/** The ids of the records in `body` that a 422 `error` names. */
function findInvalidIds(error: unknown, body: ChangeSet): Set<string> {
  const lists: Record<string, { id: string }[]> = { ...body };
  const locations = error instanceof ApiError ? error.locations : [];
  return new Set(
    locations.flatMap(
      ([, listName, index]) =>
        lists[String(listName)]?.[Number(index)]?.id ?? [],
    ),
  );
}

function failInvalidRecords(
  scope: UserScope,
  records: LocalRecord[],
): AppThunk<Promise<void>> {
  return commitChanges(scope, state => ({
    saved: filterUnchangedRecords(state, records).map(record =>
      markFailed(record, 'validation_failed'),
    ),
  }));
}

function commitPushResponse(
  scope: UserScope,
  batch: LocalRecord[],
  response: PushResponse,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(trackServerState(scope, response));
    await dispatch(
      commitChanges(scope, state => applyPushResponse(state, batch, response)),
    );
    dispatch(batchPushed(response));
  };
}

function pushBatch(
  scope: UserScope,
  batch: LocalRecord[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    const body = buildChangeSet(batch);
    try {
      const response = await getResponseData(api.PUT('/sync', { body }));
      await dispatch(commitPushResponse(scope, batch, response));
    } catch (error) {
      const invalidIds = findInvalidIds(error, body);
      if (invalidIds.size === 0) {
        throw error;
      }
      const invalidRecords = batch.filter(({ id }) => invalidIds.has(id));
      await dispatch(failInvalidRecords(scope, invalidRecords));
    }
  };
}

/** Pushes until every record is either synced or failed. */
export function pushLocalChanges(scope: UserScope): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    let batch = selectNextBatch(getState());
    while (batch.length > 0) {
      await dispatch(pushBatch(scope, batch));
      batch = selectNextBatch(getState());
    }
  };
}
