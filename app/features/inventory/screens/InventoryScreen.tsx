import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ItemRow } from '@app/components/items';
import { useAppDispatch } from '@app/data/hooks';
import { useInventoryList } from '@app/data/inventory';
import { syncNow } from '@app/data/sync';
import type {
  InventoryEntry,
  InventoryFilter,
  InventorySection,
} from '@app/domain/inventoryList';
import type { ScreenProps } from '@app/routes';
import { CardCell, EmptyState, ListScreen, SectionHeader } from '@app/ui';

import { EmptyInventory } from '../components/EmptyInventory';
import { InventoryFilters } from '../components/InventoryFilters';
import { InventoryHeaderButtons } from '../components/InventoryHeaderButtons';
import { InventoryOfflineBanner } from '../components/InventoryOfflineBanner';

/** FlashList has no sections, so each section precedes its entries as a header row. */
type ListRow = InventorySection | InventoryEntry;

function isEntry(row: ListRow | undefined): row is InventoryEntry {
  return row !== undefined && 'item' in row;
}

export function InventoryScreen({ navigation }: ScreenProps<'Inventory'>) {
  const { t } = useTranslation('inventory');
  const dispatch = useAppDispatch();
  const [filter, setFilter] = useState<InventoryFilter>({});
  const { sections, counts } = useInventoryList(filter);
  const rows = useMemo(
    () =>
      sections.flatMap((section): ListRow[] => [section, ...section.entries]),
    [sections],
  );
  const hasItems = counts.total > 0;

  const handleItemPress = useCallback(
    (itemId: string) => navigation.navigate('ItemDetail', { itemId }),
    [navigation],
  );

  const handleAdd = () => {
    // An active filter could hide the new item.
    setFilter({});
    navigation.navigate('ItemForm');
  };

  const renderRow = (row: ListRow, index: number) =>
    isEntry(row) ? (
      <CardCell
        isFirst={!isEntry(rows[index - 1])}
        isLast={!isEntry(rows[index + 1])}
      >
        <ItemRow
          item={row.item}
          warrantyStatus={row.warrantyStatus}
          warrantyEndDate={row.warrantyEndDate}
          onPress={handleItemPress}
        />
      </CardCell>
    ) : (
      <SectionHeader
        title={t(`priority.${row.fixPriority}`)}
        detail={row.entries.length}
      />
    );

  const noMatchState = (
    <EmptyState
      icons={[{ icon: 'magnify', color: 'gray' }]}
      title={t('list.noMatchTitle')}
      message={t('list.noMatchMessage')}
      secondaryAction={{
        label: t('list.clearFilters'),
        onPress: () => setFilter({}),
      }}
    />
  );

  return (
    <ListScreen
      title={t('list.title')}
      hasLargeTitle
      headerRight={<InventoryHeaderButtons onAdd={handleAdd} />}
      data={rows}
      keyExtractor={row => (isEntry(row) ? row.item.id : row.fixPriority)}
      getItemType={row => (isEntry(row) ? 'entry' : 'header')}
      renderItem={({ item, index }) => renderRow(item, index)}
      onRefresh={() => dispatch(syncNow())}
      ListHeaderComponent={
        <>
          <InventoryOfflineBanner />
          {hasItems && (
            <InventoryFilters
              counts={counts}
              filter={filter}
              onChange={setFilter}
            />
          )}
        </>
      }
      ListEmptyComponent={
        hasItems ? noMatchState : <EmptyInventory onAdd={handleAdd} />
      }
    />
  );
}
