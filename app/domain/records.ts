import type { components } from '@app/generated/api';

import { compareStrings } from './text';

type Schemas = components['schemas'];

export type User = Schemas['UserResponse'];
export type Item = Schemas['ItemRecord-Output'];
export type Warranty = Schemas['WarrantyRecord-Output'];
export type Repair = Schemas['RepairRecord-Output'];
export type Photo = Schemas['PhotoRecord-Output'];

export type Deletion = Schemas['Deletion'];
export type RecordType = Schemas['RecordType'];
export type FixPriority = Item['fixPriority'];
type RepairOutcome = Repair['outcome'];
export type PhotoKind = Photo['kind'];

export const REPAIR_OUTCOMES = [
  'fixed',
  'partly_fixed',
  'not_fixed',
] as const satisfies RepairOutcome[];

export type SyncState = 'local' | 'synced' | 'failed';

interface SyncFields {
  syncState: SyncState;
  /** Why the server rejected a `failed` record. */
  syncErrorCode: string | null;
}

/** The sync fields of a record that awaits a push. */
export const LOCAL_SYNC_FIELDS = {
  syncState: 'local',
  syncErrorCode: null,
} as const satisfies SyncFields;

export const SYNCED_FIELDS = {
  syncState: 'synced',
  syncErrorCode: null,
} as const satisfies SyncFields;

export interface PhotoFile {
  id: string;
  /** Relative, because iOS moves the documents directory on update. */
  fileName: string;
  width: number;
  height: number;
}

export interface FormPhoto extends PhotoFile {
  kind: PhotoKind;
}

export interface LocalItem extends Item, SyncFields {
  type: 'item';
}

export interface LocalWarranty extends Warranty, SyncFields {
  type: 'warranty';
}

export interface LocalRepair extends Repair, SyncFields {
  type: 'repair';
}

export interface LocalPhoto extends Photo, PhotoFile, SyncFields {
  type: 'photo';
  uploadState: 'pending' | 'uploaded' | 'failed';
  uploadErrorCode: string | null;
}

/** A deletion made on this device. Its `id` is that of the deleted record. */
export interface Tombstone extends SyncFields {
  type: 'tombstone';
  id: string;
  recordType: RecordType;
}

export type InventoryRecord =
  LocalItem | LocalWarranty | LocalRepair | LocalPhoto;

export type LocalRecord = InventoryRecord | Tombstone;

export function getItemId(record: InventoryRecord): string {
  return record.type === 'item' ? record.id : record.itemId;
}

/** The ids whose deletion removes `record`: its own and those of its parents. */
export function getCascadeIds(record: InventoryRecord): string[] {
  const repairId = record.type === 'photo' ? record.repairId : null;
  return [record.id, getItemId(record), ...(repairId ? [repairId] : [])];
}

export function groupByItemId<Child extends { itemId: string }>(
  children: Child[],
): Map<string, Child[]> {
  const groups = new Map<string, Child[]>();
  for (const child of children) {
    const group = groups.get(child.itemId) ?? [];
    group.push(child);
    groups.set(child.itemId, group);
  }
  return groups;
}

export function compareUpdatedAt(
  left: { updatedAt: string },
  right: { updatedAt: string },
): number {
  return Date.parse(left.updatedAt) - Date.parse(right.updatedAt);
}

export function compareRepairsNewestFirst(left: Repair, right: Repair): number {
  return compareStrings(right.date, left.date) || compareUpdatedAt(right, left);
}
