import { v4 as generateUuid } from 'uuid';

import type { NewMessage } from '@app/data/messaging/queue';
import type { ThreadRequest } from '@app/data/messaging/queuedMessage';
import type { ItemSnapshot, Message, Thread } from '@app/domain/threads';

const TIMESTAMP = '2024-03-01T09:12:00.000Z';

export const THREAD_ID = '00000000-0000-4000-8000-0000000000a1';

export function buildItemSnapshot(
  overrides: Partial<ItemSnapshot> = {},
): ItemSnapshot {
  return {
    name: 'Road bike',
    category: 'bike',
    warrantyStatus: 'none',
    issue: 'Gears slip',
    ...overrides,
  };
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: THREAD_ID,
    ownerId: generateUuid(),
    ownerName: 'Sam',
    businessId: generateUuid(),
    businessName: 'Saffron Hill Cycles',
    itemId: generateUuid(),
    itemSnapshot: buildItemSnapshot(),
    sharedPhone: null,
    sharedEmail: null,
    createdAt: TIMESTAMP,
    lastMessageAt: TIMESTAMP,
    lastMessage: null,
    unreadOwner: 0,
    unreadBusiness: 0,
    ownerReadSequence: 0,
    businessReadSequence: 0,
    hasBusinessReply: true,
    isBlockedByOwner: false,
    isBlockedByBusiness: false,
    isClosed: false,
    ...overrides,
  };
}

/** A message from the business. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: generateUuid(),
    threadId: THREAD_ID,
    sequence: 1,
    senderRole: 'business',
    body: 'Bring it in.',
    photoIds: [],
    sentAt: TIMESTAMP,
    isErased: false,
    ...overrides,
  };
}

export function buildNewMessage(
  overrides: Partial<NewMessage> = {},
): NewMessage {
  return {
    id: generateUuid(),
    threadId: THREAD_ID,
    body: 'See you at 11.',
    photos: [],
    ...overrides,
  };
}

export function buildThreadRequest(
  overrides: Partial<ThreadRequest> = {},
): ThreadRequest {
  return {
    businessName: 'Borough Spokes',
    newPhone: null,
    body: {
      businessId: generateUuid(),
      itemId: generateUuid(),
      itemSnapshot: buildItemSnapshot(),
      includeSerial: false,
      sharePhone: false,
      shareEmail: false,
    },
    ...overrides,
  };
}
