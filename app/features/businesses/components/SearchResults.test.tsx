import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createSearchApi,
  getLastSearchQuery,
  renderFindRepair,
  renderSearchResults,
} from '@test/businesses';
import {
  buildBusinessPage,
  buildNearbyBusiness,
} from '@test/factories/businesses';
import { buildThread } from '@test/factories/messaging';
import { createFakeApi, respondWithError } from '@test/fakeApi';
import { pressButton, pressControl } from '@test/interactions';

const rejectRequest = respondWithError(400, 'server_error');

function buildLastPage() {
  return buildBusinessPage([buildNearbyBusiness({ name: 'Borough Spokes' })]);
}

function createPagedApi(handleNextPage) {
  const api = createFakeApi();
  const firstPage = buildBusinessPage([buildNearbyBusiness()], {
    nextCursor: 'next',
  });
  api.on('get', '/businesses', ({ query }) =>
    query.cursor ? handleNextPage() : firstPage,
  );
  return api;
}

async function renderAfterFailedRefetch() {
  const view = await renderSearchResults();
  view.api.on('get', '/businesses', rejectRequest);
  await act(() => fireEvent(screen.getByText('Nearby'), 'refresh'));
  return view;
}

describe('with results', () => {
  it.each([
    'Saffron Hill Cycles',
    '0.8 km',
    'Independent · Bikes',
    'Mon–Sat 9:00–18:00',
    'Takes messages',
  ])('shows %j in the row', async text => {
    await renderSearchResults();

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it('does not mark a business that accepts no messages', async () => {
    const api = createSearchApi([
      buildNearbyBusiness({ acceptsMessages: false }),
    ]);

    await renderSearchResults({ api });

    await screen.findByText('Saffron Hill Cycles');
    expect(screen.queryByText('Takes messages')).not.toBeOnTheScreen();
  });

  it('marks a business that the user has a thread with', async () => {
    const business = buildNearbyBusiness();
    const api = createSearchApi([business]);
    const threads = [buildThread({ businessId: business.id })];
    api.on('get', '/threads', () => ({ threads, nextCursor: null }));

    await renderSearchResults({ api });

    expect(await screen.findByText('Already asked')).toBeOnTheScreen();
  });

  it('highlights the row of the chosen pin', async () => {
    const api = createSearchApi([
      buildNearbyBusiness(),
      buildNearbyBusiness({ name: 'Borough Spokes' }),
    ]);
    await renderSearchResults({ api });

    await pressButton('Map pin: Borough Spokes');

    expect(
      screen.getByRole('button', { name: 'Borough Spokes' }),
    ).toBeSelected();
  });
});

describe('next page', () => {
  it('loads at the end of the list', async () => {
    await renderSearchResults({ api: createPagedApi(buildLastPage) });

    expect(await screen.findByText('Borough Spokes')).toBeOnTheScreen();
  });

  it('is reported under the loaded results when it fails', async () => {
    await renderSearchResults({ api: createPagedApi(rejectRequest) });

    expect(await screen.findByText('Couldn’t load more.')).toBeOnTheScreen();
    expect(screen.getByText('Saffron Hill Cycles')).toBeOnTheScreen();
  });

  it('loads on Try again', async () => {
    const handleNextPage = jest
      .fn(buildLastPage)
      .mockImplementationOnce(rejectRequest);
    await renderSearchResults({ api: createPagedApi(handleNextPage) });

    await pressButton('Try again');

    expect(await screen.findByText('Borough Spokes')).toBeOnTheScreen();
  });
});

describe('after a failed refetch', () => {
  it('shows the cached results with their age', async () => {
    await renderAfterFailedRefetch();

    expect(
      await screen.findByText(
        'Couldn’t update. This is from a few seconds ago.',
      ),
    ).toBeOnTheScreen();
    expect(screen.getByText('Saffron Hill Cycles')).toBeOnTheScreen();
  });

  it('updates the results on Try again', async () => {
    const { api } = await renderAfterFailedRefetch();
    api.on('get', '/businesses', buildLastPage);

    await pressButton('Try again');

    expect(await screen.findByText('Borough Spokes')).toBeOnTheScreen();
  });
});

describe('without results', () => {
  it('says that no business is nearby', async () => {
    await renderSearchResults({ api: createSearchApi([]) });

    expect(
      screen.getByText(
        'No repair businesses for this category nearby yet — check back soon.',
      ),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Search within 50 km', { radius: '50' }],
    ['Include chains', { includeChains: 'true' }],
  ])('offers %j', async (label, expectedQuery) => {
    const { api } = await renderSearchResults({ api: createSearchApi([]) });

    await pressButton(label);

    await waitFor(() =>
      expect(getLastSearchQuery(api)).toMatchObject(expectedQuery),
    );
  });

  it('offers no wider radius at 50 km', async () => {
    await renderSearchResults({ api: createSearchApi([]) });

    await pressButton('Search within 50 km');

    await screen.findByText('Nothing within 50 km');
    expect(screen.queryByText('Search within 50 km')).not.toBeOnTheScreen();
  });

  it('repeats a failed search on Try again', async () => {
    const { api } = await renderSearchResults();
    api.on('get', '/businesses', rejectRequest);
    await pressControl('radio', 'Bikes');
    await screen.findByText('Couldn’t load this');
    api.on('get', '/businesses', () =>
      buildBusinessPage([buildNearbyBusiness()]),
    );

    await pressButton('Try again');

    expect(await screen.findByText('Saffron Hill Cycles')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  it('shows the last list with its age after a restart', async () => {
    const { services, stop } = await renderSearchResults();
    await waitFor(
      () =>
        expect([...services.keyValueStorage.entries.values()].join()).toContain(
          'Saffron',
        ),
      { timeout: 5000 },
    );
    screen.unmount();
    stop();

    await renderFindRepair({ services, isOnline: false });

    expect(await screen.findByText('Saffron Hill Cycles')).toBeOnTheScreen();
    expect(
      screen.getByText('You’re offline. Updated a few seconds ago.'),
    ).toBeOnTheScreen();
  });

  it('offers the last list for a search that is not cached', async () => {
    const { services } = await renderSearchResults();
    act(() => services.network.setOnline(false));
    await pressControl('radio', 'Computers');

    await pressButton('Show my last search');

    expect(await screen.findByText('Saffron Hill Cycles')).toBeOnTheScreen();
  });

  it('runs a paused search on reconnect', async () => {
    const { services } = await renderSearchResults();
    act(() => services.network.setOnline(false));
    await pressControl('radio', 'Computers');
    await screen.findByText(/will load when you’re back online/);

    await act(async () => services.network.setOnline(true));

    expect(await screen.findByText('Saffron Hill Cycles')).toBeOnTheScreen();
  });

  it('opens the profile of a listed business', async () => {
    const { services } = await renderSearchResults();
    act(() => services.network.setOnline(false));

    await pressButton('Saffron Hill Cycles');

    expect(
      await screen.findByText('Servicing and wheel building.'),
    ).toBeOnTheScreen();
  });
});
