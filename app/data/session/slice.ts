import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '@app/domain/records';

/** Null after a voluntary sign-out and on a first launch. */
export type SignOutReason = 'expired' | 'account_deleted' | null;

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signedOut'; reason: SignOutReason }
  | { status: 'signedIn'; user: User };

const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring' }),
  reducers: {
    sessionStarted: (_state, action: PayloadAction<User>): SessionState => ({
      status: 'signedIn',
      user: action.payload,
    }),
    sessionEnded: (
      _state,
      action: PayloadAction<SignOutReason>,
    ): SessionState => ({
      status: 'signedOut',
      reason: action.payload,
    }),
    userUpdated(state, action: PayloadAction<User>) {
      if (state.status === 'signedIn') {
        state.user = action.payload;
      }
    },
  },
  selectors: {
    selectSession: state => state,
    selectUser: state => (state.status === 'signedIn' ? state.user : null),
  },
});

export const sessionReducer = sessionSlice.reducer;
export const { sessionStarted, sessionEnded, userUpdated } =
  sessionSlice.actions;
export const { selectSession, selectUser } = sessionSlice.selectors;
