import { act, screen } from '@testing-library/react-native';

import { selectInventoryRecords } from '@app/data/inventory/selectors';
import { buildItem } from '@test/factories/records';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { DeleteAccountScreen } from './DeleteAccountScreen';

it('sends no request when the confirmation is cancelled', async () => {
  const { api } = await renderScreen(DeleteAccountScreen);

  await pressButton('Delete my account');

  expect(api.getRequests('delete', '/account')).toEqual([]);
});

it('wipes nothing when the device is offline', async () => {
  const { services, store } = await renderScreen(DeleteAccountScreen, {
    isOnline: false,
    items: [buildItem()],
  });
  services.alerts.queueAnswer(true);

  await pressButton('Delete my account');

  await screen.findByText(/can’t reach Fixfolio/);
  expect(selectInventoryRecords(store.getState())).toHaveLength(1);
});

it('disables the row while the confirmation is open', async () => {
  const { services } = await renderScreen(DeleteAccountScreen);
  let answerAlert;
  services.alerts.confirm = () =>
    new Promise(resolve => {
      answerAlert = resolve;
    });

  await pressButton('Delete my account');

  expect(await screen.findByRole('button', { busy: true })).toBeDisabled();
  // A pending mutation keeps a timer running, which stops Jest from exiting.
  await act(async () => answerAlert(false));
});

it('offers an export first', async () => {
  const { navigation } = await renderScreen(DeleteAccountScreen);

  await pressButton(/Export first/);

  expect(navigation.getCurrentRoute().name).toBe('Export');
});
