import { useTranslation } from 'react-i18next';

import { type ThreadFilter, useThreadList } from '@app/data/messaging';
import { ButtonRow, Card, type CardProps } from '@app/ui';

import { ThreadRow } from './ThreadRow';

interface ThreadsCardProps extends Pick<CardProps, 'titleSize'> {
  filter: ThreadFilter;
}

/** Renders nothing when no thread matches `filter`. */
export function ThreadsCard({ filter, titleSize }: ThreadsCardProps) {
  const { t } = useTranslation('messaging');
  const { entries, query } = useThreadList(filter);

  if (entries.length === 0) {
    return null;
  }
  return (
    <Card title={t('list.title.owner')} titleSize={titleSize}>
      {entries.map(entry => (
        <ThreadRow key={entry.thread.id} entry={entry} />
      ))}
      {query.hasNextPage && (
        <ButtonRow
          label={t('list.showOlder')}
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Card>
  );
}
