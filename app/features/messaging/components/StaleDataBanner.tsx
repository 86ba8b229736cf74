import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { formatAge, OfflineBanner } from '@app/components/network';
import { useIsOnline } from '@app/data/hooks';
import { Banner } from '@app/ui';

/** Says why the cached data of query may be out of date, if it may be. */
export function StaleDataBanner({ query }: { query: QueryObserverBaseResult }) {
  const { t } = useTranslation(['messaging', 'common']);
  const isOnline = useIsOnline();

  if (isOnline && query.isError) {
    return (
      <Banner
        icon="alert-circle"
        color="warning"
        message={getErrorMessage(query.error)}
        action={{
          label: t('common:tryAgain'),
          onPress: query.refetch,
          isBusy: query.isFetching,
        }}
      />
    );
  }
  const message = t('offlineSince', { age: formatAge(query.dataUpdatedAt) });
  return (
    <OfflineBanner message={query.data === undefined ? undefined : message} />
  );
}
