import { useTranslation } from 'react-i18next';

import { useAppDispatch } from '@app/data/hooks';
import { useNotificationPermission } from '@app/data/permissions';
import { requestReminderPermission } from '@app/data/reminders';
import { useUser } from '@app/data/session';
import { usePlatformServices } from '@app/platform';
import { ButtonRow, Card } from '@app/ui';

import { NotificationSwitch } from './NotificationSwitch';

export function NotificationsCard() {
  const { t } = useTranslation(['settings', 'common']);
  const dispatch = useAppDispatch();
  const { permissions } = usePlatformServices();
  const { role } = useUser();
  const { data: permissionStatus = 'granted', refetch } =
    useNotificationPermission();

  async function handleAllowPress() {
    await dispatch(requestReminderPermission());
    await refetch();
  }

  return (
    <Card
      title={t('notifications.title')}
      footer={t(`notifications.footer.${permissionStatus}`)}
    >
      {role === 'owner' && (
        <NotificationSwitch name="warrantyRemindersEnabled" />
      )}
      <NotificationSwitch name="messageNotificationsEnabled" />
      <NotificationSwitch name="emailNotificationsEnabled" />
      {permissionStatus === 'denied' && (
        <ButtonRow
          label={t('notifications.allow')}
          onPress={handleAllowPress}
        />
      )}
      {permissionStatus === 'blocked' && (
        <ButtonRow
          label={t('common:openSettings')}
          onPress={permissions.openSettings}
        />
      )}
    </Card>
  );
}
