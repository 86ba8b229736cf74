import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CATEGORY_ICONS, getCategoryLabel } from '@app/components/categories';
import { formatBrandAndModel } from '@app/components/items';
import { WarrantyBadge } from '@app/components/warranties';
import { useItem } from '@app/data/inventory';
import { useRole } from '@app/data/messaging';
import type { ItemSnapshot, Thread } from '@app/domain/threads';
import { sizes, spacing } from '@app/theme';
import {
  Button,
  Card,
  Icon,
  IconTile,
  RowContainer,
  Text,
  Touchable,
  ValueRow,
} from '@app/ui';

import { SnapshotRows } from './SnapshotRows';

interface ThreadHeaderCardProps {
  thread: Thread;
  snapshot: ItemSnapshot;
}

// With less width than this for the summary, the button wraps under it.
const MIN_SUMMARY_WIDTH = 132;

export function ThreadHeaderCard({ thread, snapshot }: ThreadHeaderCardProps) {
  const { t } = useTranslation(['messaging', 'items']);
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const isOwner = useRole() === 'owner';
  const item = useItem(thread.itemId);
  const [isExpanded, setIsExpanded] = useState(!isOwner);
  // With the keyboard open, the details would leave no room for messages.
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const hasDetails = isExpanded && !isKeyboardVisible;
  const model = formatBrandAndModel(snapshot);
  const subtitle =
    (isOwner && snapshot.issue) || model || getCategoryLabel(snapshot.category);

  const handleLogRepair = (itemId: string) =>
    navigation.navigate('RepairForm', {
      itemId,
      business: { id: thread.businessId, name: thread.businessName },
    });

  return (
    <Card>
      <RowContainer style={styles.row}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.summary, { flexBasis: MIN_SUMMARY_WIDTH * fontScale }]}
        >
          <IconTile {...CATEGORY_ICONS[snapshot.category]} />
          <View style={styles.content}>
            <View style={styles.text}>
              <View style={styles.title}>
                <Text
                  variant="rowTitle"
                  numberOfLines={hasDetails ? undefined : 1}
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
                numberOfLines={hasDetails ? 3 : 1}
              >
                {subtitle}
              </Text>
            </View>
            {!isOwner && (
              <WarrantyBadge
                status={snapshot.warrantyStatus}
                label={t(`thread.warrantyStatus.${snapshot.warrantyStatus}`)}
              />
            )}
          </View>
        </Touchable>
        {item && (
          <Button
            variant="tinted"
            size="small"
            label={t('thread.logRepair')}
            onPress={() => handleLogRepair(item.id)}
          />
        )}
      </RowContainer>
      {hasDetails && isOwner && (
        <>
          {model !== '' && <ValueRow label={t('thread.model')} value={model} />}
          <ValueRow
            label={t('thread.warranty')}
            value={t(`items:warrantyStatus.${snapshot.warrantyStatus}`)}
          />
        </>
      )}
      {hasDetails && <SnapshotRows thread={thread} snapshot={snapshot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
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
  name: { flexShrink: 1 },
});
