import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The part of the sync state that is persisted. */
export interface Checkpoint {
  cursor: number;
  /** Changes when the server's database is restored from a backup. */
  epoch: string | null;
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Device time in milliseconds; null until the first sync completes. */
  lastSyncedAt: number | null;
}

interface SyncSliceState {
  checkpoint: Checkpoint;
  activeRunCount: number;
  /** Consecutive failed runs. */
  failureCount: number;
  errorCode: string | null;
}

const initialState: SyncSliceState = {
  checkpoint: { cursor: 0, epoch: null, clockOffsetMs: 0, lastSyncedAt: null },
  activeRunCount: 0,
  failureCount: 0,
  errorCode: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    checkpointChanged(state, action: PayloadAction<Checkpoint>) {
      state.checkpoint = action.payload;
    },
    syncStarted(state) {
      state.activeRunCount += 1;
    },
    syncFinished(state, action: PayloadAction<{ errorCode: string | null }>) {
      state.activeRunCount -= 1;
      state.errorCode = action.payload.errorCode;
      state.failureCount = state.errorCode ? state.failureCount + 1 : 0;
    },
  },
});

export const syncReducer = syncSlice.reducer;
export const { checkpointChanged, syncStarted, syncFinished } =
  syncSlice.actions;
