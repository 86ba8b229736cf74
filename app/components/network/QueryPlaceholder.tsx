import type { QueryObserverBaseResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { type Action, EmptyState, ErrorState, PlaceholderRows } from '@app/ui';

interface QueryPlaceholderProps {
  query: QueryObserverBaseResult;
  loadingContent?: ReactNode;
  offlineAction?: Action;
}

/** Replaces a query's data while the query is loading, offline or failed. */
export function QueryPlaceholder({
  query,
  loadingContent = <PlaceholderRows />,
  offlineAction,
}: QueryPlaceholderProps) {
  const { t } = useTranslation('common');

  if (query.isPaused) {
    return (
      <EmptyState
        icons={[{ icon: 'cloud-off-outline', color: 'gray' }]}
        title={t('offline')}
        message={t('query.offline')}
        action={offlineAction}
      />
    );
  }
  if (query.isError) {
    return (
      <ErrorState
        title={t('query.failedTitle')}
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
        isRetrying={query.isFetching}
      />
    );
  }
  return loadingContent;
}
