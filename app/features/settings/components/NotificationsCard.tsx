import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@app/data/hooks';
import {
  requestNotificationPermission,
  useNotificationPermission,
} from '@app/data/permissions';
import { useUser } from '@app/data/session';
import { ButtonRow, Card, useOpenSettingsAction } from '@app/ui';

import { NotificationSwitch } from './NotificationSwitch';

export function NotificationsCard() {
  const { t } = useTranslation('settings', { keyPrefix: 'notifications' });
  const dispatch = useAppDispatch();
  const openSettingsAction = useOpenSettingsAction();
  const { role } = useUser();
  const { data: permissionStatus = 'granted' } = useNotificationPermission();

  return (
    <Card title={t('title')} footer={t(`footer.${permissionStatus}`)}>
      {role === 'owner' && (
        <NotificationSwitch name="warrantyRemindersEnabled" />
      )}
      <NotificationSwitch name="messageNotificationsEnabled" />
      <NotificationSwitch name="emailNotificationsEnabled" />
      {permissionStatus === 'denied' && (
        <ButtonRow
          label={t('allow')}
          onPress={() => dispatch(requestNotificationPermission())}
        />
      )}
      {permissionStatus === 'blocked' && <ButtonRow {...openSettingsAction} />}
    </Card>
  );
}
