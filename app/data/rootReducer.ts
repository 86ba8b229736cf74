import { combineReducers, type UnknownAction } from '@reduxjs/toolkit';

import { deviceReducer } from './deviceSlice';
import { inventoryReducer } from './inventory/slice';
import { messagingReducer } from './messaging/slice';
import { sessionEnded, sessionReducer } from './session/slice';
import { syncReducer } from './sync/slice';

const combinedReducer = combineReducers({
  device: deviceReducer,
  session: sessionReducer,
  inventory: inventoryReducer,
  sync: syncReducer,
  messaging: messagingReducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export function rootReducer(
  state: RootState | undefined,
  action: UnknownAction,
): RootState {
  // Every slice except `device` belongs to the user and resets with the session.
  return combinedReducer(
    sessionEnded.match(action) ? { device: state?.device } : state,
    action,
  );
}
