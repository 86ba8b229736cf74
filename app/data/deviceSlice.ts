import {
  type Action,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { type CalendarDate, getToday } from '@app/domain/dates';

const deviceSlice = createSlice({
  name: 'device',
  initialState: () => ({
    isOnline: true,
    isForeground: true,
    today: getToday(),
  }),
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
    todayChanged(state, action: PayloadAction<CalendarDate>) {
      state.today = action.payload;
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectToday: state => state.today,
  },
});

export const deviceReducer = deviceSlice.reducer;
export const { networkChanged, foregroundChanged, todayChanged } =
  deviceSlice.actions;
export const { selectIsOnline, selectIsForeground, selectToday } =
  deviceSlice.selectors;

/** Whether `action` reports a reconnect or a return to the foreground. */
export function isResumeAction(action: Action): boolean {
  return isAnyOf(networkChanged, foregroundChanged)(action) && action.payload;
}
