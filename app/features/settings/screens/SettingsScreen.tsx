import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@app/components/network';
import { useUser } from '@app/data/session';
import type { ScreenProps } from '@app/routes';
import { ButtonRow, Card, Row, ScrollScreen } from '@app/ui';

import { JoinBusinessRow } from '../components/JoinBusinessRow';
import { NotificationsCard } from '../components/NotificationsCard';
import { ProfileCard } from '../components/ProfileCard';
import { useSignOut } from '../hooks/useSignOut';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const isOwner = useUser().role === 'owner';
  const signOut = useSignOut();

  return (
    <ScrollScreen title={t('title')} hasLargeTitle>
      <OfflineBanner message={t('offline')} />
      <ProfileCard />
      <NotificationsCard />
      <Card title={t('yourData')}>
        {isOwner && (
          <Row
            title={t('import.title')}
            icon="tray-arrow-down"
            iconColor="green"
            onPress={() => navigation.navigate('Import')}
          />
        )}
        <Row
          title={t('export.title')}
          icon="tray-arrow-up"
          iconColor="orange"
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      <Card>
        {isOwner && <JoinBusinessRow />}
        <Row
          title={t('about.title')}
          icon="information-outline"
          iconColor="gray"
          onPress={() => navigation.navigate('About')}
        />
      </Card>
      <Card>
        <ButtonRow label={t('signOut.label')} onPress={signOut} />
      </Card>
      <Card>
        <ButtonRow
          isDestructive
          label={t('deleteAccount.label')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </ScrollScreen>
  );
}
