import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from '@dev/services';
import {
  getLastSearchQuery,
  renderFindRepair,
  submitPostcode,
  UNKNOWN_POSTCODE,
} from '@test/businesses';
import { pressButton } from '@test/interactions';

function renderWithBlockedLocation() {
  const services = createFakeServices();
  services.permissions.setStatus('location', 'blocked');
  return renderFindRepair({ services });
}

describe('device location', () => {
  it('gives the reason before requesting the permission', async () => {
    const { services } = await renderFindRepair();

    await screen.findByText(/only used to sort shops by distance/);

    expect(services.permissions.requestedNames).toEqual([]);
  });

  it('searches around the position, rounded to 3 decimal places', async () => {
    const { api, services } = await renderFindRepair();
    services.location.setResult({
      status: 'located',
      coordinates: { lat: 53.79648, lng: -1.54785 },
    });

    await pressButton('Use my location');

    await screen.findByText('Saffron Hill Cycles');
    expect(getLastSearchQuery(api)).toMatchObject({
      lat: '53.796',
      lng: '-1.548',
    });
  });

  it.each([
    ['denied', /isn’t allowed to use your location/],
    ['blocked', /allow location for Fixfolio in Settings/],
    ['disabled', /Location is switched off/],
    ['timeout', /couldn’t find your location in time/],
  ] as const)(
    'explains the status %s and asks for a postcode',
    async (status, message) => {
      const { services } = await renderFindRepair();
      services.location.setResult({ status });

      await pressButton('Use my location');

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(screen.getByText(/Enter a postcode to see/)).toBeOnTheScreen();
    },
  );

  it('offers the system settings when the permission is blocked', async () => {
    const { services } = await renderWithBlockedLocation();

    await pressButton('Open Settings');

    expect(services.permissions.hasOpenedSettings()).toBe(true);
  });

  it('searches on returning from the settings with the permission', async () => {
    const { services } = await renderWithBlockedLocation();
    await pressButton('Open Settings');
    act(() => services.appState.setForeground(false));
    services.permissions.setStatus('location', 'granted');

    act(() => services.appState.setForeground(true));

    expect(await screen.findByText('Saffron Hill Cycles')).toBeOnTheScreen();
  });
});

describe('postcode', () => {
  it('shows the postcode as the server formats it', async () => {
    await renderFindRepair();

    await submitPostcode('ls1 4ap');

    expect(await screen.findByText('Near LS1 4AP')).toBeOnTheScreen();
  });

  it('lists the results with one request', async () => {
    const { api } = await renderFindRepair();

    await submitPostcode('ls1 4ap');

    await screen.findByText('Saffron Hill Cycles');
    expect(api.getRequests('get', '/businesses')).toHaveLength(1);
  });

  it.each([
    [' ', 'Enter a postcode.'],
    [UNKNOWN_POSTCODE, 'We don’t know that postcode.'],
  ])('refuses %j and keeps it in the field', async (postcode, message) => {
    await renderFindRepair();

    await submitPostcode(postcode);

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Postcode')).toHaveDisplayValue(postcode);
  });
});
