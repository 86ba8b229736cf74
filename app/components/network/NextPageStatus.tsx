import type { InfiniteQueryObserverBaseResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, Section } from '@app/ui';

import { OfflineBanner } from './OfflineBanner';

interface NextPageStatusProps {
  query: InfiniteQueryObserverBaseResult;
  /** The label of the button that loads the next page. */
  label: string;
}

/** Ends a list that has a further page. Renders nothing after the last page. */
export function NextPageStatus({ query, label }: NextPageStatusProps) {
  const { t } = useTranslation('common', { keyPrefix: 'query' });

  if (!query.hasNextPage) {
    return null;
  }
  if (query.isPaused) {
    return <OfflineBanner message={t('nextPageOffline')} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <ErrorBanner
        message={t('nextPageFailed')}
        onRetry={query.fetchNextPage}
        isRetrying={query.isFetching}
      />
    );
  }
  return (
    <Section>
      <Button
        variant="plain"
        size="small"
        label={label}
        isBusy={query.isFetching}
        onPress={query.fetchNextPage}
      />
    </Section>
  );
}
