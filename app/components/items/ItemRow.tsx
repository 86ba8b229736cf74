import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, getCategoryLabel } from '@app/components/categories';
import { WarrantyBadge } from '@app/components/warranties';
import { useToday } from '@app/data/hooks';
import { type CalendarDate, countDaysBetween } from '@app/domain/dates';
import type { LocalItem } from '@app/domain/records';
import type { WarrantyStatus } from '@app/domain/warranties';
import { IconTile, Row } from '@app/ui';

import { formatBrandAndModel } from './formatBrandAndModel';
import { SyncStateText } from './SyncStateText';

interface ItemRowProps {
  /** An item in an import preview has no `syncState`. */
  item: Pick<LocalItem, 'id' | 'name' | 'category'> & Partial<LocalItem>;
  warrantyStatus: WarrantyStatus;
  warrantyEndDate?: CalendarDate | null;
  onPress?: (itemId: string) => void;
  children?: ReactNode;
}

export const ItemRow = memo(function ItemRowView({
  item,
  warrantyStatus,
  warrantyEndDate,
  onPress,
  children,
}: ItemRowProps) {
  const { t } = useTranslation('items');
  const today = useToday();
  const { syncState = 'synced' } = item;
  const expiryNotice =
    warrantyStatus === 'expiring' && warrantyEndDate
      ? t('warrantyEnds', { count: countDaysBetween(today, warrantyEndDate) })
      : '';

  return (
    <Row
      title={item.name}
      subtitle={
        expiryNotice ||
        formatBrandAndModel(item) ||
        getCategoryLabel(item.category)
      }
      subtitleColor={expiryNotice ? 'warning' : 'secondaryText'}
      numberOfLines={2}
      leading={<IconTile {...CATEGORY_ICONS[item.category]} />}
      trailing={<WarrantyBadge status={warrantyStatus} />}
      onPress={onPress && (() => onPress(item.id))}
    >
      {children}
      {syncState !== 'synced' && <SyncStateText syncState={syncState} />}
    </Row>
  );
});
