import { useEffect } from 'react';
import {
  CommonActions,
  type NavigationState,
  useNavigation,
} from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { type NotificationTarget, usePlatformServices } from '@app/platform';

function getTargetRoute({ type, id }: NotificationTarget) {
  return type === 'item'
    ? { name: 'ItemDetail', params: { itemId: id } }
    : { name: 'Thread', params: { threadId: id } };
}

/**
 * Places target directly above the tabs, because iOS would push it behind an
 * open modal. A screen with unsaved changes asks before it is removed.
 */
function createOpenAction(state: NavigationState, target: NotificationTarget) {
  const targetRoute = getTargetRoute(target);
  const existingRoute = state.routes.find(
    ({ name, params }) =>
      name === targetRoute.name && shallowEqual(params, targetRoute.params),
  );
  const tabRoutes = state.routes.filter(({ name }) => name === 'Tabs');
  return CommonActions.reset({
    ...state,
    index: 1,
    routes: [...tabRoutes, existingRoute ?? targetRoute],
  });
}

/** Opens the item or thread of a pressed notification, including the one that launched the app. */
export function useNotificationNavigation(): void {
  const { notifications } = usePlatformServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.subscribeToPress(target =>
        navigation.dispatch(state => createOpenAction(state, target)),
      ),
    [navigation, notifications],
  );
}
