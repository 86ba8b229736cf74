import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { LocalRecord } from '@app/domain/records';

/** A table per record type, keyed by id. */
type InventoryState = {
  [Row in LocalRecord as Row['type']]: Record<string, Row>;
};

/** `removed` is applied after `saved`, so a record in both lists is removed. */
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

/** Dispatched after a change by the user, but not after one from the server. */
export const inventoryEdited = createAction('inventory/inventoryEdited');
