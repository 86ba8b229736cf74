import { act, screen } from '@testing-library/react-native';

import { saveItem } from '@app/data/inventory';
import {
  buildItemSnapshot,
  buildThread,
  THREAD_ID,
} from '@test/factories/messaging';
import { buildItem } from '@test/factories/records';
import { installSocketSafeTimers } from '@test/fakeMessaging';
import { fillField, pressButton } from '@test/interactions';
import { laptop, renderCompose } from '@test/renderCompose';

beforeEach(installSocketSafeTimers);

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
