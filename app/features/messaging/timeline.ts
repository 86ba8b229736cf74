import { isFailed, type QueuedMessage } from '@app/data/messaging';
import { type CalendarDate, toCalendarDate } from '@app/domain/dates';
import {
  getOtherRole,
  getReadSequence,
  type Message,
  type Role,
  type Thread,
} from '@app/domain/threads';

export type DeliveryStatus =
  | { type: 'sent'; sentAt: string; receipt: 'sent' | 'read' | null }
  | { type: 'unsent'; message: QueuedMessage; isBehindFailure: boolean };

export interface TimelineEntry extends Pick<
  Message,
  'id' | 'body' | 'photoIds' | 'isErased'
> {
  isOwn: boolean;
  date: CalendarDate;
  isFirstOfDay: boolean;
  /** Null when the next entry continues this one and shows the status of both. */
  status: DeliveryStatus | null;
}

type UngroupedEntry = Omit<TimelineEntry, 'isFirstOfDay'>;

const GROUP_INTERVAL_MS = 5 * 60_000;

function isContinuedBy(
  message: Message,
  nextMessage: Message | undefined,
): boolean {
  return (
    nextMessage?.senderRole === message.senderRole &&
    Date.parse(nextMessage.sentAt) - Date.parse(message.sentAt) <
      GROUP_INTERVAL_MS
  );
}

function buildSentEntries(
  thread: Thread,
  role: Role,
  messages: Message[],
): UngroupedEntry[] {
  const readSequence = getReadSequence(thread, getOtherRole(role));
  const lastOwnMessage = messages
    .filter(({ senderRole }) => senderRole === role)
    .at(-1);

  return messages.map((message, index) => {
    const receipt = message.sequence <= readSequence ? 'read' : 'sent';
    return {
      ...message,
      isOwn: message.senderRole === role,
      date: toCalendarDate(message.sentAt),
      status: isContinuedBy(message, messages[index + 1])
        ? null
        : {
            type: 'sent',
            sentAt: message.sentAt,
            receipt: message === lastOwnMessage ? receipt : null,
          },
    };
  });
}

function buildUnsentEntries(queue: QueuedMessage[]): UngroupedEntry[] {
  return queue.map((message, index) => ({
    ...message,
    isErased: false,
    isOwn: true,
    date: toCalendarDate(message.queuedAt),
    status: {
      type: 'unsent',
      message,
      isBehindFailure: queue.slice(0, index).some(isFailed),
    },
  }));
}

/** Sent messages in the server's sequence, then unsent ones. Timestamps do not affect the order. */
export function buildTimeline(
  thread: Thread,
  role: Role,
  messages: Message[],
  queue: QueuedMessage[],
): TimelineEntry[] {
  // After a lost ack, a message is on the server and still in the queue.
  const sentIds = new Set(messages.map(({ id }) => id));
  const entries = [
    ...buildSentEntries(thread, role, messages),
    ...buildUnsentEntries(queue.filter(({ id }) => !sentIds.has(id))),
  ];
  return entries.map((entry, index) => ({
    ...entry,
    isFirstOfDay: entry.date > (entries[index - 1]?.date ?? ''),
  }));
}
