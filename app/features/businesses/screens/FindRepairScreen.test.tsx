import { screen } from '@testing-library/react-native';

import {
  createSearchApi,
  getLastSearchQuery,
  renderFindRepair,
  renderSearchResults,
} from '@test/businesses';
import { buildNearbyBusiness } from '@test/factories/businesses';
import { buildItem } from '@test/factories/records';
import { pressButton, pressControl } from '@test/interactions';

it('searches independents within 25 km by default', async () => {
  const { api } = await renderSearchResults();

  expect(getLastSearchQuery(api)).toMatchObject({
    radius: '25',
    includeChains: 'false',
  });
});

it('preselects the category of the item', async () => {
  const item = buildItem({ category: 'game_console' });

  await renderSearchResults({ items: [item], params: { itemId: item.id } });

  expect(screen.getByRole('radio', { name: 'Game consoles' })).toBeChecked();
});

it('preselects the category in the route when the item is deleted', async () => {
  await renderSearchResults({
    params: { itemId: 'deleted-item', category: 'bike' },
  });

  expect(screen.getByRole('radio', { name: 'Bikes' })).toBeChecked();
});

it('starts the first search with the category of the most urgent item', async () => {
  const items = [
    buildItem({ category: 'computer', fixPriority: 'fine' }),
    buildItem({ category: 'bike', fixPriority: 'fix_later' }),
    buildItem({ category: 'other', fixPriority: 'fix_now' }),
  ];

  await renderSearchResults({ items });

  expect(screen.getByRole('radio', { name: 'Bikes' })).toBeChecked();
});

it('searches the chosen category instead of that of the item', async () => {
  const item = buildItem({ category: 'game_console' });
  const { api } = await renderSearchResults({
    items: [item],
    params: { itemId: item.id },
  });

  await pressControl('radio', 'Computers');

  await screen.findByText('Saffron Hill Cycles');
  expect(getLastSearchQuery(api)).toMatchObject({ category: 'computer' });
});

it('says why an item of category other has no search', async () => {
  const item = buildItem({ category: 'other' });

  await renderFindRepair({ items: [item], params: { itemId: item.id } });

  expect(await screen.findByText(/is filed under Other/)).toBeOnTheScreen();
});

it('passes the item through the profile to Compose request', async () => {
  const item = buildItem({ category: 'bike' });
  const business = buildNearbyBusiness();
  const api = createSearchApi([business]);
  const { navigation } = await renderSearchResults({
    api,
    items: [item],
    params: { itemId: item.id },
  });

  await pressButton(business.name);
  await pressButton('Message');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ComposeRequest',
    params: { businessId: business.id, itemId: item.id },
  });
});
