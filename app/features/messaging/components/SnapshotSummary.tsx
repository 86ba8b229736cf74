import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS, getCategoryLabel } from '@app/components/categories';
import { formatBrandAndModel } from '@app/components/items';
import { WarrantyBadge } from '@app/components/warranties';
import { useRole } from '@app/data/messaging';
import type { ItemSnapshot, Role } from '@app/domain/threads';
import { sizes, spacing } from '@app/theme';
import { Icon, IconTile, Text, Touchable } from '@app/ui';

interface SnapshotSummaryProps {
  snapshot: ItemSnapshot;
  isExpanded: boolean;
  onPress: () => void;
}

// With less width than this for the summary, the button beside it wraps.
const MIN_WIDTH = 132;

function getSubtitle(snapshot: ItemSnapshot, role: Role): string {
  if (role === 'owner' && snapshot.issue !== '') {
    return snapshot.issue;
  }
  return formatBrandAndModel(snapshot) || getCategoryLabel(snapshot.category);
}

export function SnapshotSummary({
  snapshot,
  isExpanded,
  onPress,
}: SnapshotSummaryProps) {
  const { t } = useTranslation('messaging', { keyPrefix: 'thread' });
  const { fontScale } = useWindowDimensions();
  const role = useRole();

  return (
    <Touchable
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.summary, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <IconTile {...CATEGORY_ICONS[snapshot.category]} />
      <View style={styles.content}>
        <View style={styles.text}>
          <View style={styles.title}>
            <Text
              variant="rowTitle"
              numberOfLines={isExpanded ? undefined : 1}
              style={styles.name}
            >
              {snapshot.name}
            </Text>
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="gray"
              size={18}
            />
          </View>
          <Text
            variant="footnote"
            color="secondaryText"
            numberOfLines={isExpanded ? 3 : 1}
          >
            {getSubtitle(snapshot, role)}
          </Text>
        </View>
        {role === 'business' && (
          <WarrantyBadge
            status={snapshot.warrantyStatus}
            label={t(`warrantyStatus.${snapshot.warrantyStatus}`)}
          />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  name: { flexShrink: 1, minWidth: 0 },
});
