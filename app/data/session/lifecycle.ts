import { getAuthHeaders, getResponseData } from '@app/api/client';
import { loadInventory } from '@app/data/inventory/persistence';
import { DRAFT_DIRECTORY_NAME, getUserFilePath } from '@app/data/photos/paths';
import { restoreQueryCache } from '@app/data/queryClient';
import { removeUserKeys } from '@app/data/storage';
import { loadCheckpoint } from '@app/data/sync/checkpoint';
import type { AppThunk } from '@app/data/types';
import type { UserScope } from '@app/data/userScope';

import {
  persistSession,
  readSession,
  removeSession,
  type Session,
} from './persistence';
import { sessionEnded, sessionStarted, type SignOutReason } from './slice';

/** Removes the draft photos and shared copies that the previous run left. */
function removeTemporaryFiles(scope: UserScope): AppThunk<Promise<unknown>> {
  return (_dispatch, _getState, { services: { files } }) =>
    Promise.allSettled([
      files.remove(getUserFilePath(scope, DRAFT_DIRECTORY_NAME)),
      files.remove(scope.cacheDirectory),
    ]);
}

/** Loads the user's local data first, so the first screen already shows it. */
function startSession({ token, user }: Session): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { openUserScope, queryClient }) => {
    const scope = openUserScope(user.id, token);
    const [{ hasUnreadableRecords }] = await Promise.all([
      dispatch(loadInventory(scope)),
      dispatch(removeTemporaryFiles(scope)),
      restoreQueryCache(queryClient, scope),
    ]);
    await dispatch(
      loadCheckpoint(scope, { resetCursor: hasUnreadableRecords }),
    );
    dispatch(sessionStarted(user));
  };
}

function removeUserData(scope: UserScope): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { services }) => {
    await removeUserKeys(services.keyValueStorage, scope.userId);
    await services.files.remove(scope.directory);
    await services.files.remove(scope.cacheDirectory);
  };
}

/** The stored session is removed last, so an interrupted sign-out leaves no orphaned data. */
function endSession(reason: SignOutReason): AppThunk<Promise<void>> {
  return async (
    dispatch,
    _getState,
    { getUserScope, queryClient, services },
  ) => {
    const scope = getUserScope();
    scope.close();
    try {
      // After expiry, unsynced data is kept for the account's next sign-in.
      if (reason !== 'expired') {
        await dispatch(removeUserData(scope));
      }
    } finally {
      await Promise.allSettled([
        removeSession(services),
        services.notifications.cancelAll(),
      ]);
      dispatch(sessionEnded(reason));
      queryClient.clear();
    }
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    const session = await readSession(services);
    if (session) {
      await dispatch(startSession(session));
    } else {
      dispatch(sessionEnded(null));
    }
  };
}

export function requestSignInCode(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api }) => {
    await api.POST('/auth/request', { body: { email } });
  };
}

export function verifySignInCode(body: {
  email: string;
  code: string;
}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, services }) => {
    const session = await getResponseData(api.POST('/auth/verify', { body }));
    await persistSession(services, session);
    await dispatch(startSession(session));
  };
}

/** Ends the session whose token the server refused with `errorCode`. */
export function endRefusedSession(errorCode: string): AppThunk<Promise<void>> {
  return endSession(errorCode === 'account_deleted' ? errorCode : 'expired');
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, getUserScope }) => {
    const headers = getAuthHeaders(getUserScope().token);
    await dispatch(endSession(null));
    // A failure is ignored: the device no longer has the token, which then expires.
    await api.DELETE('/auth/session', { headers }).catch(() => undefined);
  };
}

/** Wipes nothing unless the server accepts the request. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await api.DELETE('/account');
    await dispatch(endSession('account_deleted'));
  };
}
