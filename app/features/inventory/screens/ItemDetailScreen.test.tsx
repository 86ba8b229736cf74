import { act, screen, waitFor } from '@testing-library/react-native';

import { deleteRecord } from '@app/data/inventory';
import { addDays, getToday } from '@app/domain/dates';
import { queueActionSheetChoice } from '@test/actionSheet';
import {
  buildItem,
  buildPhoto,
  buildRepair,
  buildWarranty,
} from '@test/factories/records';
import { pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/render';
import type { TestStoreOptions } from '@test/store';

import { ItemDetailScreen } from './ItemDetailScreen';

const item = buildItem({ serialNumber: 'PF-3K9', purchasePrice: '100' });
const itemId = item.id;

function renderDetail(options?: TestStoreOptions) {
  return renderScreen(ItemDetailScreen, {
    params: { itemId },
    items: [item],
    ...options,
  });
}

function buildWarrantyEndingIn(dayCount: number) {
  return buildWarranty({ itemId, endDate: addDays(getToday(), dayCount) });
}

it('omits empty fields', async () => {
  await renderDetail();

  expect(screen.getByText('Serial number')).toBeOnTheScreen();
  expect(screen.queryByText('Brand')).not.toBeOnTheScreen();
});

it('changes the priority with one press', async () => {
  const { store } = await renderDetail();

  await pressControl('radio', 'Fix later');

  expect(store.getState().inventory.item[itemId]?.fixPriority).toBe(
    'fix_later',
  );
});

it.each([
  [/contact the provider first/, { warranties: [buildWarrantyEndingIn(5)] }],
  [/Still under warranty/, { warranties: [buildWarrantyEndingIn(90)] }],
  [
    /last repair didn’t fix it/,
    { repairs: [buildRepair({ itemId, outcome: 'not_fixed' })] },
  ],
  [
    /more than half its price/,
    { repairs: [buildRepair({ itemId, cost: '51' })] },
  ],
])('gives the reason %s', async (expectedReason, records) => {
  await renderDetail(records);

  expect(screen.getByText(expectedReason)).toBeOnTheScreen();
});

it.each([
  [0, 'Ends today'],
  [1, '1 day left'],
  [100, '3 months left'],
  [800, '2 years left'],
])(
  'describes a warranty that ends in %i days as "%s"',
  async (dayCount, expectedText) => {
    await renderDetail({ warranties: [buildWarrantyEndingIn(dayCount)] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

it('shows the start date of a warranty that has not started', async () => {
  await renderDetail({
    warranties: [
      buildWarranty({ itemId, startDate: '2098-03-01', endDate: '2099-03-01' }),
    ],
  });

  expect(screen.getByText('Starts 1 Mar 2098')).toBeOnTheScreen();
});

it('shows the total spent on repairs', async () => {
  await renderDetail({
    repairs: [
      buildRepair({ itemId, cost: '20' }),
      buildRepair({ itemId, cost: '12.50' }),
    ],
  });

  expect(screen.getByText('£32.50')).toBeOnTheScreen();
});

it('opens the receipt of a warranty in the viewer', async () => {
  const receipt = buildPhoto({ itemId, kind: 'receipt' });
  const { navigation } = await renderDetail({
    photos: [buildPhoto({ itemId }), receipt],
    warranties: [buildWarranty({ itemId, receiptPhotoId: receipt.id })],
  });

  await pressButton('View receipt');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PhotoViewer',
    params: { photos: [{ id: receipt.id }] },
  });
});

it('shows a first photo that is added without opening the form', async () => {
  const { services } = await renderDetail();
  services.photos.queuePhotos(1);
  queueActionSheetChoice('Take a photo');

  await pressButton('Add photos');

  expect(await screen.findByText('Condition · 1 of 1')).toBeOnTheScreen();
});

it('uploads a failed photo on Retry', async () => {
  const photo = buildPhoto({
    itemId,
    remoteKey: null,
    uploadState: 'failed',
    uploadErrorCode: 'photo_quota_exceeded',
  });
  const { api } = await renderDetail({ photos: [photo] });

  await pressButton('Retry');

  await waitFor(() =>
    expect(api.getRequests('post', '/photos')).toHaveLength(1),
  );
});

it('opens Find repair for the item', async () => {
  const { navigation } = await renderDetail();

  await pressButton('Find repair');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'FindRepair',
    params: { itemId },
  });
});

it('goes back when the item is deleted', async () => {
  const { navigation, store } = await renderDetail();

  await act(() => store.dispatch(deleteRecord({ type: 'item', id: itemId })));

  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});
