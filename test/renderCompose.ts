import { screen, waitFor } from '@testing-library/react-native';

import { ComposeRequestScreen } from '@app/features/messaging/screens/ComposeRequestScreen';
import { ItemPickerScreen } from '@app/features/messaging/screens/ItemPickerScreen';

import { buildBusiness } from './factories/businesses';
import { buildItem } from './factories/records';
import { startFakeMessaging } from './fakeMessaging';
import { pressButton } from './interactions';
import { renderScreen } from './render';

const business = buildBusiness({ categories: ['computer'] });
export const laptop = buildItem({
  modelNumber: 'X13',
  serialNumber: 'PF-4K2L9',
  conditionNotes: 'The screen flickers',
});
const bike = buildItem({
  name: 'Road bike',
  category: 'bike',
  fixPriority: 'fix_now',
  conditionNotes: 'Gears slip',
});

/** Opens a request to a computer business, for which `laptop` is the default item. */
export async function renderCompose({
  params = {},
  serverData = {},
  ...options
} = {}) {
  const messaging = await startFakeMessaging({ threads: [], ...serverData });
  messaging.api.on('get', '/businesses/{business_id}', () => business);
  const result = await renderScreen(ComposeRequestScreen, {
    ...messaging,
    items: [bike, laptop],
    params: { businessId: business.id, ...params },
    screens: { ItemPicker: ItemPickerScreen, Thread: () => null },
    ...options,
  });
  await screen.findByLabelText('Notes');

  async function sendRequest() {
    const { messages } = messaging.server;
    const expectedCount = messages.length + 1;
    await pressButton('Send');
    await waitFor(() => expect(messages).toHaveLength(expectedCount));
    const [{ body: thread }] = messaging.api.getRequests(
      'put',
      '/threads/{id}',
    );
    return { thread, message: messages.at(-1) };
  }
  return { ...result, sendRequest };
}
