import { useTranslation } from 'react-i18next';

import { translateErrorCode } from '@app/api/errors';
import { useAppDispatch } from '@app/data/hooks';
import { retrySync, useSyncStatus } from '@app/data/sync';
import type { ScreenProps } from '@app/routes';
import {
  Button,
  Card,
  HeaderButton,
  Introduction,
  ScrollScreen,
  Section,
  useAnnouncement,
  ValueRow,
} from '@app/ui';

import { SyncFailuresCard } from '../components/SyncFailuresCard';
import { formatSyncTime } from '../formatSyncTime';
import { SYNC_SUMMARY_ICONS, useSyncSummary } from '../hooks/useSyncSummary';

export function SyncStatusScreen({ navigation }: ScreenProps<'SyncStatus'>) {
  const { t } = useTranslation(['inventory', 'common']);
  const dispatch = useAppDispatch();
  const { errorCode, lastSyncedAt, pendingCount } = useSyncStatus();
  const summary = useSyncSummary();
  const hasFailed = summary === 'failed';
  useAnnouncement(t(`sync.summary.${summary}`));

  return (
    <ScrollScreen
      title={t('sync.title')}
      headerLeft={
        <HeaderButton label={t('common:close')} onPress={navigation.goBack} />
      }
    >
      <Introduction
        icons={[SYNC_SUMMARY_ICONS[summary]]}
        title={t(`sync.summary.${summary}`)}
        message={t(`sync.explanation.${summary}`)}
      />
      <Card
        errors={[hasFailed && errorCode ? translateErrorCode(errorCode) : null]}
      >
        <ValueRow
          label={t('sync.pendingCount')}
          value={pendingCount.toLocaleString('en-GB')}
        />
        <ValueRow
          label={t('sync.lastSync')}
          value={lastSyncedAt ? formatSyncTime(lastSyncedAt) : t('sync.never')}
        />
      </Card>
      <Section>
        <Button
          icon="sync"
          label={hasFailed ? t('common:retry') : t('sync.syncNow')}
          isBusy={summary === 'syncing'}
          isDisabled={summary === 'offline'}
          onPress={() => dispatch(retrySync())}
        />
      </Section>
      <SyncFailuresCard />
    </ScrollScreen>
  );
}
