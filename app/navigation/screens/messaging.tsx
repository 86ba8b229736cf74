import { ComposeRequestScreen } from '@app/features/messaging/screens/ComposeRequestScreen';
import { ItemPickerScreen } from '@app/features/messaging/screens/ItemPickerScreen';
import { MessagesScreen } from '@app/features/messaging/screens/MessagesScreen';
import { ThreadReportScreen } from '@app/features/messaging/screens/ThreadReportScreen';
import { ThreadScreen } from '@app/features/messaging/screens/ThreadScreen';
import { ThreadSharingScreen } from '@app/features/messaging/screens/ThreadSharingScreen';

import { Stack } from '../Stack';

export const messagingScreens = (
  <Stack.Screen name="Messages" component={MessagesScreen} />
);

export const messagingModals = (
  <>
    <Stack.Screen name="ComposeRequest" component={ComposeRequestScreen} />
    <Stack.Screen name="ItemPicker" component={ItemPickerScreen} />
    <Stack.Screen
      name="Thread"
      component={ThreadScreen}
      options={{ presentation: 'card', headerBackButtonDisplayMode: 'minimal' }}
    />
    <Stack.Screen name="ThreadSharing" component={ThreadSharingScreen} />
    <Stack.Screen name="ThreadReport" component={ThreadReportScreen} />
  </>
);
