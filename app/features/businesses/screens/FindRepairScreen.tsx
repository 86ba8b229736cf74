import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@app/components/categories';
import {
  type BusinessSearch,
  useSearchPreferences,
} from '@app/data/businesses';
import { useItem } from '@app/data/inventory';
import { useThreadList } from '@app/data/messaging';
import type { NearbyBusiness } from '@app/domain/businesses';
import { isRepairCategory } from '@app/domain/categories';
import type { ScreenProps } from '@app/routes';
import { EmptyState, PlaceholderRows, ScrollScreen } from '@app/ui';

import { CategoryPicker } from '../components/CategoryPicker';
import { OriginPrompt } from '../components/OriginPrompt';
import { SearchResults } from '../components/SearchResults';
import { useSearchCategory } from '../hooks/useSearchCategory';

export function FindRepairScreen({
  navigation,
  route,
}: ScreenProps<'FindRepair'>) {
  const { t } = useTranslation('businesses', { keyPrefix: 'findRepair' });
  const { category: fallbackCategory, ...requestContext } = route.params ?? {};
  const item = useItem(requestContext.itemId);
  const { entries } = useThreadList({ itemId: requestContext.itemId });
  const { preferences, updatePreferences } = useSearchPreferences();
  const [category, setCategory] = useSearchCategory(
    item?.category ?? fallbackCategory,
  );

  const handleSearchChange = (changes: Partial<BusinessSearch>) => {
    if (changes.category) {
      setCategory(changes.category);
    }
    updatePreferences(changes);
  };

  const handleBusinessPress = ({ id, distanceKm }: NearbyBusiness) => {
    navigation.navigate('BusinessProfile', {
      ...requestContext,
      businessId: id,
      distanceKm,
    });
  };

  if (!preferences || !category) {
    return (
      <ScrollScreen title={t('title')} hasLargeTitle>
        <PlaceholderRows />
      </ScrollScreen>
    );
  }

  if (!isRepairCategory(category)) {
    return (
      <ScrollScreen title={t('title')} hasLargeTitle>
        <CategoryPicker value={category} onChange={setCategory} />
        <EmptyState
          icons={[CATEGORY_ICONS.other]}
          title={t('otherTitle')}
          message={t('otherMessage')}
        />
      </ScrollScreen>
    );
  }

  const { origin, ...filter } = { ...preferences, category };
  return origin ? (
    <SearchResults
      search={{ ...filter, origin }}
      contactedBusinessIds={entries.map(({ thread }) => thread.businessId)}
      onSearchChange={handleSearchChange}
      onBusinessPress={handleBusinessPress}
    />
  ) : (
    <OriginPrompt
      filter={filter}
      onOriginChange={newOrigin => updatePreferences({ origin: newOrigin })}
    />
  );
}
