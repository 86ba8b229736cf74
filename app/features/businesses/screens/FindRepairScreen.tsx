import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@app/components/categories';
import {
  type BusinessSearch,
  useSearchPreferences,
} from '@app/data/businesses';
import { useItem } from '@app/data/inventory';
import type { NearbyBusiness } from '@app/domain/businesses';
import { type Category, isRepairCategory } from '@app/domain/categories';
import type { ScreenProps } from '@app/routes';
import { EmptyState, PlaceholderRows, ScrollScreen } from '@app/ui';

import { CategoryPicker } from '../components/CategoryPicker';
import { OriginPrompt } from '../components/OriginPrompt';
import { SearchResults } from '../components/SearchResults';

export function FindRepairScreen({
  navigation,
  route,
}: ScreenProps<'FindRepair'>) {
  const { t } = useTranslation('businesses', { keyPrefix: 'findRepair' });
  const item = useItem(route.params?.itemId);
  const { preferences, updatePreferences } = useSearchPreferences();
  const [chosenCategory, setChosenCategory] = useState<Category>();
  const requestedCategory = chosenCategory ?? item?.category;
  const hasPreferences = preferences !== undefined;

  // Remembering the category makes this the list that an offline restart shows.
  useEffect(() => {
    if (
      hasPreferences &&
      requestedCategory &&
      isRepairCategory(requestedCategory)
    ) {
      updatePreferences({ category: requestedCategory });
    }
  }, [hasPreferences, requestedCategory, updatePreferences]);

  function handleSearchChange({
    category,
    ...changes
  }: Partial<BusinessSearch>) {
    setChosenCategory(category ?? chosenCategory);
    updatePreferences(changes);
  }

  function handleBusinessPress({ id, distanceKm }: NearbyBusiness) {
    navigation.navigate('BusinessProfile', {
      ...route.params,
      businessId: id,
      distanceKm,
    });
  }

  if (!preferences) {
    return (
      <ScrollScreen title={t('title')} hasLargeTitle>
        <PlaceholderRows />
      </ScrollScreen>
    );
  }

  const category = requestedCategory ?? preferences.category;
  if (!isRepairCategory(category)) {
    return (
      <ScrollScreen title={t('title')} hasLargeTitle>
        <CategoryPicker value={category} onChange={setChosenCategory} />
        <EmptyState
          icons={[CATEGORY_ICONS.other]}
          title={t('otherTitle')}
          message={t('otherMessage', { itemName: item?.name })}
        />
      </ScrollScreen>
    );
  }

  const { origin, ...filter } = { ...preferences, category };
  return origin ? (
    <SearchResults
      search={{ ...filter, origin }}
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
