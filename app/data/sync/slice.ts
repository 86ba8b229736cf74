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
  /** The cursor in the last push or pull response. */
  serverCursor: number;
  /** Whether a push revealed changes by another device since the last pull. */
  hasRemoteChanges: boolean;
  activeRunCount: number;
  /** Consecutive failed runs. */
  failureCount: number;
  errorCode: string | null;
}

const initialState: SyncSliceState = {
  checkpoint: { cursor: 0, epoch: null, clockOffsetMs: 0, lastSyncedAt: null },
  serverCursor: 0,
  hasRemoteChanges: false,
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
    batchPushed(
      state,
      action: PayloadAction<{ previousCursor: number; cursor: number }>,
    ) {
      if (action.payload.previousCursor !== state.serverCursor) {
        state.hasRemoteChanges = true;
      }
      state.serverCursor = action.payload.cursor;
    },
    pagePulled(state, action: PayloadAction<{ cursor: number }>) {
      state.hasRemoteChanges = false;
      state.serverCursor = action.payload.cursor;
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
export const {
  checkpointChanged,
  batchPushed,
  pagePulled,
  syncStarted,
  syncFinished,
} = syncSlice.actions;
