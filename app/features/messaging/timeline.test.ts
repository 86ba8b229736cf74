import type { Message } from '@app/domain/threads';
import { buildMessage, buildThread } from '@test/factories/messaging';

import { buildTimeline } from './timeline';

function buildEntries(messages: Partial<Message>[]) {
  return buildTimeline(buildThread(), 'owner', messages.map(buildMessage), []);
}

it('marks the first message of each local date', () => {
  const entries = buildEntries([
    { sentAt: '2024-03-01T09:00:00' },
    { sentAt: '2024-03-01T23:30:00' },
    { sentAt: '2024-03-02T00:30:00' },
  ]);

  expect(entries.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([
    true,
    false,
    true,
  ]);
});

it('omits the status of a message that its sender continues within 5 minutes', () => {
  const [entry] = buildEntries([
    { sentAt: '2024-03-01T09:00:00' },
    { sentAt: '2024-03-01T09:04:00' },
  ]);

  expect(entry.status).toBeNull();
});

it.each([
  ['5 minutes later', { sentAt: '2024-03-01T09:05:00' }],
  [
    'from the other role',
    { sentAt: '2024-03-01T09:01:00', senderRole: 'owner' },
  ],
])(
  'keeps the status of a message when the next is %s',
  (_case, nextMessage) => {
    const [entry] = buildEntries([
      { sentAt: '2024-03-01T09:00:00' },
      nextMessage,
    ]);

    expect(entry.status).toMatchObject({ sentAt: '2024-03-01T09:00:00' });
  },
);
