import { AboutScreen } from '@app/features/settings/screens/AboutScreen';
import { DeleteAccountScreen } from '@app/features/settings/screens/DeleteAccountScreen';
import { EmailChangeScreen } from '@app/features/settings/screens/EmailChangeScreen';
import { ExportScreen } from '@app/features/settings/screens/ExportScreen';
import { ImportScreen } from '@app/features/settings/screens/ImportScreen';
import { ProfileFormScreen } from '@app/features/settings/screens/ProfileFormScreen';
import { SettingsScreen } from '@app/features/settings/screens/SettingsScreen';

import { Stack } from '../Stack';

export const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);

export const settingsModals = (
  <>
    <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
    <Stack.Screen name="EmailChange" component={EmailChangeScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
  </>
);
