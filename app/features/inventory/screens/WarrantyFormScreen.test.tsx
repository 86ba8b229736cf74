import { fireEvent, screen } from '@testing-library/react-native';

import type { AppStore } from '@app/data/store';
import { createFakeServices } from '@dev/services';
import {
  buildItem,
  buildPhoto,
  buildUser,
  buildWarranty,
} from '@test/factories/records';
import { fillField, pressButton, pressControl } from '@test/interactions';
import { renderScreen } from '@test/render';
import type { TestStoreOptions } from '@test/store';

import { WarrantyFormScreen } from './WarrantyFormScreen';

const item = buildItem({ brand: 'Lenovo', purchaseDate: '2024-02-29' });
const warranty = buildWarranty({
  itemId: item.id,
  startDate: '2024-03-01',
  endDate: '2099-03-31',
  reminder: true,
});

function renderNewForm(options?: TestStoreOptions) {
  return renderScreen(WarrantyFormScreen, {
    params: { itemId: item.id },
    items: [item],
    ...options,
  });
}

function renderEditForm(options?: TestStoreOptions) {
  return renderScreen(WarrantyFormScreen, {
    params: { itemId: item.id, warrantyId: warranty.id },
    items: [item],
    warranties: [warranty],
    ...options,
  });
}

function getWarranties(store: AppStore) {
  return Object.values(store.getState().inventory.warranty);
}

it('defaults the provider to the brand', async () => {
  await renderNewForm();

  expect(screen.getByLabelText('Provider')).toHaveDisplayValue('Lenovo');
});

describe('term', () => {
  it('defaults to 12 months from the purchase date', async () => {
    const { store } = await renderNewForm();

    await pressButton('Save');

    expect(getWarranties(store)).toMatchObject([
      {
        startDate: '2024-02-29',
        endDate: '2025-02-28',
        lengthMonths: 12,
      },
    ]);
  });

  it('saves a lifetime warranty without an end date', async () => {
    const { store } = await renderNewForm();
    await pressControl('radio', 'Lifetime');

    await pressButton('Save');

    expect(getWarranties(store)).toMatchObject([
      { endDate: null, lengthMonths: null },
    ]);
  });

  it.each(['', '0', '1.5', '1201', 'two'])(
    'rejects a length of "%s" months',
    async text => {
      await renderNewForm();
      await fillField('Length in months', text);

      await pressButton('Save');

      expect(screen.getByRole('alert')).toHaveTextContent(
        /whole number of months/,
      );
    },
  );

  it('accepts an end date equal to the start date', async () => {
    const { store } = await renderEditForm();
    await fillField('Ends', '2024-03-01');

    await pressButton('Save');

    expect(getWarranties(store)).toMatchObject([{ endDate: '2024-03-01' }]);
  });

  it('rejects an end date before the start date', async () => {
    const { store } = await renderEditForm();
    await fillField('Ends', '2024-02-29');

    await pressButton('Save');

    expect(
      screen.getByText('The end date can’t be before the start date.'),
    ).toBeOnTheScreen();
    expect(getWarranties(store)).toEqual([warranty]);
  });

  it('clears the end date error when the start date is corrected', async () => {
    await renderEditForm();
    await fillField('Ends', '2024-02-29');
    await pressButton('Save');

    await fillField('Starts', '2023-02-28');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('reminder', () => {
  it('gives the date of the reminder', async () => {
    await renderEditForm();

    expect(
      screen.getByText(/remind you on 1 Mar 2099 at 09:00/),
    ).toBeOnTheScreen();
  });

  it('toggles when the label of the switch is pressed', async () => {
    await renderEditForm();

    fireEvent.press(
      screen.getByText('Remind me', { includeHiddenElements: true }),
    );

    expect(await screen.findByRole('switch')).not.toBeChecked();
  });

  it('says that it is too late for a reminder', async () => {
    await renderNewForm();

    expect(screen.getByText(/has already passed/)).toBeOnTheScreen();
  });

  it('says that reminders are off in the settings', async () => {
    await renderEditForm({
      user: buildUser({ warrantyRemindersEnabled: false }),
    });

    expect(screen.getByText(/off in the Settings tab/)).toBeOnTheScreen();
  });

  it('offers the system settings when notifications are blocked', async () => {
    const services = createFakeServices();
    services.permissions.setStatus('notifications', 'blocked');
    await renderEditForm({ services });

    await pressButton('Open Settings');

    expect(services.permissions.hasOpenedSettings()).toBe(true);
  });

  it('requests the permission when a reminder is saved', async () => {
    const { services } = await renderEditForm();

    await pressButton('Save');

    expect(services.permissions.requestedNames).toEqual(['notifications']);
  });

  it('requests no permission for a warranty that has ended', async () => {
    const { services } = await renderNewForm();

    await pressButton('Save');

    expect(services.permissions.requestedNames).toEqual([]);
  });
});

describe('receipt', () => {
  const conditionPhoto = buildPhoto({ itemId: item.id, kind: 'condition' });
  const receiptPhoto = buildPhoto({ itemId: item.id, kind: 'receipt' });

  it('attaches any photo of the item', async () => {
    const { store } = await renderNewForm({ photos: [conditionPhoto] });
    await pressButton('Attach the item’s photo 1');

    await pressButton('Save');

    expect(getWarranties(store)).toMatchObject([
      { receiptPhotoId: conditionPhoto.id },
    ]);
  });

  it('lists the receipts of the item before its other photos', async () => {
    const { store } = await renderNewForm({
      photos: [conditionPhoto, receiptPhoto],
    });
    await pressButton('Attach the item’s photo 1');

    await pressButton('Save');

    expect(getWarranties(store)).toMatchObject([
      { receiptPhotoId: receiptPhoto.id },
    ]);
  });
});
