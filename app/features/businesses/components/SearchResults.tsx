import { useRef, useState } from 'react';
import type { FlashListRef } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import {
  loadNextPage,
  NextPageStatus,
  refetchIfOnline,
  StaleDataBanner,
} from '@app/components/network';
import { type BusinessSearch, useNearbyBusinesses } from '@app/data/businesses';
import type { NearbyBusiness } from '@app/domain/businesses';
import { CardCell, ListScreen, SectionHeader } from '@app/ui';

import { getWideningActions } from '../wideningActions';
import { BusinessRow } from './BusinessRow';
import { CategoryPicker } from './CategoryPicker';
import { DeviceOriginRefresher } from './DeviceOriginRefresher';
import { ResultsFooter } from './ResultsFooter';
import { ResultsMap } from './ResultsMap';
import { ResultsPlaceholder } from './ResultsPlaceholder';
import { SearchBar } from './SearchBar';

interface SearchResultsProps {
  search: BusinessSearch;
  contactedBusinessIds: string[];
  onSearchChange: (changes: Partial<BusinessSearch>) => void;
  onBusinessPress: (business: NearbyBusiness) => void;
}

export function SearchResults({
  search,
  contactedBusinessIds,
  onSearchChange,
  onBusinessPress,
}: SearchResultsProps) {
  const { t } = useTranslation('businesses');
  const listRef = useRef<FlashListRef<NearbyBusiness>>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const query = useNearbyBusinesses(search);
  const businesses = query.data?.businesses ?? [];
  const loadedCount = businesses.length;
  const hasResults = loadedCount > 0;
  const countLabel = query.hasNextPage
    ? t('results.partialCount', { loadedCount })
    : loadedCount;

  const handlePinPress = (businessId: string) => {
    setSelectedId(businessId);
    const index = businesses.findIndex(({ id }) => id === businessId);
    // Aligning the row with the bottom edge keeps most of the map in view.
    listRef.current?.scrollToIndex({ index, viewPosition: 1, animated: true });
  };

  const header = (
    <>
      <SearchBar search={search} />
      <CategoryPicker
        value={search.category}
        onChange={category => onSearchChange({ category })}
      />
      {search.origin.type === 'device' && <DeviceOriginRefresher />}
      {query.data && <StaleDataBanner query={query} />}
      {(hasResults || query.isLoading) && (
        <>
          <ResultsMap
            origin={query.data?.origin}
            businesses={businesses}
            category={search.category}
            selectedPinId={selectedId}
            onPinPress={handlePinPress}
          />
          <SectionHeader
            title={t(
              search.requireMessaging
                ? 'results.messagingTitle'
                : 'results.title',
            )}
            detail={hasResults ? countLabel : undefined}
          />
        </>
      )}
    </>
  );

  const footer = query.hasNextPage ? (
    <NextPageStatus query={query} label={t('results.showMore')} />
  ) : (
    <ResultsFooter
      radiusKm={search.radiusKm}
      wideningActions={getWideningActions(search, onSearchChange)}
    />
  );

  return (
    <ListScreen
      ref={listRef}
      title={t('findRepair.title')}
      hasLargeTitle
      data={businesses}
      keyExtractor={business => business.id}
      renderItem={({ item: business, index }) => (
        <CardCell isFirst={index === 0} isLast={index === loadedCount - 1}>
          <BusinessRow
            business={business}
            hasThread={contactedBusinessIds.includes(business.id)}
            isSelected={business.id === selectedId}
            onPress={() => onBusinessPress(business)}
          />
        </CardCell>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <ResultsPlaceholder
          search={search}
          query={query}
          onSearchChange={onSearchChange}
        />
      }
      ListFooterComponent={hasResults ? footer : null}
      onEndReached={() => loadNextPage(query)}
      onRefresh={() => refetchIfOnline(query)}
    />
  );
}
