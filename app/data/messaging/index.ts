export * from './formatting';
export * from './messageHooks';
export * from './queue';
export { isFailed, type QueuedMessage } from './queuedMessage';
export * from './threadHooks';
export type { ThreadListEntry } from './threadList';
export type { ThreadFilter } from './threadQueries';
export { useDraft } from './useDraft';
export { type RequestContent, useRequestContent } from './useRequestContent';
