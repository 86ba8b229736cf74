import { buildItem, buildPhoto, buildUser } from '@test/factories/records';
import { respondWithError } from '@test/fakeApi';
import { renderAppHook } from '@test/render';
import { startTestStore } from '@test/store';
import { waitForState, waitForSync } from '@test/waitForState';

import { chooseRole, confirmEmailChange, updateAccount } from './account';
import { useUnsyncedCounts } from './hooks';
import { selectUser } from './slice';

it('keeps an account update after a restart', async () => {
  const { api, store, restart } = await startTestStore();
  api.on('patch', '/account', ({ body }) => buildUser(body));
  await store.dispatch(updateAccount({ displayName: 'Alex' }));

  const restarted = await restart();

  expect(selectUser(restarted.store.getState())?.displayName).toBe('Alex');
});

it('starts the first sync when the account becomes an owner', async () => {
  const { api, store } = await startTestStore({
    user: buildUser({ role: null }),
  });
  api.on('put', '/account/role', () => buildUser());

  await store.dispatch(chooseRole({ role: 'owner' }));
  await waitForSync(store);

  expect(api.getRequests('get', '/sync')).toHaveLength(1);
});

it('keeps the session and address after a wrong e-mail change code', async () => {
  const { api, store } = await startTestStore();
  api.on(
    'post',
    '/account/email/verify',
    respondWithError(400, 'invalid_code'),
  );

  const change = store.dispatch(
    confirmEmailChange({ email: 'new@example.com', code: '000000' }),
  );

  await expect(change).rejects.toMatchObject({ code: 'invalid_code' });
  expect(selectUser(store.getState())).toEqual(buildUser());
});

it('refreshes the account on foreground', async () => {
  const { api, services, store } = await startTestStore();
  services.appState.setForeground(false);
  api.on('get', '/account', () => buildUser({ phone: '+447400123456' }));

  services.appState.setForeground(true);
  await waitForState(store, state => selectUser(state)?.phone !== null);

  expect(selectUser(store.getState())?.phone).toBe('+447400123456');
});

it('counts the records and photos that signing out would lose', async () => {
  const { result } = await renderAppHook(useUnsyncedCounts, {
    isOnline: false,
    items: [
      buildItem(),
      buildItem({ syncState: 'local' }),
      buildItem({ syncState: 'failed' }),
    ],
    photos: [buildPhoto(), buildPhoto({ uploadState: 'pending' })],
  });

  expect(result.current).toEqual({
    recordCount: 2,
    photoCount: 1,
    messageCount: 0,
  });
});
