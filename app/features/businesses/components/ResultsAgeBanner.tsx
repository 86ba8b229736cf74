import { useTranslation } from 'react-i18next';

import { formatAge, OfflineBanner } from '@app/components/network';
import type { NearbyBusinessesQuery } from '@app/data/businesses';
import { useIsOnline } from '@app/data/hooks';
import { Banner } from '@app/ui';

/** Gives the age of cached results that could not be refreshed. */
export function ResultsAgeBanner({ query }: { query: NearbyBusinessesQuery }) {
  const { t } = useTranslation(['businesses', 'common']);
  const isOnline = useIsOnline();
  const age = formatAge(query.dataUpdatedAt);

  if (isOnline && query.isRefetchError) {
    return (
      <Banner
        icon="alert-circle"
        color="warning"
        message={t('results.refreshFailed', { age })}
        action={{
          label: t('common:tryAgain'),
          onPress: query.refetch,
          isBusy: query.isFetching,
        }}
      />
    );
  }
  return <OfflineBanner message={t('results.offline', { age })} />;
}
