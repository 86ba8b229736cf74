import { type ReactElement, useEffect, useRef } from 'react';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { InfiniteQueryObserverBaseResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';

import { loadNextPage, NextPageStatus } from '@app/components/network';

import { useTimelineAnnouncement } from '../hooks/useTimelineAnnouncement';
import type { TimelineEntry } from '../timeline';
import { MessageRow } from './MessageRow';

interface MessageListProps {
  entries: TimelineEntry[];
  participantName: string;
  query: InfiniteQueryObserverBaseResult;
  footer: ReactElement | null;
}

// Within this fraction of the list's height from the end, new messages scroll into view.
const AUTOSCROLL_THRESHOLD = 0.2;

export function MessageList({
  entries,
  participantName,
  query,
  footer,
}: MessageListProps) {
  const { t } = useTranslation('messaging');
  const listRef = useRef<FlashListRef<TimelineEntry>>(null);
  const isAnimated = !useReducedMotion();
  const lastEntry = entries.at(-1);
  useTimelineAnnouncement(lastEntry, participantName);

  // A message sent while scrolled up would otherwise stay out of view.
  const lastUnsentId =
    lastEntry?.status?.type === 'unsent' ? lastEntry.id : null;
  useEffect(() => {
    if (lastUnsentId) {
      listRef.current?.scrollToEnd({ animated: isAnimated });
    }
  }, [lastUnsentId, isAnimated]);

  return (
    <FlashList
      ref={listRef}
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item: entry }) => (
        <MessageRow entry={entry} participantName={participantName} />
      )}
      ListHeaderComponent={
        <NextPageStatus query={query} label={t('thread.showOlder')} />
      }
      ListFooterComponent={footer}
      onStartReached={() => loadNextPage(query)}
      initialScrollIndex={entries.length - 1}
      maintainVisibleContentPosition={{
        autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
        animateAutoScrollToBottom: isAnimated,
      }}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
    />
  );
}
