import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { CATEGORY_ICONS } from '@app/components/categories';
import { formatBrandAndModel } from '@app/components/items';
import { WarrantyBadge } from '@app/components/warranties';
import { useInventoryList } from '@app/data/inventory';
import { formatDate } from '@app/domain/dates';
import type { InventoryEntry } from '@app/domain/inventoryList';
import type { ScreenProps } from '@app/routes';
import { IconTile, Row, Text } from '@app/ui';

interface RequestItemRowProps {
  businessId: string;
  entry: InventoryEntry | undefined;
}

/** Shows the item details that the request sends, and opens the item picker. */
export function RequestItemRow({ businessId, entry }: RequestItemRowProps) {
  const { t } = useTranslation('messaging', { keyPrefix: 'compose' });
  const navigation =
    useNavigation<ScreenProps<'ComposeRequest'>['navigation']>();
  const hasItems = useInventoryList().counts.total > 0;

  const handleChoose = () =>
    navigation.navigate('ItemPicker', {
      businessId,
      selectedItemId: entry?.item.id,
    });

  const handleAdd = () => {
    const newItemId = generateUuid();
    navigation.setParams({ itemId: newItemId });
    navigation.navigate('ItemForm', { newItemId });
  };

  if (!entry) {
    return (
      <Row
        icon={hasItems ? 'archive-outline' : 'plus'}
        title={t(hasItems ? 'chooseItem' : 'addItem')}
        subtitle={t('chooseItemHint')}
        onPress={hasItems ? handleChoose : handleAdd}
      />
    );
  }
  const { item, warrantyStatus } = entry;
  return (
    <Row
      title={item.name}
      subtitle={formatBrandAndModel(item)}
      leading={<IconTile {...CATEGORY_ICONS[item.category]} />}
      trailing={<WarrantyBadge status={warrantyStatus} />}
      onPress={handleChoose}
    >
      {item.purchaseDate !== null && (
        <Text variant="footnote" color="secondaryText">
          {t('bought', { date: formatDate(item.purchaseDate) })}
        </Text>
      )}
    </Row>
  );
}
