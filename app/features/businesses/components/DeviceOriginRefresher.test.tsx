import { act, screen, waitFor } from '@testing-library/react-native';

import { getLastSearchQuery, renderFindRepair } from '@test/businesses';
import { pressButton } from '@test/interactions';

async function renderBackgroundedResults() {
  const view = await renderFindRepair();
  await pressButton('Use my location');
  await screen.findByText('Saffron Hill Cycles');
  await act(async () => view.services.appState.setForeground(false));
  return view;
}

it('searches around the new position on returning to the foreground', async () => {
  const { api, services } = await renderBackgroundedResults();
  services.location.setResult({
    status: 'located',
    coordinates: { lat: 53.8, lng: -1.5 },
  });

  await act(async () => services.appState.setForeground(true));

  await waitFor(() =>
    expect(getLastSearchQuery(api)).toMatchObject({ lat: '53.8' }),
  );
});

it('reports that the position is no longer available', async () => {
  const { services } = await renderBackgroundedResults();
  services.location.setResult({ status: 'disabled' });

  await act(async () => services.appState.setForeground(true));

  expect(await screen.findByText(/where you last searched/)).toBeOnTheScreen();
});

it('does not request a revoked permission again', async () => {
  const { services } = await renderBackgroundedResults();
  const requestCount = services.permissions.requestedNames.length;
  services.permissions.setStatus('location', 'denied');

  await act(async () => services.appState.setForeground(true));

  await screen.findByText(/where you last searched/);
  expect(services.permissions.requestedNames).toHaveLength(requestCount);
});
