import { shallowEqual } from 'react-redux';

import { type ApiClient, getResponseData } from '@app/api/client';
import type { AppThunk } from '@app/data/types';
import type { User } from '@app/domain/records';
import type { components } from '@app/generated/api';

import { persistUser } from './persistence';
import { selectUser, userUpdated } from './slice';

type Schemas = components['schemas'];

/** Stores the user that `sendRequest` returns. */
function requestUser(
  sendRequest: (api: ApiClient) => Promise<{ data?: User }>,
): AppThunk<Promise<void>> {
  return (dispatch, getState, { api, getUserScope, services }) => {
    const scope = getUserScope();
    // The lock keeps a slow refresh from overwriting a later update.
    return scope.runExclusive('account', async () => {
      const user = await getResponseData(sendRequest(api));
      if (
        !scope.signal.aborted &&
        !shallowEqual(user, selectUser(getState()))
      ) {
        await persistUser(services, user);
        dispatch(userUpdated(user));
      }
    });
  };
}

export function refreshAccount(): AppThunk<Promise<void>> {
  return requestUser(api => api.GET('/account'));
}

export function updateAccount(
  body: Schemas['UserUpdate'],
): AppThunk<Promise<void>> {
  return requestUser(api => api.PATCH('/account', { body }));
}

export function chooseRole({
  displayName,
  ...body
}: Schemas['RoleChoice'] & { displayName?: string }): AppThunk<Promise<void>> {
  return async dispatch => {
    // `displayName` is saved first, because a new role closes the screen that would show its error.
    if (displayName) {
      await dispatch(updateAccount({ displayName }));
    }
    await dispatch(requestUser(api => api.PUT('/account/role', { body })));
  };
}

export function requestEmailChange(email: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { api }) => {
    await api.POST('/account/email/request', { body: { email } });
  };
}

export function confirmEmailChange(body: {
  email: string;
  code: string;
}): AppThunk<Promise<void>> {
  return requestUser(api => api.POST('/account/email/verify', { body }));
}
