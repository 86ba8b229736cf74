import { act, screen } from '@testing-library/react-native';

import { saveItem } from '@app/data/inventory';
import { addDays, getToday } from '@app/domain/dates';
import { queueActionSheetChoice } from '@test/actionSheet';
import { createDeferredHandler } from '@test/deferredHandler';
import { buildItem, buildWarranty } from '@test/factories/records';
import { buildPullResponse } from '@test/factories/sync';
import { createFakeApi, respondWithError } from '@test/fakeApi';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/render';

import { InventoryScreen } from './InventoryScreen';

const SEARCH_LABEL = 'Search name, model or serial';

const bike = buildItem({
  name: 'Bicycle',
  category: 'bike',
  fixPriority: 'fix_now',
});
const laptop = buildItem({
  name: 'Laptop',
  modelNumber: 'X13',
  fixPriority: 'fix_now',
});
const boots = buildItem({
  name: 'Boots',
  category: 'fashion_leather',
  fixPriority: 'fix_later',
});
const inventory = {
  items: [boots, bike, laptop],
  warranties: [
    buildWarranty({ itemId: laptop.id, endDate: addDays(getToday(), 12) }),
  ],
};

function getTitleElements() {
  return screen.queryAllByText(/^(Bicycle|Laptop|Boots)$/);
}

function getItemNames() {
  return getTitleElements().map(element => element.props.children);
}

describe('without items', () => {
  it('opens the item form from the empty state', async () => {
    const { navigation } = await renderScreen(InventoryScreen);

    await pressButton('Add');

    expect(navigation.getCurrentRoute()?.name).toBe('ItemForm');
  });

  it('shows placeholders instead of the empty state until the first sync completes', async () => {
    const api = createFakeApi();
    const pull = createDeferredHandler<ReturnType<typeof buildPullResponse>>();
    api.on('get', '/sync', pull.handleRequest);

    await renderScreen(InventoryScreen, { api, hasSynced: false });

    expect(
      screen.getByRole('progressbar', { name: 'Loading' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Add your first item')).not.toBeOnTheScreen();

    pull.respond(buildPullResponse());

    expect(await screen.findByText('Add your first item')).toBeOnTheScreen();
  });

  it('offers Try again when the first sync fails', async () => {
    const api = createFakeApi();
    api.on('get', '/sync', respondWithError(500, 'server_error'));

    await renderScreen(InventoryScreen, { api, hasSynced: false });

    expect(
      await screen.findByRole('button', { name: 'Try again' }),
    ).toBeOnTheScreen();
  });
});

describe('with items', () => {
  it('orders by priority, with an expiring warranty first', async () => {
    await renderScreen(InventoryScreen, inventory);

    expect(getItemNames()).toEqual(['Laptop', 'Bicycle', 'Boots']);
  });

  it('says when an expiring warranty ends', async () => {
    await renderScreen(InventoryScreen, inventory);

    expect(screen.getByText('Warranty ends in 12 days')).toBeOnTheScreen();
  });

  it.each([
    ['radio', 'Bikes', ['Bicycle']],
    ['checkbox', 'Fix now: 2', ['Laptop', 'Bicycle']],
    ['checkbox', 'Expiring: 1', ['Laptop']],
    ['checkbox', 'Covered: 1', ['Laptop']],
  ])('filters with the %s "%s"', async (role, name, expectedNames) => {
    await renderScreen(InventoryScreen, inventory);

    await pressControl(role, name);

    expect(getItemNames()).toEqual(expectedNames);
  });

  it('filters by the chosen priority', async () => {
    await renderScreen(InventoryScreen, inventory);
    queueActionSheetChoice('Fix later');

    await pressButton('Priority');

    expect(getItemNames()).toEqual(['Boots']);
  });

  it('searches by model number', async () => {
    await renderScreen(InventoryScreen, inventory);

    await fillField(SEARCH_LABEL, 'x13');

    expect(getItemNames()).toEqual(['Laptop']);
  });

  it('restores the list from the no-match state', async () => {
    await renderScreen(InventoryScreen, inventory);
    await fillField(SEARCH_LABEL, 'kettle (');

    await pressButton('Show all items');

    expect(getItemNames()).toHaveLength(3);
  });

  it('clears the filter when the item form is opened', async () => {
    const { navigation } = await renderScreen(InventoryScreen, inventory);
    await fillField(SEARCH_LABEL, 'x13');

    await pressButton('Add item');
    await act(async () => navigation.goBack());

    expect(getItemNames()).toHaveLength(3);
  });

  it('marks an item that has not synced', async () => {
    await renderScreen(InventoryScreen, {
      items: [buildItem({ syncState: 'local' })],
      isOnline: false,
    });

    expect(screen.getByText('Local only')).toBeOnTheScreen();
  });

  it('opens the pressed item', async () => {
    const { navigation } = await renderScreen(InventoryScreen, inventory);

    await pressButton('Boots');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ItemDetail',
      params: { itemId: boots.id },
    });
  });

  it('re-renders only the row of a saved item', async () => {
    const { store } = await renderScreen(InventoryScreen, inventory);
    // React replaces an element's props object only when its owner renders.
    const initialProps = new Set(
      getTitleElements().map(element => element.props),
    );

    await act(() =>
      store.dispatch(saveItem({ item: { ...bike, brand: 'Ribble' } })),
    );

    const renderedTitles = getTitleElements().filter(
      element => !initialProps.has(element.props),
    );
    expect(renderedTitles.map(element => element.props.children)).toEqual([
      'Bicycle',
    ]);
  });
});
