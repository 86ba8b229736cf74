import { AppError, getErrorCode } from '@app/api/errors';
import { copyPhoto, removePhotoFiles } from '@app/data/photos/files';
import { getPhotoFileName } from '@app/data/photos/paths';
import type { AppThunk, RootState } from '@app/data/types';
import {
  type Deletion,
  type FormPhoto,
  getItemId,
  type InventoryRecord,
  LOCAL_SYNC_FIELDS,
  type LocalPhoto,
  type Tombstone,
} from '@app/domain/records';

import { commitChanges } from './persistence';
import { findCascadedRecords, selectInventoryRecords } from './selectors';
import { inventoryEdited } from './slice';

/** `initialPhotos` are those that a form opened with, and `photos` those that it saves. */
export interface PhotoEdit {
  initialPhotos?: readonly FormPhoto[];
  photos?: readonly FormPhoto[];
}

type EditFields = typeof LOCAL_SYNC_FIELDS & { updatedAt: string };

/** Marks a record as edited. `updatedAt` follows the server's clock and is later than that of `previous`. */
export function getEditFields(
  state: RootState,
  previous?: InventoryRecord,
): EditFields {
  const now = Date.now() + state.sync.checkpoint.clockOffsetMs;
  const earliest = previous ? Date.parse(previous.updatedAt) + 1 : now;
  const updatedAt = new Date(Math.max(now, earliest)).toISOString();
  return { ...LOCAL_SYNC_FIELDS, updatedAt };
}

/** Sync can remove a record while a form that depends on it is open. */
export function requireRecord<Row>(
  table: Record<string, Row>,
  id: string,
): Row {
  const record = table[id];
  if (record === undefined) {
    throw new AppError('record_deleted', `No record has id ${id}`);
  }
  return record;
}

function buildTombstone({ type, id }: Deletion): Tombstone {
  return { type: 'tombstone', id, recordType: type, ...LOCAL_SYNC_FIELDS };
}

function buildPhotoRecord(
  state: RootState,
  { id, kind, width, height }: FormPhoto,
  parent: InventoryRecord,
): LocalPhoto {
  return {
    type: 'photo',
    id,
    itemId: getItemId(parent),
    repairId: parent.type === 'repair' ? parent.id : null,
    kind,
    width,
    height,
    remoteKey: null,
    fileName: getPhotoFileName(id),
    uploadState: 'pending',
    uploadErrorCode: null,
    ...getEditFields(state),
  };
}

/** The server rejects the children of a rejected record, so an edit of `parent` queues them again. */
function requeueChildren(
  state: RootState,
  parent: InventoryRecord,
): InventoryRecord[] {
  return selectInventoryRecords(state)
    .filter(
      record =>
        record.syncErrorCode === 'parent_not_found' &&
        getItemId(record) === getItemId(parent),
    )
    .map(record => ({ ...record, ...LOCAL_SYNC_FIELDS }));
}

function excludePhotos(
  photos: readonly FormPhoto[],
  excludedPhotos: readonly FormPhoto[],
): FormPhoto[] {
  return photos.filter(
    photo => !excludedPhotos.some(({ id }) => id === photo.id),
  );
}

/** Saves a record with its added and removed photos in one batch. */
export function saveRecord(
  recordId: string,
  { initialPhotos = [], photos = [] }: PhotoEdit,
  buildRecord: (state: RootState) => InventoryRecord,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { getUserScope }) => {
    const scope = getUserScope();
    const isUnsaved = ({ id }: FormPhoto) => !getState().inventory.photo[id];
    const addedPhotos = excludePhotos(photos, initialPhotos).filter(isUnsaved);
    const removedIds = excludePhotos(initialPhotos, photos).map(({ id }) => id);

    function getChanges(state: RootState) {
      const record = buildRecord(state);
      return {
        saved: [
          ...requeueChildren(state, record),
          record,
          ...addedPhotos.map(photo => buildPhotoRecord(state, photo, record)),
          ...removedIds.map(id => buildTombstone({ type: 'photo', id })),
        ],
        removed: findCascadedRecords(state, removedIds),
      };
    }

    const copiedPhotos = [];
    try {
      for (const photo of addedPhotos) {
        copiedPhotos.push(await dispatch(copyPhoto(photo, photo.id)));
      }
      await dispatch(commitChanges(scope, getChanges));
    } catch (error) {
      // After any other error the records may be stored, and then they need their files.
      if (['storage_failed', 'record_deleted'].includes(getErrorCode(error))) {
        await dispatch(removePhotoFiles(copiedPhotos));
      }
      throw error;
    }
    dispatch(inventoryEdited());
    return recordId;
  };
}

/** Deletes a record with its children and their photo files. */
export function deleteRecord(deletion: Deletion): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getUserScope }) => {
    await dispatch(
      commitChanges(getUserScope(), state => ({
        saved: [buildTombstone(deletion)],
        removed: findCascadedRecords(state, [deletion.id]),
      })),
    );
    dispatch(inventoryEdited());
  };
}
