import { screen } from '@testing-library/react-native';

import { ThreadReportScreen } from '@app/features/messaging/screens/ThreadReportScreen';
import { ThreadScreen } from '@app/features/messaging/screens/ThreadScreen';
import { ThreadSharingScreen } from '@app/features/messaging/screens/ThreadSharingScreen';

import { THREAD_ID } from './factories/messaging';
import { renderScreen } from './render';
import type { TestStoreOptions } from './store';

/** Opens the thread `THREAD_ID` and waits until it has loaded. */
export async function renderThread(options: TestStoreOptions) {
  const result = await renderScreen(ThreadScreen, {
    params: { threadId: THREAD_ID },
    screens: {
      ThreadReport: ThreadReportScreen,
      ThreadSharing: ThreadSharingScreen,
    },
    ...options,
  });
  await screen.findByRole('button', { name: 'Conversation options' });
  return result;
}
