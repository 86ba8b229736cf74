import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SyncStateText } from '@app/components/items';
import { WarrantyBadge } from '@app/components/warranties';
import { useToday } from '@app/data/hooks';
import { type CalendarDate, formatDate, getTimeSpan } from '@app/domain/dates';
import type { LocalWarranty, Warranty } from '@app/domain/records';
import { getElapsedFraction, getWarrantyStatus } from '@app/domain/warranties';
import { i18n } from '@app/i18n';
import { spacing } from '@app/theme';
import { ProgressBar, RowContainer, Text } from '@app/ui';

const PROGRESS_COLORS = {
  active: 'green',
  expiring: 'orange',
  expired: 'gray',
} as const;

interface WarrantyRowProps {
  warranty: LocalWarranty;
  onPress: () => void;
}

function getTermLabels(
  { startDate, endDate }: Warranty,
  today: CalendarDate,
): string[] {
  const t = i18n.getFixedT(null, 'inventory', 'warranty');
  if (startDate > today) {
    return [
      t('starts', { date: formatDate(startDate) }),
      endDate === null
        ? t('lifetime')
        : t('until', { date: formatDate(endDate) }),
    ];
  }
  if (endDate === null) {
    return [t('since', { date: formatDate(startDate) }), t('lifetime')];
  }
  if (endDate < today) {
    return [t('ended', { date: formatDate(endDate) })];
  }
  const { unit, count } = getTimeSpan(today, endDate);
  return [
    t('until', { date: formatDate(endDate) }),
    t(`timeLeft.${unit}`, { count }),
  ];
}

export function WarrantyRow({ warranty, onPress }: WarrantyRowProps) {
  const { t } = useTranslation('inventory');
  const today = useToday();
  const status = getWarrantyStatus(warranty, today);
  const elapsedFraction = getElapsedFraction(warranty, today);

  return (
    <RowContainer onPress={onPress} style={styles.row}>
      <View>
        <View style={styles.line}>
          <Text variant="rowTitle" style={styles.provider}>
            {warranty.provider || t('warranty.untitled')}
          </Text>
          <WarrantyBadge status={status} />
        </View>
        {warranty.coverage !== '' && (
          <Text variant="footnote" color="secondaryText" numberOfLines={4}>
            {warranty.coverage}
          </Text>
        )}
      </View>
      {elapsedFraction !== null && (
        <ProgressBar
          label={t('warranty.elapsed')}
          progress={elapsedFraction}
          color={PROGRESS_COLORS[status]}
        />
      )}
      <View style={styles.line}>
        {getTermLabels(warranty, today).map(label => (
          <Text key={label} variant="footnote" color="secondaryText">
            {label}
          </Text>
        ))}
      </View>
      {warranty.syncState !== 'synced' && (
        <SyncStateText syncState={warranty.syncState} />
      )}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // With less width than flexBasis for the provider, the badge wraps under it.
  provider: { flexGrow: 1, flexBasis: '60%' },
});
