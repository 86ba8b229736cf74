import { act, screen } from '@testing-library/react-native';

import type { Business } from '@app/domain/businesses';
import { buildBusiness } from '@test/factories/businesses';
import { buildUser } from '@test/factories/records';
import { createFakeApi, FakeApiError } from '@test/fakeApi';
import {
  fillField,
  pressButton,
  pressControl,
  setSwitch,
} from '@test/interactions';
import { renderScreen } from '@test/render';

import { ListingFormScreen } from './ListingFormScreen';
import { ListingScreen } from './ListingScreen';

const PATH = '/businesses/{business_id}';

function renderListing(overrides?: Partial<Business>) {
  const business = buildBusiness(overrides);
  const api = createFakeApi();
  api.on('get', PATH, () => business);
  api.on('patch', PATH, ({ body }) => Object.assign(business, body));
  return renderScreen(ListingScreen, {
    api,
    user: buildUser({ role: 'business', businessId: business.id }),
    screens: { ListingForm: ListingFormScreen },
  });
}

async function renderListingForm() {
  const view = await renderListing();
  await pressButton('Edit');
  await screen.findByLabelText('Shop name');
  return view;
}

function findPauseSwitch() {
  return screen.findByRole('switch', { name: 'Pause new requests' });
}

describe('Listing', () => {
  it('pauses new requests', async () => {
    const { api } = await renderListing();

    await setSwitch('Pause new requests', true);

    await screen.findByRole('switch', { checked: true, disabled: false });
    expect(api.getRequests('patch', PATH)).toMatchObject([
      { body: { isPaused: true } },
    ]);
  });

  it('restores the switch when pausing fails', async () => {
    const { services } = await renderListing();
    const pauseSwitch = await findPauseSwitch();
    act(() => services.network.setOnline(false));

    await setSwitch('Pause new requests', true);

    await screen.findByText(/Check your connection/);
    expect(pauseSwitch).not.toBeChecked();
  });

  it('says when the operator has hidden the listing', async () => {
    await renderListing({ active: false });

    expect(await screen.findByText(/hidden from customers/)).toBeOnTheScreen();
  });
});

describe('ListingForm', () => {
  it('shows a saved change in the listing', async () => {
    await renderListingForm();
    await fillField('Shop name', 'Hill Cycles');

    await pressButton('Save');

    expect(
      await screen.findByRole('heading', { name: 'Hill Cycles' }),
    ).toBeOnTheScreen();
  });

  it('saves an added category', async () => {
    const { api } = await renderListingForm();
    await pressControl('checkbox', 'Phones');

    await pressButton('Save');

    await screen.findByText('What customers see');
    expect(api.getRequests('patch', PATH)).toMatchObject([
      { body: { categories: ['bike', 'phone'] } },
    ]);
  });

  it('shows a change that other staff saved since the listing loaded', async () => {
    const { api } = await renderListing();
    await findPauseSwitch();
    api.on('get', PATH, () => buildBusiness({ address: '1 New Street' }));

    await pressButton('Edit');

    expect(await screen.findByDisplayValue('1 New Street')).toBeOnTheScreen();
  });

  it('sends only the changed fields', async () => {
    const { api } = await renderListingForm();
    await fillField('Description', 'Wheel building.');

    await pressButton('Save');

    expect(api.getRequests('patch', PATH)[0].body).toEqual({
      description: 'Wheel building.',
    });
  });

  it('requires a name', async () => {
    await renderListingForm();
    await fillField('Shop name', ' ');

    await pressButton('Save');

    expect(
      await screen.findByText('Enter your shop’s name.'),
    ).toBeOnTheScreen();
  });

  it('requires a category', async () => {
    await renderListingForm();
    await pressControl('checkbox', 'Bikes');

    await pressButton('Save');

    expect(
      await screen.findByText('Choose at least one category.'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['phone', /Enter a full phone number/],
    ['website', /Enter a web address/],
  ])('explains a %s that the server refuses', async (field, message) => {
    const { api } = await renderListingForm();
    api.on('patch', PATH, () =>
      Response.json({ detail: [{ loc: ['body', field] }] }, { status: 422 }),
    );

    await pressButton('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('keeps an unknown postcode in its field', async () => {
    const { api } = await renderListingForm();
    api.on('patch', PATH, () => {
      throw new FakeApiError(404, 'postcode_not_found');
    });
    await fillField('Postcode', 'ZZ9 9ZZ');

    await pressButton('Save');

    await screen.findByText('We don’t know that postcode.');
    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue('ZZ9 9ZZ');
  });
});
