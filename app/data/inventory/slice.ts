import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { LocalRecord } from '@app/domain/records';

/** A table per record type, keyed by id. */
export type InventoryState = {
  [Row in LocalRecord as Row['type']]: Record<string, Row>;
};

/** Applied in order: a record in both lists ends up removed. */
export interface RecordChanges {
  saved: LocalRecord[];
  removed?: LocalRecord[];
}

function createTables(): InventoryState {
  return { item: {}, warranty: {}, repair: {}, photo: {}, tombstone: {} };
}

function applyChanges(
  tables: InventoryState,
  { saved, removed = [] }: RecordChanges,
): InventoryState {
  for (const record of saved) {
    const table: Record<string, LocalRecord> = tables[record.type];
    table[record.id] = record;
  }
  for (const record of removed) {
    delete tables[record.type][record.id];
  }
  return tables;
}

const inventorySlice = createSlice({
  name: 'inventory',
  initialState: createTables,
  reducers: {
    inventoryLoaded: (_state, action: PayloadAction<LocalRecord[]>) =>
      applyChanges(createTables(), { saved: action.payload }),
    changesCommitted: (state, action: PayloadAction<RecordChanges>) =>
      applyChanges(state, action.payload),
  },
});

export const inventoryReducer = inventorySlice.reducer;
export const { inventoryLoaded, changesCommitted } = inventorySlice.actions;

/** Follows the changes that the user made, but not those from the server. */
export const inventoryEdited = createAction('inventory/inventoryEdited');
