import { Alert } from 'react-native';

import { i18n } from '@app/i18n';

import type { AlertService } from '../interfaces/alerts';

// On Android, Back and a tap outside the dialog call only onDismiss.
export const alerts: AlertService = {
  show: ({ title, message }) =>
    new Promise(resolve => {
      const handleClose = () => resolve();
      Alert.alert(
        title,
        message,
        [{ text: i18n.t('platform:alert.ok'), onPress: handleClose }],
        { cancelable: true, onDismiss: handleClose },
      );
    }),

  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise(resolve => {
      const handleCancel = () => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel, style: 'cancel', onPress: handleCancel },
          {
            text: confirmLabel,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: handleCancel },
      );
    }),
};
