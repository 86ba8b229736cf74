import { createAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ReadMark, SocketClient } from '@app/api/socketClient';
import type { UserStorage } from '@app/data/storage';
import type { AppThunk } from '@app/data/types';
import {
  applyReadMark,
  getUnreadCount,
  type Role,
  type Thread,
} from '@app/domain/threads';

import { cacheThread } from './threadCache';
import { threadKeys } from './threadQueries';

const KEY_PREFIX = 'readMarks/';

const readMarkSchema = z.object({ threadId: z.string(), sequence: z.number() });

export const threadRead = createAction<ReadMark>('messaging/threadRead');

/** Clears the unread counts at once; the server's event confirms them later. */
export function markThreadRead(
  thread: Thread,
  role: Role,
  sequence: number,
): AppThunk {
  return (dispatch, _getState, { queryClient }) => {
    cacheThread(queryClient, applyReadMark(thread, role, sequence));
    queryClient.setQueryData<number>(
      threadKeys.unreadCount,
      total => total && Math.max(0, total - getUnreadCount(thread, role)),
    );
    dispatch(threadRead({ threadId: thread.id, sequence }));
  };
}

export async function sendOrStoreReadMark(
  socket: SocketClient,
  storage: UserStorage,
  readMark: ReadMark,
): Promise<void> {
  if (!socket.sendReadMark(readMark)) {
    await storage.write({ [KEY_PREFIX + readMark.threadId]: readMark });
  }
}

export async function sendStoredReadMarks(
  socket: SocketClient,
  storage: UserStorage,
): Promise<void> {
  const { values: readMarks } = await storage.readAll(
    KEY_PREFIX,
    readMarkSchema,
  );
  for (const readMark of readMarks) {
    if (socket.sendReadMark(readMark)) {
      await storage.remove([KEY_PREFIX + readMark.threadId]);
    }
  }
}
