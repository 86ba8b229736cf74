import { act, screen } from '@testing-library/react-native';

import type { Thread } from '@app/domain/threads';
import { queueActionSheetChoice } from '@test/actionSheet';
import { buildThread } from '@test/factories/messaging';
import {
  installSocketSafeTimers,
  startFakeMessaging,
} from '@test/fakeMessaging';
import { pressButton, pressControl, setSwitch } from '@test/interactions';
import { renderThread } from '@test/renderThread';

async function openThread(overrides?: Partial<Thread>) {
  const thread = buildThread(overrides);
  const messaging = await startFakeMessaging({
    threads: [thread],
    messages: [{ senderRole: 'owner' }],
  });
  const updateThread = (changes: Partial<Thread>) =>
    Object.assign(thread, changes);
  messaging.api.on('put', '/threads/{id}/block', () =>
    updateThread({ isBlockedByOwner: true }),
  );
  messaging.api.on('delete', '/threads/{id}/block', () =>
    updateThread({ isBlockedByOwner: false }),
  );
  return { ...(await renderThread(messaging)), thread };
}

function chooseMenuAction(label: string) {
  queueActionSheetChoice(label);
  return pressButton('Conversation options');
}

beforeEach(installSocketSafeTimers);

it('replaces the composer with a notice after Block', async () => {
  const { services } = await openThread();
  services.alerts.queueAnswer(true);

  await chooseMenuAction('Block');

  expect(
    await screen.findByText(/You blocked Saffron Hill Cycles/),
  ).toBeVisible();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

it('says that Block failed when offline', async () => {
  const { services } = await openThread();
  act(() => services.network.setOnline(false));
  services.alerts.queueAnswer(true);

  await chooseMenuAction('Block');

  expect(await screen.findByText(/We can’t reach Fixfolio/)).toBeOnTheScreen();
});

it('restores the composer after Unblock', async () => {
  await openThread({ isBlockedByOwner: true });

  await chooseMenuAction('Unblock');

  expect(await screen.findByLabelText('Message')).toBeVisible();
});

it('sends a report with the chosen reason', async () => {
  const { api } = await openThread();
  api.on('post', '/threads/{id}/reports', () => {});
  await chooseMenuAction('Report');
  await pressControl('radio', 'Spam');

  await pressButton('Send');
  await screen.findByText(/We’ll look into your report/);

  expect(api.getRequests('post', '/threads/{id}/reports')).toMatchObject([
    { body: { reason: 'spam' } },
  ]);
});

it('stops sharing the e-mail address', async () => {
  const { api, thread } = await openThread({ sharedEmail: 'sam@example.com' });
  api.on('patch', '/threads/{id}', () => thread);
  await chooseMenuAction('Contact details');
  await setSwitch('Share my e-mail', false);

  await pressButton('Save');
  await screen.findByLabelText('Message');

  expect(api.getRequests('patch', '/threads/{id}')).toMatchObject([
    { body: { shareEmail: false } },
  ]);
});

it('suggests another business when the reply is overdue', async () => {
  const { navigation, thread } = await openThread({ hasBusinessReply: false });

  await pressButton('Ask another shop');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'FindRepair',
    params: {
      itemId: thread.itemId,
      category: 'bike',
      sourceThreadId: thread.id,
    },
  });
});
