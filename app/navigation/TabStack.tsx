import type { StackParamList } from '@app/routes';

import { sharedScreens } from './screens';
import { Stack } from './Stack';
import { useStackOptions } from './useStackOptions';

interface TabStackProps {
  initialRouteName: keyof StackParamList;
}

export function TabStack({ initialRouteName }: TabStackProps) {
  const stackOptions = useStackOptions();

  return (
    <Stack.Navigator
      initialRouteName={initialRouteName}
      screenOptions={stackOptions}
    >
      {sharedScreens}
    </Stack.Navigator>
  );
}
