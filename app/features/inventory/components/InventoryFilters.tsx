import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { CategoryChip } from '@app/components/categories';
import { CATEGORIES } from '@app/domain/categories';
import type {
  InventoryCounts,
  InventoryFilter,
} from '@app/domain/inventoryList';
import { spacing } from '@app/theme';
import { Chip, ChipRow, SearchField, Section, useActionSheet } from '@app/ui';

import { getPriorityOptions, PRIORITY_ICONS } from '../priorities';
import { CountTile } from './CountTile';

interface InventoryFiltersProps {
  counts: InventoryCounts;
  filter: InventoryFilter;
  onChange: (filter: InventoryFilter) => void;
}

export function InventoryFilters({
  counts,
  filter,
  onChange,
}: InventoryFiltersProps) {
  const { t } = useTranslation('inventory');
  const showActionSheet = useActionSheet();
  const updateFilter = (changes: InventoryFilter) =>
    onChange({ ...filter, ...changes });

  const handlePriorityPress = () =>
    showActionSheet({
      title: t('field.fixPriority'),
      actions: [
        { value: null, label: t('list.allPriorities') },
        ...getPriorityOptions(),
      ].map(({ value, label }) => ({
        label,
        onPress: () => updateFilter({ fixPriority: value }),
      })),
    });

  return (
    <>
      <SearchField
        placeholder={t('list.search')}
        value={filter.query ?? ''}
        onChangeText={query => updateFilter({ query })}
      />
      <Section style={styles.tiles}>
        <CountTile
          {...PRIORITY_ICONS.fix_now}
          label={t('priority.fix_now')}
          count={counts.fixNow}
          isSelected={filter.fixPriority === 'fix_now'}
          onChange={isSelected =>
            updateFilter({ fixPriority: isSelected ? 'fix_now' : null })
          }
        />
        <CountTile
          icon="shield-alert"
          color="orange"
          label={t('list.expiring')}
          count={counts.expiring}
          isSelected={filter.cover === 'expiring'}
          onChange={isSelected =>
            updateFilter({ cover: isSelected ? 'expiring' : null })
          }
        />
        <CountTile
          icon="shield-check"
          color="green"
          label={t('list.covered')}
          count={counts.covered}
          isSelected={filter.cover === 'covered'}
          onChange={isSelected =>
            updateFilter({ cover: isSelected ? 'covered' : null })
          }
        />
      </Section>
      <ChipRow label={t('list.filters')}>
        <Chip
          role="button"
          label={
            filter.fixPriority
              ? t(`priority.${filter.fixPriority}`)
              : t('list.priority')
          }
          isSelected={Boolean(filter.fixPriority)}
          onPress={handlePriorityPress}
        />
        <Chip
          label={t('list.allCategories')}
          isSelected={!filter.category}
          onPress={() => updateFilter({ category: null })}
        />
        {CATEGORIES.map(category => (
          <CategoryChip
            key={category}
            category={category}
            isSelected={filter.category === category}
            onPress={() => updateFilter({ category })}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', marginBottom: spacing.sm },
});
