import { useTranslation } from 'react-i18next';

import { getCategoryLabel } from '@app/components/categories';
import { formatDate } from '@app/domain/dates';
import { formatMoney } from '@app/domain/money';
import type { Item } from '@app/domain/records';
import { Card, TextRow, ValueRow } from '@app/ui';

// The navigation header may truncate a longer name, so the card repeats it.
const MAX_HEADER_NAME_LENGTH = 16;

export function ItemFieldsCard({ item }: { item: Item }) {
  const { t } = useTranslation('inventory');
  const hasLongName = item.name.length > MAX_HEADER_NAME_LENGTH;
  const fields = [
    { label: t('field.name'), value: hasLongName ? item.name : null },
    { label: t('field.category'), value: getCategoryLabel(item.category) },
    { label: t('field.brand'), value: item.brand },
    { label: t('field.modelNumber'), value: item.modelNumber },
    { label: t('field.serialNumber'), value: item.serialNumber },
    {
      label: t('field.purchaseDate'),
      value: item.purchaseDate && formatDate(item.purchaseDate),
    },
    {
      label: t('field.price'),
      value:
        item.purchasePrice && formatMoney(item.purchasePrice, item.currency),
    },
    { label: t('field.store'), value: item.store },
  ];

  return (
    <Card title={t('detail.details')} titleSize="large">
      {fields.map(({ label, value }) =>
        value ? <ValueRow key={label} label={label} value={value} /> : null,
      )}
      {item.conditionNotes ? (
        <TextRow label={t('field.conditionNotes')} text={item.conditionNotes} />
      ) : null}
    </Card>
  );
}
