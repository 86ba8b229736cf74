import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { useIsOnline } from '@app/data/hooks';
import { ErrorBanner } from '@app/ui';

import { formatAge } from './formatAge';
import { OfflineBanner } from './OfflineBanner';

/** Shows the age of the displayed data while `query` is offline or has failed. */
export function StaleDataBanner({ query }: { query: QueryObserverBaseResult }) {
  const { t } = useTranslation('common', { keyPrefix: 'query' });
  const isOnline = useIsOnline();
  // Without data, the screen shows only local content, such as a queued request.
  const hasData = query.data !== undefined;
  const age = formatAge(query.dataUpdatedAt);

  if (!isOnline) {
    return (
      <OfflineBanner
        message={hasData ? t('staleOffline', { age }) : undefined}
      />
    );
  }
  if (query.isRefetchError || query.isLoadingError) {
    return (
      <ErrorBanner
        message={
          hasData ? t('refetchFailed', { age }) : getErrorMessage(query.error)
        }
        onRetry={query.refetch}
        isRetrying={query.isFetching}
      />
    );
  }
  return null;
}
