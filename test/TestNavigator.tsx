import { type ComponentType, type ReactNode, useEffect, useState } from 'react';
import {
  type InitialState,
  type NavigationAction,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';

import { Stack } from '@app/navigation/Stack';
import type { StackParamList } from '@app/routes';

export type Screen = (props: never) => ReactNode;

interface TestNavigatorProps {
  navigation: NavigationContainerRefWithCurrent<StackParamList>;
  initialState: InitialState;
  screens: Record<string, Screen>;
}

function EmptyScreen() {
  return null;
}

/** A stack of `screens`. Navigating to any other route registers an empty screen for it. */
export function TestNavigator({
  navigation,
  initialState,
  screens,
}: TestNavigatorProps) {
  const [registeredScreens, setRegisteredScreens] = useState({
    Tabs: EmptyScreen,
    ...screens,
  });
  const [unhandledAction, setUnhandledAction] = useState<NavigationAction>();

  function handleUnhandledAction(action: NavigationAction) {
    const { name } = (action.payload ?? {}) as { name?: string };
    if (name === undefined || name in registeredScreens) {
      throw new Error(`No navigator handled ${JSON.stringify(action)}`);
    }
    setRegisteredScreens({ ...registeredScreens, [name]: EmptyScreen });
    setUnhandledAction(action);
  }

  useEffect(() => {
    if (unhandledAction) {
      navigation.dispatch(unhandledAction);
    }
  }, [navigation, unhandledAction]);

  return (
    <NavigationContainer
      ref={navigation}
      initialState={initialState}
      onUnhandledAction={handleUnhandledAction}
    >
      <Stack.Navigator>
        {Object.entries(registeredScreens).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name as keyof StackParamList}
            component={component as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
