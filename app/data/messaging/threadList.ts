import type { User } from '@app/domain/records';
import { getUnreadCount, type Role, type Thread } from '@app/domain/threads';

import type { QueuedMessage, ThreadRequest } from './queuedMessage';
import type { ThreadFilter } from './threadQueries';

export interface ThreadListEntry {
  thread: Thread;
  /** The thread's unsent messages, oldest first. */
  queue: QueuedMessage[];
}

/** The thread that the server will create from a queued request. */
export function buildPendingThread(
  { threadId, queuedAt }: QueuedMessage,
  { body, businessName, newPhone }: ThreadRequest,
  owner: User,
): Thread {
  const createdAt = new Date(queuedAt).toISOString();
  return {
    id: threadId,
    ownerId: owner.id,
    ownerName: owner.displayName || null,
    businessId: body.businessId,
    businessName,
    itemId: body.itemId,
    itemSnapshot: body.itemSnapshot,
    sharedPhone: body.sharePhone ? (newPhone ?? owner.phone) : null,
    sharedEmail: body.shareEmail ? owner.email : null,
    createdAt,
    lastMessageAt: createdAt,
    lastMessage: null,
    unreadOwner: 0,
    unreadBusiness: 0,
    ownerReadSequence: 0,
    businessReadSequence: 0,
    hasBusinessReply: false,
    isBlockedByOwner: false,
    isBlockedByBusiness: false,
    isClosed: false,
  };
}

/** Threads with unsent messages come first; the others keep the server's order. */
export function buildThreadList(
  threads: Thread[],
  queuedMessages: QueuedMessage[],
  user: User,
): ThreadListEntry[] {
  const pendingThreads = queuedMessages.flatMap(message =>
    message.request ? buildPendingThread(message, message.request, user) : [],
  );
  const threadsById = new Map(
    [...pendingThreads, ...threads].map(thread => [thread.id, thread]),
  );
  const getLastQueuedAt = ({ queue }: ThreadListEntry) =>
    queue.at(-1)?.queuedAt ?? 0;

  return [...threadsById.values()]
    .map(thread => ({
      thread,
      queue: queuedMessages.filter(message => message.threadId === thread.id),
    }))
    .sort((left, right) => getLastQueuedAt(right) - getLastQueuedAt(left));
}

export function matchesFilter(
  thread: Thread,
  { unreadOnly, itemId, businessId }: ThreadFilter,
  role: Role,
): boolean {
  return (
    (!unreadOnly || getUnreadCount(thread, role) > 0) &&
    (!itemId || thread.itemId === itemId) &&
    (!businessId || thread.businessId === businessId)
  );
}
