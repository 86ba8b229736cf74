import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem } from '@test/factories/records';
import { createFakeApi, respondWithError } from '@test/fakeApi';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { ExportScreen } from './ExportScreen';

it.each([
  [/Items and warranties/, '/exports/inventory.csv', 'text/csv'],
  [/Everything/, '/exports/account.zip', 'application/zip'],
])('shares %s from %s', async (buttonName, apiPath, mimeType) => {
  const { api, services } = await renderScreen(ExportScreen);
  api.on('get', apiPath, () => new Response('content'));

  await pressButton(buttonName);

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([{ mimeType }]),
  );
});

it('downloads one file after a double tap', async () => {
  const { api, services } = await renderScreen(ExportScreen);
  api.on('get', '/exports/account.zip', () => new Response('content'));
  const button = screen.getByRole('button', { name: /Everything/ });

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await waitFor(() => expect(services.sharing.sharedFiles).not.toEqual([]));
  expect(api.getRequests('get', '/exports/account.zip')).toHaveLength(1);
});

it('says that changes which failed to sync would be missing', async () => {
  const api = createFakeApi();
  api.on('put', '/sync', respondWithError(503, 'database_unavailable'));
  const { services } = await renderScreen(ExportScreen, {
    api,
    items: [buildItem({ syncState: 'local' })],
  });

  await pressButton(/Items and warranties/);

  await waitFor(() =>
    expect(services.alerts.shownAlerts).toMatchObject([
      { title: 'Some changes would be missing' },
    ]),
  );
});

it('reports a failed download', async () => {
  const { api } = await renderScreen(ExportScreen);
  api.on(
    'get',
    '/exports/account.zip',
    respondWithError(500, 'internal_error'),
  );

  await pressButton(/Everything/);

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
});
