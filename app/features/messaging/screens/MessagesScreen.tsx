import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  loadNextPage,
  NextPageStatus,
  QueryPlaceholder,
  refetchIfOnline,
  StaleDataBanner,
} from '@app/components/network';
import { ThreadRow } from '@app/components/threads';
import { useRole, useThreadList } from '@app/data/messaging';
import { CardCell, Chip, ChipRow, ListScreen } from '@app/ui';

import { EmptyThreadList } from '../components/EmptyThreadList';

/** Messages for an owner, and the inbox for a business. */
export function MessagesScreen() {
  const { t } = useTranslation('messaging', { keyPrefix: 'list' });
  const role = useRole();
  const [unreadOnly, setUnreadOnly] = useState(false);
  const { entries, isLoaded, query } = useThreadList({ unreadOnly });
  const hasEntries = entries.length > 0;

  return (
    <ListScreen
      title={t(`title.${role}`)}
      hasLargeTitle
      data={entries}
      keyExtractor={({ thread }) => thread.id}
      renderItem={({ item: entry, index }) => (
        <CardCell isFirst={index === 0} isLast={index === entries.length - 1}>
          <ThreadRow entry={entry} />
        </CardCell>
      )}
      onRefresh={() => refetchIfOnline(query)}
      onEndReached={() => loadNextPage(query)}
      ListHeaderComponent={
        <>
          {(isLoaded || hasEntries) && <StaleDataBanner query={query} />}
          {(unreadOnly || hasEntries) && (
            <ChipRow label={t('filter')}>
              <Chip
                label={t('all')}
                isSelected={!unreadOnly}
                onPress={() => setUnreadOnly(false)}
              />
              <Chip
                label={t('unread')}
                isSelected={unreadOnly}
                onPress={() => setUnreadOnly(true)}
              />
            </ChipRow>
          )}
        </>
      }
      ListEmptyComponent={
        isLoaded ? (
          <EmptyThreadList
            isFiltered={unreadOnly}
            onClearFilter={() => setUnreadOnly(false)}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )
      }
      ListFooterComponent={
        <NextPageStatus query={query} label={t('showOlder')} />
      }
    />
  );
}
