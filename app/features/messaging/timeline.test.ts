import type { Message } from '@app/domain/threads';
import { buildMessage, buildThread } from '@test/factories/messaging';

import { buildTimeline } from './timeline';

function buildEntries(messages: Partial<Message>[]) {
  return buildTimeline(buildThread(), 'owner', messages.map(buildMessage), []);
}

it('starts a day at the first message of each local date', () => {
  const entries = buildEntries([
    { sentAt: '2024-03-01T09:00:00' },
    { sentAt: '2024-03-01T23:30:00' },
    { sentAt: '2024-03-02T00:30:00' },
  ]);

  expect(entries.map(({ startsDay }) => startsDay)).toEqual([
    true,
    false,
    true,
  ]);
});

it.each([
  ['business', '09:04', false],
  ['business', '09:05', true],
  ['owner', '09:01', true],
])(
  'for a business message at 09:00 followed by the %s at %s, showing its time is %s',
  (senderRole, time, expected) => {
    const [entry] = buildEntries([
      { sentAt: '2024-03-01T09:00:00' },
      { sentAt: `2024-03-01T${time}:00`, senderRole },
    ]);

    expect(entry.status !== null).toBe(expected);
  },
);
