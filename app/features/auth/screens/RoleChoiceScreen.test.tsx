import { screen } from '@testing-library/react-native';

import { buildUser } from '@test/factories/records';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { RoleChoiceScreen } from './RoleChoiceScreen';

const user = buildUser({ role: null, displayName: '' });

it('passes the typed name to the invite code screen', async () => {
  const { navigation } = await renderScreen(RoleChoiceScreen, { user });
  await fillField('Your name', ' Sam ');

  await pressButton(/I run a repair business/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'InviteCode',
    params: { displayName: 'Sam' },
  });
});

it('says to try again when the server is unreachable', async () => {
  await renderScreen(RoleChoiceScreen, { user, isOnline: false });

  await pressButton(/I own items/);

  expect(await screen.findByText(/can’t reach Fixfolio/)).toBeOnTheScreen();
});
