import { useTranslation } from 'react-i18next';

import { modalScreens, sharedScreens } from './screens';
import { Stack } from './Stack';
import { Tabs } from './Tabs';
import { useStackOptions } from './useStackOptions';

export function RootStack() {
  const { t } = useTranslation('navigation');
  const stackOptions = useStackOptions();

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen
        name="Tabs"
        component={Tabs}
        // iOS shows this title in the back button of the next screen.
        options={{ headerShown: false, title: t('back') }}
      />
      {sharedScreens}
      {modalScreens}
    </Stack.Navigator>
  );
}
