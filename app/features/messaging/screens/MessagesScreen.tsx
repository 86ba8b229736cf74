import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ThreadRow } from '@app/components/threads';
import { useIsOnline } from '@app/data/hooks';
import { useRole, useThreadList } from '@app/data/messaging';
import { CardCell, Chip, ChipRow, ListScreen, Section, Spinner } from '@app/ui';

import { EmptyThreadList } from '../components/EmptyThreadList';
import { QueryPlaceholder } from '../components/QueryPlaceholder';
import { StaleDataBanner } from '../components/StaleDataBanner';

/** Messages for an owner, and the inbox for a business. */
export function MessagesScreen() {
  const { t } = useTranslation('messaging', { keyPrefix: 'list' });
  const role = useRole();
  const isOnline = useIsOnline();
  const [unreadOnly, setUnreadOnly] = useState(false);
  const { entries, isLoaded, query } = useThreadList({ unreadOnly });

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      void query.fetchNextPage();
    }
  };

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
      onRefresh={isOnline ? query.refetch : undefined}
      onEndReached={handleEndReached}
      ListHeaderComponent={
        <>
          {(isLoaded || entries.length > 0) && (
            <StaleDataBanner query={query} />
          )}
          {(unreadOnly || entries.length > 0) && (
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
        query.isFetchingNextPage ? (
          <Section>
            <Spinner />
          </Section>
        ) : null
      }
    />
  );
}
