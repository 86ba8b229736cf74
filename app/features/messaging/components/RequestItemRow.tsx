import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import { CATEGORY_ICONS } from '@app/components/categories';
import { formatBrandAndModel } from '@app/components/items';
import { WarrantyBadge } from '@app/components/warranties';
import { useInventoryList } from '@app/data/inventory';
import type { Business } from '@app/domain/businesses';
import { formatDate } from '@app/domain/dates';
import type { RequestItem } from '@app/domain/threads';
import type { ScreenProps } from '@app/routes';
import { IconTile, Row, Text } from '@app/ui';

interface RequestItemRowProps {
  business: Business;
  item: RequestItem | null;
}

/** Shows the item details that the request sends, and opens the item picker. */
export function RequestItemRow({ business, item }: RequestItemRowProps) {
  const { t } = useTranslation('messaging', { keyPrefix: 'compose' });
  const navigation =
    useNavigation<ScreenProps<'ComposeRequest'>['navigation']>();
  const hasItems = useInventoryList().counts.total > 0;
  const newItemCategory =
    business.categories.length === 1 ? business.categories[0] : undefined;

  const handleChoose = () =>
    navigation.navigate('ItemPicker', {
      businessId: business.id,
      newItemCategory,
      selectedItemId: item?.id,
    });

  const handleAdd = () => {
    const newItemId = generateUuid();
    navigation.setParams({ itemId: newItemId });
    navigation.navigate('ItemForm', { newItemId, category: newItemCategory });
  };

  if (!item) {
    return (
      <Row
        icon={hasItems ? 'archive-outline' : 'plus'}
        title={t(hasItems ? 'chooseItem' : 'addItem')}
        subtitle={t('chooseItemHint')}
        onPress={hasItems ? handleChoose : handleAdd}
      />
    );
  }
  return (
    <Row
      title={item.name}
      numberOfLines={3}
      subtitle={formatBrandAndModel(item)}
      leading={<IconTile {...CATEGORY_ICONS[item.category]} />}
      trailing={<WarrantyBadge status={item.warrantyStatus} />}
      onPress={handleChoose}
    >
      {item.purchaseDate ? (
        <Text variant="footnote" color="secondaryText">
          {t('bought', { date: formatDate(item.purchaseDate) })}
        </Text>
      ) : null}
    </Row>
  );
}
