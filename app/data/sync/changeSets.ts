import {
  itemSchema,
  photoSchema,
  repairSchema,
  warrantySchema,
} from '@app/data/inventory/schemas';
import { findCascadedRecords } from '@app/data/inventory/selectors';
import type { RecordChanges } from '@app/data/inventory/slice';
import { getPhotoFileName } from '@app/data/photos/paths';
import type { RootState } from '@app/data/types';
import {
  compareUpdatedAt,
  type Deletion,
  getCascadeIds,
  type InventoryRecord,
  type Item,
  type LocalPhoto,
  type LocalRecord,
  type Photo,
  type Repair,
  SYNCED_FIELDS,
  type Warranty,
} from '@app/domain/records';

export interface ChangeSet {
  items: Item[];
  warranties: Warranty[];
  repairs: Repair[];
  photos: Photo[];
  deletions: Deletion[];
}

/** Parsing with the API's schemas drops the fields that stay on the device. */
export function buildChangeSet(records: LocalRecord[]): ChangeSet {
  const filterByType = (type: LocalRecord['type']) =>
    records.filter(record => record.type === type);
  return {
    items: itemSchema.array().parse(filterByType('item')),
    warranties: warrantySchema.array().parse(filterByType('warranty')),
    repairs: repairSchema.array().parse(filterByType('repair')),
    photos: photoSchema.array().parse(filterByType('photo')),
    deletions: records
      .filter(record => record.type === 'tombstone')
      .map(({ recordType, id }) => ({ type: recordType, id })),
  };
}

function markSynced<Type extends string, Fields>(type: Type, fields: Fields) {
  return { ...fields, ...SYNCED_FIELDS, type };
}

/** Keeps the upload state of `previous` until the server has the file. */
function toLocalPhoto(photo: Photo, previous?: LocalPhoto): LocalPhoto {
  const keepsUploadState = previous !== undefined && photo.remoteKey === null;
  return {
    ...markSynced('photo', photo),
    fileName: getPhotoFileName(photo.id),
    uploadState: keepsUploadState ? previous.uploadState : 'uploaded',
    uploadErrorCode: keepsUploadState ? previous.uploadErrorCode : null,
  };
}

/**
 * Converts a change set from the server to local changes. A record in
 * `pushedRecords` takes the server's version even if that is older, because the
 * server may have clamped its `updatedAt`.
 */
export function mergeChangeSet(
  state: RootState,
  { items, warranties, repairs, photos, deletions }: ChangeSet,
  pushedRecords: ReadonlySet<LocalRecord> = new Set(),
): RecordChanges {
  const { inventory } = state;

  function isDeletedLocally(record: InventoryRecord): boolean {
    return getCascadeIds(record).some(id => id in inventory.tombstone);
  }

  function hasNewerLocalEdit(record: InventoryRecord): boolean {
    const localRecord = inventory[record.type][record.id];
    return (
      localRecord !== undefined &&
      localRecord.syncState !== 'synced' &&
      !pushedRecords.has(localRecord) &&
      compareUpdatedAt(localRecord, record) > 0
    );
  }

  const records = [
    ...items.map(item => markSynced('item', item)),
    ...warranties.map(warranty => markSynced('warranty', warranty)),
    ...repairs.map(repair => markSynced('repair', repair)),
    ...photos.map(photo => toLocalPhoto(photo, inventory.photo[photo.id])),
  ];
  const deletedIds = deletions.map(({ id }) => id);
  return {
    saved: records.filter(
      record => !isDeletedLocally(record) && !hasNewerLocalEdit(record),
    ),
    removed: findCascadedRecords(state, deletedIds),
  };
}
