import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { saveItem } from '@app/data/inventory';
import { selectUnsentMessageCount } from '@app/data/messaging/slice';
import { buildBusiness } from '@test/factories/businesses';
import {
  buildItemSnapshot,
  buildThread,
  THREAD_ID,
} from '@test/factories/messaging';
import { buildItem, buildPhoto } from '@test/factories/records';
import {
  installSocketSafeTimers,
  startFakeMessaging,
} from '@test/fakeMessaging';
import { fillField, pressButton, setSwitch } from '@test/interactions';
import { renderScreen } from '@test/render';

import { ComposeRequestScreen } from './ComposeRequestScreen';
import { ItemPickerScreen } from './ItemPickerScreen';
import { ThreadScreen } from './ThreadScreen';

const business = buildBusiness({ categories: ['computer'] });
const laptop = buildItem({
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

async function renderCompose({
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

beforeEach(installSocketSafeTimers);

describe('message', () => {
  it('is the condition notes followed by the typed notes', async () => {
    const { sendRequest } = await renderCompose();
    await fillField('Notes', 'Since Monday.');

    const { message } = await sendRequest();

    expect(message.body).toBe('The screen flickers. Since Monday.');
  });

  it('is queued once after a double tap on Send', async () => {
    const { store, services } = await renderCompose();
    act(() => services.network.setOnline(false));
    const sendButton = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(sendButton);
      fireEvent.press(sendButton);
    });

    expect(selectUnsentMessageCount(store.getState())).toBe(1);
  });

  it('opens as a thread at once when it is sent offline', async () => {
    const { services } = await renderCompose({
      screens: { Thread: ThreadScreen },
    });
    act(() => services.network.setOnline(false));

    await pressButton('Send');

    expect(
      await screen.findByLabelText('You: The screen flickers'),
    ).toBeVisible();
    expect(screen.getByText('Waiting for a connection')).toBeVisible();
  });

  it.each([
    ['no text', ' ', '', /Say what’s wrong/],
    [
      '2,001 characters',
      `${'a'.repeat(999)}.`,
      'b'.repeat(1000),
      /up to 2,000 characters together/,
    ],
  ])('is refused with %s', async (_name, issue, notes, expectedError) => {
    await renderCompose();
    await fillField('What’s wrong', issue);
    await fillField('Notes', notes);

    await pressButton('Send');

    expect(await screen.findByText(expectedError)).toBeVisible();
  });

  it('loses its length error once the issue is shortened', async () => {
    await renderCompose();
    await fillField('What’s wrong', 'a'.repeat(2001));
    await pressButton('Send');

    await fillField('What’s wrong', 'No sound');

    expect(screen.queryByText(/characters together/)).not.toBeOnTheScreen();
  });

  it('stays in the form when storage is full', async () => {
    const { services } = await renderCompose();
    await fillField('Notes', 'Since Monday.');
    services.keyValueStorage.setFull(true);

    await pressButton('Send');

    expect(await screen.findByText(/Free up some space/)).toBeVisible();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Since Monday.');
  });
});

it('leaves only the Messages tab under the new thread', async () => {
  const { navigation, sendRequest } = await renderCompose();

  await sendRequest();

  expect(navigation.getRootState().routes).toMatchObject([
    { name: 'Tabs', params: { screen: 'MessagesTab' } },
    { name: 'Thread' },
  ]);
});

describe('sharing', () => {
  it('sends no serial number, contact detail or receipt by default', async () => {
    const { sendRequest } = await renderCompose({
      photos: [buildPhoto({ itemId: laptop.id, kind: 'receipt' })],
    });

    const { thread, message } = await sendRequest();

    expect(thread).toMatchObject({
      sharePhone: false,
      shareEmail: false,
      includeSerial: false,
      itemSnapshot: { serialNumber: null },
    });
    expect(message.photoIds).toEqual([]);
  });

  it('sends the serial number once it is included', async () => {
    const { sendRequest } = await renderCompose();
    await setSwitch('Include serial number', true);

    const { thread } = await sendRequest();

    expect(thread).toMatchObject({
      includeSerial: true,
      itemSnapshot: { serialNumber: 'PF-4K2L9' },
    });
  });

  it('sends a receipt once it is attached', async () => {
    const { sendRequest } = await renderCompose({
      photos: [buildPhoto({ itemId: laptop.id, kind: 'receipt' })],
    });
    await pressButton('Attach receipt');

    const { message } = await sendRequest();

    expect(message.photoIds).toHaveLength(1);
  });

  it('names the shared contact details in the footer', async () => {
    await renderCompose();

    await setSwitch('Share my e-mail', true);
    await setSwitch('Share my phone', true);
    await fillField('Phone number (saved to your profile)', '07400 123456');

    expect(
      screen.getByText(/on \+44 7400 123456 or sam@example\.com/),
    ).toBeVisible();
  });

  it('refuses to share a phone without a valid number', async () => {
    await renderCompose();
    await setSwitch('Share my phone', true);

    await pressButton('Send');

    expect(await screen.findByText(/Enter a valid phone number/)).toBeVisible();
  });
});

describe('item', () => {
  it('is required', async () => {
    await renderCompose({ items: [] });

    await pressButton('Send');

    expect(await screen.findByText(/Choose the item that needs/)).toBeVisible();
  });

  it('can be searched for in the picker', async () => {
    await renderCompose();
    await pressButton(/Laptop/);

    await fillField('Search your items', 'road');

    expect(screen.getByText('Road bike')).toBeOnTheScreen();
    expect(screen.queryByText('Laptop')).not.toBeOnTheScreen();
  });

  it('refills the issue when it changes', async () => {
    await renderCompose();
    await pressButton(/Laptop/);

    await pressButton(/Road bike/);

    expect(screen.getByLabelText('What’s wrong')).toHaveDisplayValue(
      'Gears slip',
    );
  });

  it('can be added from the picker without losing the draft', async () => {
    const { store, navigation } = await renderCompose();
    await fillField('What’s wrong', 'It will not charge');
    await pressButton(/Laptop/);
    await pressButton('Add a new item');
    const item = buildItem({
      id: navigation.getCurrentRoute().params.newItemId,
      name: 'Tablet',
    });

    await act(() => store.dispatch(saveItem({ item })));
    await act(async () => navigation.goBack());

    expect(screen.getByRole('button', { name: /Tablet/ })).toBeVisible();
    expect(screen.getByLabelText('What’s wrong')).toHaveDisplayValue(
      'It will not charge',
    );
  });
});

describe('asking another business', () => {
  function renderReusedRequest(options = {}) {
    const thread = buildThread({
      itemId: laptop.id,
      itemSnapshot: buildItemSnapshot({
        name: 'Laptop',
        modelNumber: 'X13',
        serialNumber: 'PF-4K2L9',
        issue: 'No sound',
      }),
      sharedEmail: 'sam@example.com',
    });
    const message = {
      senderRole: 'owner',
      body: 'No sound. Since Monday.',
      photoIds: ['photo-1'],
    };
    return renderCompose({
      params: { itemId: laptop.id, sourceThreadId: THREAD_ID },
      serverData: { threads: [thread], messages: [message] },
      ...options,
    });
  }

  it('reuses the text and photos of the request', async () => {
    await renderReusedRequest();

    expect(screen.getByLabelText('What’s wrong')).toHaveDisplayValue(
      'No sound',
    );
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Since Monday.');
    expect(screen.getByText('Photos · 1 of 6')).toBeVisible();
  });

  it('starts with every sharing switch off', async () => {
    await renderReusedRequest();

    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(3);
  });

  it('sends the snapshot of a deleted item without its serial number', async () => {
    const { sendRequest } = await renderReusedRequest({ items: [] });
    await pressButton('Remove photo 1');

    const { thread } = await sendRequest();

    expect(thread.itemSnapshot).toMatchObject({
      name: 'Laptop',
      modelNumber: 'X13',
      serialNumber: null,
    });
  });
});
