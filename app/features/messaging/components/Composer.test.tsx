import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectUnsentMessageCount } from '@app/data/messaging/slice';
import { queueActionSheetChoice } from '@test/actionSheet';
import {
  installSocketSafeTimers,
  startFakeMessaging,
  terminateApp,
} from '@test/fakeMessaging';
import { fillField, pressButton } from '@test/interactions';
import { renderThread } from '@test/renderThread';

async function openThread(options?: Parameters<typeof startFakeMessaging>[0]) {
  const messaging = await startFakeMessaging(options);
  const app = await renderThread(messaging);

  async function attachPhotos(photoCount: number) {
    app.services.photos.queuePhotos(photoCount);
    queueActionSheetChoice('Choose from library');
    await pressButton('Add photo');
    await screen.findByRole('button', { name: `Remove photo ${photoCount}` });
  }
  return { ...messaging, ...app, attachPhotos };
}

function getSendButton() {
  return screen.getByRole('button', { name: 'Send' });
}

beforeEach(installSocketSafeTimers);

it('queues one message after a double tap on Send', async () => {
  const { store, server } = await openThread();
  server.queueOutcomes('ignore');
  await fillField('Message', 'Thanks');

  await act(async () => {
    fireEvent.press(getSendButton());
    fireEvent.press(getSendButton());
  });

  expect(selectUnsentMessageCount(store.getState())).toBe(1);
});

it('keeps text that is typed while the previous message is being stored', async () => {
  await openThread();
  await fillField('Message', 'Thanks');

  fireEvent.press(getSendButton());
  await fillField('Message', 'See you');

  await screen.findByText(/· Sent$/);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('See you');
});

it('does not send a blank message', async () => {
  await openThread();

  await fillField('Message', ' \n');

  expect(getSendButton()).toBeDisabled();
});

it('refuses 2,001 characters with the reason', async () => {
  await openThread();

  await fillField('Message', 'a'.repeat(2001));

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText('Too long: 2,001 of 2,000 characters')).toBeVisible();
});

it('sends 2,000 emoji', async () => {
  const { server } = await openThread();
  await fillField('Message', '🚲'.repeat(2000));

  await pressButton('Send');
  await screen.findByText(/· Sent$/);

  expect(server.messages[0].body).toBe('🚲'.repeat(2000));
});

it('lets a business send a photo without text', async () => {
  const { server, attachPhotos } = await openThread({
    user: { role: 'business' },
  });
  await attachPhotos(1);

  await pressButton('Send');
  await screen.findByText(/· Sent$/);

  expect(server.messages).toMatchObject([
    { body: '', photoIds: [expect.any(String)] },
  ]);
});

it('refuses a seventh photo with the reason', async () => {
  const { attachPhotos } = await openThread();
  await attachPhotos(6);

  await pressButton('Add photo');

  expect(screen.getByText('A message can have up to 6 photos.')).toBeVisible();
});

it('restores the draft after a restart', async () => {
  const app = await openThread();
  await fillField('Message', 'Is Saturday');
  await terminateApp(app);

  await renderThread(app);

  expect(await screen.findByDisplayValue('Is Saturday')).toBeVisible();
});

it('keeps the text when storage is full', async () => {
  const { services } = await openThread();
  services.keyValueStorage.setFull(true);
  await fillField('Message', 'Thanks');

  await pressButton('Send');

  expect(screen.getByText(/Free up some space/)).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Thanks');
});

describe('going back', () => {
  it('keeps attached photos when the user declines to discard them', async () => {
    const { navigation, services, attachPhotos } = await openThread();
    await attachPhotos(1);
    services.alerts.queueAnswer(false);

    await act(async () => navigation.goBack());

    expect(
      screen.getByRole('button', { name: 'Remove photo 1' }),
    ).toBeVisible();
  });

  it('needs no confirmation for text, which is stored as a draft', async () => {
    const { navigation } = await openThread();
    await fillField('Message', 'Is Saturday');

    await act(async () => navigation.goBack());

    expect(navigation.getCurrentRoute().name).toBe('Tabs');
  });
});
