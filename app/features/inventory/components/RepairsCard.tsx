import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SyncStateText } from '@app/components/items';
import { useItemRepairs } from '@app/data/inventory';
import { formatDate } from '@app/domain/dates';
import { getTotalRepairCost } from '@app/domain/fixAdvice';
import { formatMoney } from '@app/domain/money';
import type { Item, Repair } from '@app/domain/records';
import { Badge, Card, Row, Text, ValueRow } from '@app/ui';

const OUTCOME_COLORS = {
  fixed: 'success',
  partly_fixed: 'warning',
  not_fixed: 'error',
} as const;

function formatDateAndCost({ date, cost }: Repair, currency: string): string {
  return cost === null
    ? formatDate(date)
    : `${formatDate(date)} · ${formatMoney(cost, currency)}`;
}

export function RepairsCard({ item }: { item: Item }) {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const repairs = useItemRepairs(item.id);
  const totalCost = getTotalRepairCost(repairs);
  const openForm = (repairId?: string) =>
    navigation.navigate('RepairForm', { itemId: item.id, repairId });

  return (
    <Card
      title={t('detail.repairs')}
      titleSize="large"
      action={{
        icon: 'plus',
        label: t('detail.logRepair'),
        onPress: () => openForm(),
      }}
    >
      {repairs.length === 0 && (
        <Row
          icon="tools"
          iconColor="gray"
          title={t('detail.noRepairs')}
          subtitle={t('detail.noRepairsHint')}
        />
      )}
      {repairs.map(repair => (
        <Row
          key={repair.id}
          title={repair.description}
          subtitle={formatDateAndCost(repair, item.currency)}
          numberOfLines={3}
          trailing={
            <Badge
              label={t(`outcome.${repair.outcome}`)}
              color={OUTCOME_COLORS[repair.outcome]}
            />
          }
          onPress={() => openForm(repair.id)}
        >
          {repair.businessName !== '' && (
            <Text variant="footnote" color="secondaryText" numberOfLines={2}>
              {repair.businessName}
            </Text>
          )}
          {repair.syncState !== 'synced' && (
            <SyncStateText syncState={repair.syncState} />
          )}
        </Row>
      ))}
      {totalCost !== null && (
        <ValueRow
          label={t('detail.totalSpent')}
          value={formatMoney(totalCost, item.currency)}
        />
      )}
    </Card>
  );
}
