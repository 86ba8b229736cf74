import { screen } from '@testing-library/react-native';

import { selectInventoryRecords } from '@app/data/inventory/selectors';
import { createDeferredHandler } from '@test/deferredHandler';
import { buildItem } from '@test/factories/records';
import { respondWithError } from '@test/fakeApi';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';

import { ImportScreen } from './ImportScreen';

function buildPreview(overrides = {}) {
  return {
    items: [buildItem({ name: 'Kettle', importKey: 'kettle' })],
    warranties: [],
    rowErrors: [],
    ignoredColumns: [],
    ignoredSheets: [],
    ...overrides,
  };
}

async function renderWithPickedFile(previewHandler, options = {}) {
  const context = await renderScreen(ImportScreen, options);
  context.api.on('post', '/imports/preview', previewHandler);
  context.services.documents.queueFile('items.csv', 'Name\nKettle');
  await pressButton('Choose a file');
  return context;
}

it('saves nothing before the preview is confirmed', async () => {
  const { store } = await renderWithPickedFile(() => buildPreview());

  await screen.findByText('Kettle');

  expect(selectInventoryRecords(store.getState())).toEqual([]);
});

it('saves the previewed items on Import', async () => {
  const { store } = await renderWithPickedFile(() => buildPreview());

  await pressButton('Import');

  await screen.findByText('Imported 1 item.');
  expect(selectInventoryRecords(store.getState())).toMatchObject([
    { name: 'Kettle' },
  ]);
});

it('replaces the file button with the progress while it saves', async () => {
  const { services } = await renderWithPickedFile(() => buildPreview());
  const write = createDeferredHandler<void>();
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockImplementation(write.handleRequest);

  await pressButton('Import');

  expect(
    await screen.findByRole('progressbar', { name: 'Importing' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Choose another file')).not.toBeOnTheScreen();
  // A pending mutation would keep Jest from exiting.
  write.respond();
  await screen.findByText('Imported 1 item.');
});

it('shows a rejected row with its column and value', async () => {
  const rowErrors = [
    { row: 4, column: 'Price', value: 'abc', code: 'invalid_price' },
  ];

  await renderWithPickedFile(() => buildPreview({ rowErrors }));

  expect(await screen.findByText('Row 4 · Price')).toBeOnTheScreen();
  expect(
    screen.getByText('“abc” isn’t a price we can read.'),
  ).toBeOnTheScreen();
});

it('offers no import of a file that was imported before', async () => {
  await renderWithPickedFile(() => buildPreview(), {
    items: [buildItem({ importKey: 'kettle' })],
  });

  await screen.findByText('Nothing new to add');

  expect(
    screen.queryByRole('button', { name: 'Import' }),
  ).not.toBeOnTheScreen();
});

it('repeats the preview with the date order that the user selects', async () => {
  const { api } = await renderWithPickedFile(
    respondWithError(422, 'ambiguous_date_order'),
  );
  await screen.findByText('Month first');
  api.on('post', '/imports/preview', () => buildPreview());

  await pressButton(/Month first/);

  await screen.findByText('Kettle');
  expect(
    api.getRequests('post', '/imports/preview')[1].body.get('dateOrder'),
  ).toBe('month_first');
});

it('explains a file that the server cannot read', async () => {
  await renderWithPickedFile(respondWithError(422, 'header_not_found'));

  expect(await screen.findByText(/needs a “Name” column/)).toBeOnTheScreen();
});

it('removes the picked copy when the screen closes', async () => {
  const { services } = await renderWithPickedFile(() => buildPreview());
  await screen.findByText('Kettle');

  await pressButton('Cancel');

  expect(services.files.listAllPaths()).toEqual([]);
});
