import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@app/api/errors';
import { QueryPlaceholder, StaleDataBanner } from '@app/components/network';
import type { Business } from '@app/domain/businesses';
import { EmptyState } from '@app/ui';

import { PlaceholderDetails } from './PlaceholderDetails';

interface BusinessQueryViewProps {
  query: UseQueryResult<Business>;
  children: (business: Business) => ReactNode;
}

/** Renders `children` with the loaded business, or the reason why there is none. */
export function BusinessQueryView({ query, children }: BusinessQueryViewProps) {
  const { t } = useTranslation('businesses', { keyPrefix: 'profile' });
  const navigation = useNavigation();

  // Checked first, because the cache may still hold the removed business.
  if (getErrorCode(query.error) === 'business_not_found') {
    return (
      <EmptyState
        icons={[{ icon: 'store-off-outline', color: 'gray' }]}
        title={t('removedTitle')}
        message={t('removedMessage')}
        action={{ label: t('goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }
  if (!query.data) {
    return (
      <QueryPlaceholder query={query} loadingContent={<PlaceholderDetails />} />
    );
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}
