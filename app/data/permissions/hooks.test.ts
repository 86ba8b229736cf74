import { act, waitFor } from '@testing-library/react-native';

import { renderAppHook } from '@test/render';

import { useNotificationPermission } from './hooks';
import { requestNotificationPermission } from './notifications';

async function renderDeniedPermission() {
  const hook = await renderAppHook(useNotificationPermission);
  await waitFor(() => expect(hook.result.current.data).toBe('denied'));
  return hook;
}

it('updates the status after a request', async () => {
  const { result, store } = await renderDeniedPermission();

  await store.dispatch(requestNotificationPermission());

  await waitFor(() => expect(result.current.data).toBe('granted'));
});

it('updates the status on a return from the system settings', async () => {
  const { result, services } = await renderDeniedPermission();
  act(() => services.appState.setForeground(false));
  services.permissions.setStatus('notifications', 'granted');

  act(() => services.appState.setForeground(true));

  await waitFor(() => expect(result.current.data).toBe('granted'));
});
