import {
  createEntityAdapter,
  createSelector,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { QueuedMessage } from './queuedMessage';

const queueAdapter = createEntityAdapter<QueuedMessage>({
  sortComparer: (left, right) => left.queuedAt - right.queuedAt,
});
const queueSelectors = queueAdapter.getSelectors();

interface MessagingState {
  queue: EntityState<QueuedMessage, string>;
  /** The thread on screen, whose messages produce no notification. */
  focusedThreadId: string | null;
}

const initialState: MessagingState = {
  queue: queueAdapter.getInitialState(),
  focusedThreadId: null,
};

const messagingSlice = createSlice({
  name: 'messaging',
  initialState,
  reducers: {
    queuedMessagesStored(state, action: PayloadAction<QueuedMessage[]>) {
      queueAdapter.setMany(state.queue, action.payload);
    },
    queuedMessageUpdated(state, action: PayloadAction<QueuedMessage>) {
      queueAdapter.setOne(state.queue, action.payload);
    },
    queuedMessagesRemoved(state, action: PayloadAction<string[]>) {
      queueAdapter.removeMany(state.queue, action.payload);
    },
    threadFocused(state, action: PayloadAction<string>) {
      state.focusedThreadId = action.payload;
    },
    threadBlurred(state, action: PayloadAction<string>) {
      if (state.focusedThreadId === action.payload) {
        state.focusedThreadId = null;
      }
    },
  },
  selectors: {
    selectQueuedMessages: state => queueSelectors.selectAll(state.queue),
    selectQueuedMessage: (state, id: string): QueuedMessage | undefined =>
      queueSelectors.selectById(state.queue, id),
    selectUnsentMessageCount: state => queueSelectors.selectTotal(state.queue),
    selectFocusedThreadId: state => state.focusedThreadId,
  },
});

export const messagingReducer = messagingSlice.reducer;

export const {
  queuedMessagesRemoved,
  queuedMessagesStored,
  queuedMessageUpdated,
  threadBlurred,
  threadFocused,
} = messagingSlice.actions;

export const {
  selectFocusedThreadId,
  selectQueuedMessage,
  selectQueuedMessages,
  selectUnsentMessageCount,
} = messagingSlice.selectors;

export const selectThreadQueue = createSelector(
  [selectQueuedMessages, (_state: unknown, threadId: string) => threadId],
  (messages, threadId) =>
    messages.filter(message => message.threadId === threadId),
);
