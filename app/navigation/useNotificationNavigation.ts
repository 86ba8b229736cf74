import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

import { usePlatformServices } from '@app/platform';

/** Opens the item or thread of a pressed notification, including the one that launched the app. */
export function useNotificationNavigation(): void {
  const { notifications } = usePlatformServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.subscribeToPress(target => {
        if (target.type === 'item') {
          navigation.navigate('ItemDetail', { itemId: target.id });
        } else {
          navigation.navigate('Thread', { threadId: target.id });
        }
      }),
    [navigation, notifications],
  );
}
