import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@app/api/errors';
import { CATEGORY_ICONS } from '@app/components/categories';
import { OfflineState } from '@app/components/network';
import {
  type BusinessSearch,
  type NearbyBusinessesQuery,
  useLastCachedSearch,
} from '@app/data/businesses';
import { EmptyState, ErrorState, PlaceholderRows } from '@app/ui';

import { getWideningActions } from '../wideningActions';

export interface ResultsSectionProps {
  search: BusinessSearch;
  query: NearbyBusinessesQuery;
  onSearchChange: (changes: Partial<BusinessSearch>) => void;
}

/** Replaces the list while it has no business to show. */
export function ResultsPlaceholder({
  search,
  query,
  onSearchChange,
}: ResultsSectionProps) {
  const { t } = useTranslation('businesses', { keyPrefix: 'results' });
  const lastSearch = useLastCachedSearch();

  if (query.data) {
    const [action, secondaryAction] = getWideningActions(
      search,
      onSearchChange,
    );
    return (
      <EmptyState
        icons={[CATEGORY_ICONS[search.category]]}
        title={t('emptyTitle', { radiusKm: search.radiusKm })}
        message={t('emptyMessage')}
        action={action}
        secondaryAction={secondaryAction}
      />
    );
  }
  if (query.isPaused) {
    const action = lastSearch && {
      label: t('showLastSearch'),
      onPress: () => onSearchChange(lastSearch),
    };
    return <OfflineState message={t('offlineMessage')} action={action} />;
  }
  if (query.isError) {
    return (
      <ErrorState
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return <PlaceholderRows />;
}
