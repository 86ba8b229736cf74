import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { ItemRow } from '@app/components/items';
import { useInventoryList, useItem } from '@app/data/inventory';
import type { ScreenProps } from '@app/routes';
import {
  ButtonRow,
  CancelButton,
  Card,
  CardCell,
  EmptyState,
  ListScreen,
  SearchField,
  StatusText,
} from '@app/ui';

export function ItemPickerScreen({
  navigation,
  route,
}: ScreenProps<'ItemPicker'>) {
  const { t } = useTranslation('messaging');
  const { businessId, selectedItemId, newItemCategory } = route.params;
  const [query, setQuery] = useState('');
  const { entries } = useInventoryList({ query });
  const [newItemId] = useState(() => generateUuid());
  const isNewItemSaved = useItem(newItemId) !== undefined;
  const emptyReason = query === '' ? 'noItems' : 'noMatch';

  const handleSelect = useCallback(
    (itemId: string) =>
      navigation.popTo(
        'ComposeRequest',
        { businessId, itemId },
        { merge: true },
      ),
    [navigation, businessId],
  );

  // Selects the item that Item form saved, once that form has closed.
  useFocusEffect(
    useCallback(() => {
      if (isNewItemSaved) {
        handleSelect(newItemId);
      }
    }, [isNewItemSaved, newItemId, handleSelect]),
  );

  return (
    <ListScreen
      title={t('compose.chooseItem')}
      headerLeft={<CancelButton />}
      data={entries}
      keyExtractor={({ item }) => item.id}
      ListHeaderComponent={
        <>
          <SearchField
            placeholder={t('itemPicker.search')}
            value={query}
            onChangeText={setQuery}
          />
          <Card>
            <ButtonRow
              icon="plus"
              label={t('itemPicker.add')}
              onPress={() =>
                navigation.navigate('ItemForm', {
                  newItemId,
                  category: newItemCategory,
                })
              }
            />
          </Card>
        </>
      }
      renderItem={({ item: { item, warrantyStatus }, index }) => (
        <CardCell isFirst={index === 0} isLast={index === entries.length - 1}>
          <ItemRow
            item={item}
            warrantyStatus={warrantyStatus}
            onPress={handleSelect}
          >
            {item.id === selectedItemId && (
              <StatusText
                icon="check-circle"
                color="accent"
                label={t('itemPicker.selected')}
              />
            )}
          </ItemRow>
        </CardCell>
      )}
      ListEmptyComponent={
        <EmptyState
          icons={[{ icon: 'magnify', color: 'gray' }]}
          title={t(`itemPicker.${emptyReason}.title`)}
          message={t(`itemPicker.${emptyReason}.message`)}
        />
      }
    />
  );
}
