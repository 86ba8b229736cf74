import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services';
import { buildItem, buildUser } from '@test/factories/records';
import { pressButton, setSwitch } from '@test/interactions';
import { renderScreen } from '@test/render';

import { SettingsScreen } from './SettingsScreen';

it.each([
  ['Warranty reminders', 'warrantyRemindersEnabled'],
  ['New messages', 'messageNotificationsEnabled'],
  ['E-mail if unread', 'emailNotificationsEnabled'],
])('saves "%s" as %s', async (label, field) => {
  const { api } = await renderScreen(SettingsScreen);
  api.on('patch', '/account', ({ body }) => buildUser(body));

  await setSwitch(label, false);

  expect(api.getRequests('patch', '/account')).toMatchObject([
    { body: { [field]: false } },
  ]);
});

it('reverts a switch that could not be saved', async () => {
  await renderScreen(SettingsScreen, { isOnline: false });

  await setSwitch('New messages', false);

  await screen.findByText(/can’t reach Fixfolio/);
  expect(
    await screen.findByRole('switch', { name: 'New messages', checked: true }),
  ).toBeOnTheScreen();
});

it('offers the system settings when notifications are blocked', async () => {
  const services = createFakeServices();
  services.permissions.setStatus('notifications', 'blocked');
  await renderScreen(SettingsScreen, { services });

  await pressButton('Open Settings');

  expect(services.permissions.hasOpenedSettings()).toBe(true);
});

it('offers an invite code to an empty account', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.getByText('Enter your invite code')).toBeOnTheScreen();
});

it('offers no invite code to an account with items', async () => {
  await renderScreen(SettingsScreen, { items: [buildItem()] });

  expect(screen.queryByText('Enter your invite code')).not.toBeOnTheScreen();
});

it.each(['Import items', 'Warranty reminders'])(
  'hides "%s" from staff',
  async text => {
    await renderScreen(SettingsScreen, {
      user: buildUser({ role: 'business' }),
    });

    expect(
      screen.queryByText(text, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  },
);

it('warns about unsynced changes before signing out', async () => {
  const { services } = await renderScreen(SettingsScreen, {
    isOnline: false,
    items: [buildItem({ syncState: 'local' })],
  });

  await pressButton('Sign out');

  expect(services.alerts.shownAlerts[0].message).toContain(
    'only on this phone: 1 change.',
  );
});
