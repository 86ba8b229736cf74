import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '@app/api/errors';
import { getCategoryLabel } from '@app/components/categories';
import { formatBrandAndModel, SyncStateText } from '@app/components/items';
import { useAppDispatch } from '@app/data/hooks';
import { retrySync, useSyncFailures } from '@app/data/sync';
import type { LocalItem } from '@app/domain/records';
import { spacing } from '@app/theme';
import { Banner, Section, Text } from '@app/ui';

/** The line under the title, and the first sync failure of the item or its records. */
export function ItemSummary({ item }: { item: LocalItem }) {
  const { t } = useTranslation(['inventory', 'common']);
  const dispatch = useAppDispatch();
  const failure = useSyncFailures().find(({ itemId }) => itemId === item.id);

  return (
    <>
      <Section style={styles.summary}>
        <Text variant="callout" color="secondaryText" style={styles.subtitle}>
          {formatBrandAndModel(item) || getCategoryLabel(item.category)}
        </Text>
        <SyncStateText syncState={failure ? 'failed' : item.syncState} />
      </Section>
      {failure && (
        <Banner
          icon="cloud-alert-outline"
          color="error"
          message={t(`detail.syncFailure.${failure.type}`, {
            reason: translateErrorCode(failure.errorCode),
          })}
          action={{
            label: t('common:retry'),
            onPress: () => dispatch(retrySync()),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  subtitle: { flexShrink: 1 },
});
