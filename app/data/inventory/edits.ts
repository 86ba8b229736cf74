import { v4 as generateUuid } from 'uuid';

import type { AppThunk } from '@app/data/types';
import type {
  FixPriority,
  FormPhoto,
  Item,
  PhotoFile,
  Repair,
  Warranty,
} from '@app/domain/records';

import {
  getEditFields,
  type PhotoEdit,
  requireRecord,
  saveRecord,
} from './localChanges';

/** The fields that a form edits. Without an `id`, saving creates a record. */
type RecordInput<Fields> = Omit<Fields, 'id' | 'updatedAt'> & { id?: string };

type ItemInput = RecordInput<Omit<Item, 'importKey'>>;
type WarrantyInput = RecordInput<Omit<Warranty, 'receiptPhotoId'>>;
type RepairInput = RecordInput<Repair>;

/** Each save resolves to the record's id once it is persisted. */
type SaveThunk = AppThunk<Promise<string>>;

export function saveItem({
  item: { id = generateUuid(), ...fields },
  ...photoEdit
}: PhotoEdit & { item: ItemInput }): SaveThunk {
  return saveRecord(id, photoEdit, state => {
    const previous = state.inventory.item[id];
    return {
      ...fields,
      ...getEditFields(state, previous),
      type: 'item',
      id,
      importKey: previous?.importKey ?? null,
    };
  });
}

export function setFixPriority(
  id: string,
  fixPriority: FixPriority,
): SaveThunk {
  return saveRecord(id, {}, state => {
    const item = requireRecord(state.inventory.item, id);
    return { ...item, ...getEditFields(state, item), fixPriority };
  });
}

/** Keeps the item's `updatedAt`, so that this cannot overwrite an edit from another device. */
export function addItemPhotos(id: string, photos: FormPhoto[]): SaveThunk {
  return saveRecord(id, { photos }, state =>
    requireRecord(state.inventory.item, id),
  );
}

/** Adds a new `receiptPhoto` to the item's photos. A replaced receipt stays among them. */
export function saveWarranty({
  warranty: { id = generateUuid(), ...fields },
  receiptPhoto,
}: {
  warranty: WarrantyInput;
  receiptPhoto: PhotoFile | null;
}): SaveThunk {
  const photos: FormPhoto[] = receiptPhoto
    ? [{ ...receiptPhoto, kind: 'receipt' }]
    : [];
  return saveRecord(id, { photos }, state => {
    requireRecord(state.inventory.item, fields.itemId);
    return {
      ...fields,
      ...getEditFields(state, state.inventory.warranty[id]),
      type: 'warranty',
      id,
      receiptPhotoId: receiptPhoto?.id ?? null,
    };
  });
}

export function saveRepair({
  repair: { id = generateUuid(), ...fields },
  ...photoEdit
}: PhotoEdit & { repair: RepairInput }): SaveThunk {
  return saveRecord(id, photoEdit, state => {
    requireRecord(state.inventory.item, fields.itemId);
    return {
      ...fields,
      ...getEditFields(state, state.inventory.repair[id]),
      type: 'repair',
      id,
    };
  });
}
