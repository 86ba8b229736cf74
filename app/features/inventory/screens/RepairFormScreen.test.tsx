import { screen } from '@testing-library/react-native';

import type { AppStore } from '@app/data/store';
import { queueActionSheetChoice } from '@test/actionSheet';
import { buildBusiness } from '@test/factories/businesses';
import { buildItem } from '@test/factories/records';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/render';

import { RepairFormScreen } from './RepairFormScreen';

const item = buildItem({ fixPriority: 'fix_now' });
const business = buildBusiness({ name: 'Saffron Hill Cycles' });

async function renderDescribedRepair(
  options?: Parameters<typeof renderScreen>[1],
) {
  const result = await renderScreen(RepairFormScreen, {
    params: { itemId: item.id },
    items: [item],
    ...options,
  });
  await fillField('What was done', 'Hinge replaced');
  return result;
}

function getRepairs(store: AppStore) {
  return Object.values(store.getState().inventory.repair);
}

it('saves a typed business while offline', async () => {
  const { store } = await renderDescribedRepair({ isOnline: false });
  await fillField('Repaired by', 'My neighbour');

  await pressButton('Save');

  expect(getRepairs(store)).toMatchObject([
    { businessName: 'My neighbour', businessId: null },
  ]);
});

it('confirms the save', async () => {
  await renderDescribedRepair();

  await pressButton('Save');

  expect(await screen.findByText('Repair saved')).toBeOnTheScreen();
});

it('links a business chosen from the directory', async () => {
  const { api, store } = await renderDescribedRepair();
  api.on('get', '/businesses/by-name', () => ({ businesses: [business] }));
  await fillField('Repaired by', 'saff');
  await pressButton('Saffron Hill Cycles');

  await pressButton('Save');

  expect(getRepairs(store)).toMatchObject([
    { businessName: business.name, businessId: business.id },
  ]);
});

it('unlinks a prefilled business when its name is edited', async () => {
  const { store } = await renderDescribedRepair({
    params: { itemId: item.id, business },
  });
  await fillField('Repaired by', 'Another shop');

  await pressButton('Save');

  expect(getRepairs(store)).toMatchObject([{ businessId: null }]);
});

it('reads a decimal comma in the cost', async () => {
  const { store } = await renderDescribedRepair();
  await fillField('Cost (GBP)', '12,34');

  await pressButton('Save');

  expect(getRepairs(store)).toMatchObject([{ cost: '12.34' }]);
});

it('attaches a photo to the repair', async () => {
  const { services, store } = await renderDescribedRepair();
  services.photos.queuePhotos(1);
  queueActionSheetChoice('Take a photo');
  await pressButton('Add photo');

  await pressButton('Save');

  expect(Object.values(store.getState().inventory.photo)).toMatchObject([
    { kind: 'repair', repairId: getRepairs(store)[0]?.id },
  ]);
});

it('marks the item as fine when the offer is accepted', async () => {
  const { services, store } = await renderDescribedRepair();
  services.alerts.queueAnswer(true);

  await pressButton('Save');

  expect(store.getState().inventory.item[item.id]?.fixPriority).toBe('fine');
});

it('keeps the priority when the offer is declined', async () => {
  const { services, store } = await renderDescribedRepair();
  services.alerts.queueAnswer(false);

  await pressButton('Save');

  expect(store.getState().inventory.item[item.id]?.fixPriority).toBe('fix_now');
});

it('does not offer Mark as fine after a partial fix', async () => {
  const { services } = await renderDescribedRepair();
  await pressControl('radio', 'Partly fixed');

  await pressButton('Save');

  expect(services.alerts.shownAlerts).toEqual([]);
});
