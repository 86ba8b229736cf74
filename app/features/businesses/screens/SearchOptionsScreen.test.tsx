import { screen, waitFor } from '@testing-library/react-native';

import {
  getLastSearchQuery,
  renderSearchResults,
  submitPostcode,
  UNKNOWN_POSTCODE,
} from '@test/businesses';
import { pressButton, pressControl, setSwitch } from '@test/interactions';

async function renderSearchOptions() {
  const view = await renderSearchResults();
  await pressButton(/Change search/);
  return view;
}

it('changes the postcode', async () => {
  await renderSearchOptions();

  await submitPostcode('LS1 4AP');

  expect(await screen.findByText('Near LS1 4AP')).toBeOnTheScreen();
});

it.each([
  ['', 'Enter a postcode.'],
  [UNKNOWN_POSTCODE, 'We don’t know that postcode.'],
])('stays open for the postcode %j', async (postcode, message) => {
  await renderSearchOptions();

  await submitPostcode(postcode);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it('changes the origin to the device location', async () => {
  await renderSearchOptions();
  await pressButton('Use my location');
  await screen.findByText('Using your location');

  await pressButton('Search');

  expect(await screen.findByText('Near you')).toBeOnTheScreen();
});

it('explains why the device location is unavailable', async () => {
  const { services } = await renderSearchOptions();
  services.location.setResult({ status: 'disabled' });

  await pressButton('Use my location');

  expect(await screen.findByText(/Location is switched off/)).toBeOnTheScreen();
});

it('changes the radius', async () => {
  await renderSearchOptions();
  await pressControl('radio', '50 km');

  await pressButton('Search');

  expect(
    await screen.findByRole('button', { name: /within 50 km. Change search/ }),
  ).toBeOnTheScreen();
});

it.each([
  ['Include chains', { includeChains: 'true' }],
  ['Only those that take messages', { acceptsMessages: 'true' }],
])('applies the switch %j', async (name, expectedQuery) => {
  const { api } = await renderSearchOptions();
  await setSwitch(name, true);

  await pressButton('Search');

  await waitFor(() =>
    expect(getLastSearchQuery(api)).toMatchObject(expectedQuery),
  );
});
