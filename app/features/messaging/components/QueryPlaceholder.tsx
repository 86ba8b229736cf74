import type { QueryObserverBaseResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { OfflineState } from '@app/components/network';
import { ErrorState, PlaceholderRows } from '@app/ui';

interface QueryPlaceholderProps {
  query: QueryObserverBaseResult;
  loadingContent?: ReactNode;
}

/** Stands for a query's data while it is loading, offline or failed. */
export function QueryPlaceholder({
  query,
  loadingContent = <PlaceholderRows />,
}: QueryPlaceholderProps) {
  const { t } = useTranslation('messaging');

  if (query.isPaused) {
    return <OfflineState message={t('loadsWhenOnline')} />;
  }
  if (query.isError) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
        isRetrying={query.isFetching}
      />
    );
  }
  return loadingContent;
}
