import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '@test/factories/records';
import { respondWithError } from '@test/fakeApi';
import { fillField, pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { InviteCodeScreen } from './InviteCodeScreen';

const user = buildUser({ role: null, supportEmail: 'help@example.com' });

it.each([
  [400, 'invalid_invite_code', /don’t recognise/],
  [409, 'invite_code_used', /already been used/],
  [410, 'invite_code_expired', /has expired/],
])(
  'explains %i %s and keeps the code',
  async (status, errorCode, expectedMessage) => {
    const { api } = await renderScreen(InviteCodeScreen, { user });
    api.on('put', '/account/role', respondWithError(status, errorCode));
    await fillField('Invite code', 'ABCD-EFGH');

    await pressButton('Join');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue(
      'ABCD-EFGH',
    );
  },
);

it('submits the code on the return key', async () => {
  const { api } = await renderScreen(InviteCodeScreen, { user });
  api.on('put', '/account/role', () => buildUser({ role: 'business' }));
  await fillField('Invite code', 'ABCD-EFGH');

  fireEvent(screen.getByLabelText('Invite code'), 'submitEditing');

  await waitFor(() =>
    expect(api.getRequests('put', '/account/role')).toMatchObject([
      { body: { inviteCode: 'ABCD-EFGH' } },
    ]),
  );
});

it('opens an e-mail to support from "No code?"', async () => {
  const { services } = await renderScreen(InviteCodeScreen, { user });

  await pressButton(/No code\?/);

  expect(services.links.openedUrls).toEqual([
    expect.stringContaining('mailto:help@example.com?subject='),
  ]);
});
