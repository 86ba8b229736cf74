import { act, fireEvent, screen } from '@testing-library/react-native';

import { selectUnsentMessageCount } from '@app/data/messaging/slice';
import { buildPhoto } from '@test/factories/records';
import { installSocketSafeTimers } from '@test/fakeMessaging';
import { fillField, pressButton, setSwitch } from '@test/interactions';
import { laptop, renderCompose } from '@test/renderCompose';

import { ThreadScreen } from './ThreadScreen';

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

it('adds an item in the only category of the business', async () => {
  const { navigation } = await renderCompose({ items: [] });

  await pressButton(/Add your item/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ItemForm',
    params: { category: 'computer' },
  });
});
