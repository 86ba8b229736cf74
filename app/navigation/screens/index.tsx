import { InviteCodeScreen } from '@app/features/auth/screens/InviteCodeScreen';

import { Stack } from '../Stack';
import { businessModals, businessScreens } from './businesses';
import { inventoryModals, inventoryScreens } from './inventory';
import { messagingModals, messagingScreens } from './messaging';
import { settingsModals, settingsScreens } from './settings';

/** Registered in every stack, so that each opens above the screen that links to it. */
export const sharedScreens = (
  <>
    {inventoryScreens}
    {businessScreens}
    {messagingScreens}
    {settingsScreens}
  </>
);

/** Registered in the root stack, so that they cover the tab bar. */
export const modalScreens = (
  <Stack.Group screenOptions={{ presentation: 'modal' }}>
    {inventoryModals}
    {businessModals}
    {messagingModals}
    {settingsModals}
    <Stack.Screen name="InviteCode" component={InviteCodeScreen} />
  </Stack.Group>
);
