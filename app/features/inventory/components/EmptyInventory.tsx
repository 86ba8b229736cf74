import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '@app/api/errors';
import { CATEGORY_ICONS } from '@app/components/categories';
import { useAppDispatch, useIsOnline } from '@app/data/hooks';
import { syncNow, useSyncStatus } from '@app/data/sync';
import { EmptyState, ErrorState, PlaceholderRows } from '@app/ui';

const ILLUSTRATION_ICONS = [
  CATEGORY_ICONS.bike,
  CATEGORY_ICONS.phone,
  CATEGORY_ICONS.computer,
  CATEGORY_ICONS.fashion_leather,
  CATEGORY_ICONS.game_console,
];

/** Until the first sync completes, an empty store does not mean an empty account. */
export function EmptyInventory({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation(['inventory', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { lastSyncedAt, errorCode, isSyncing } = useSyncStatus();

  if (lastSyncedAt !== null) {
    return (
      <EmptyState
        icons={ILLUSTRATION_ICONS}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{
          icon: 'plus',
          label: t('common:add'),
          onPress: onAdd,
        }}
        secondaryAction={{
          label: t('list.import'),
          onPress: () => navigation.navigate('Import'),
        }}
      />
    );
  }

  if (isOnline && errorCode === null) {
    return <PlaceholderRows />;
  }

  return (
    <ErrorState
      title={t('list.loadFailed')}
      message={translateErrorCode(errorCode ?? 'network')}
      isRetrying={isSyncing}
      onRetry={() => dispatch(syncNow())}
    />
  );
}
