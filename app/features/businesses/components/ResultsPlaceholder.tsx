import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@app/components/categories';
import { QueryPlaceholder } from '@app/components/network';
import {
  type BusinessSearch,
  type NearbyBusinessesQuery,
  useLastCachedSearch,
} from '@app/data/businesses';
import { EmptyState } from '@app/ui';

import { getWideningActions } from '../wideningActions';

interface ResultsPlaceholderProps {
  search: BusinessSearch;
  query: NearbyBusinessesQuery;
  onSearchChange: (changes: Partial<BusinessSearch>) => void;
}

/** Replaces the list while it has no business to show. */
export function ResultsPlaceholder({
  search,
  query,
  onSearchChange,
}: ResultsPlaceholderProps) {
  const { t } = useTranslation('businesses', { keyPrefix: 'results' });
  const lastSearch = useLastCachedSearch();

  if (!query.data) {
    const offlineAction = lastSearch && {
      label: t('showLastSearch'),
      onPress: () => onSearchChange(lastSearch),
    };
    return <QueryPlaceholder query={query} offlineAction={offlineAction} />;
  }
  const [action, secondaryAction] = getWideningActions(search, onSearchChange);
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
