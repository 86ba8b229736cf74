import { screen } from '@testing-library/react-native';

import type { NearbyBusiness } from '@app/domain/businesses';
import { BusinessProfileScreen } from '@app/features/businesses/screens/BusinessProfileScreen';
import { FindRepairScreen } from '@app/features/businesses/screens/FindRepairScreen';
import { SearchOptionsScreen } from '@app/features/businesses/screens/SearchOptionsScreen';

import { buildBusinessPage, buildNearbyBusiness } from './factories/businesses';
import { createFakeApi, type FakeApi, FakeApiError } from './fakeApi';
import { fillField, pressButton } from './interactions';
import { renderScreen } from './render';

export const UNKNOWN_POSTCODE = 'ZZ9 9ZZ';

/** Returns `businesses` for every search, except a search for `UNKNOWN_POSTCODE`. */
export function createSearchApi(
  businesses: NearbyBusiness[] = [buildNearbyBusiness()],
): FakeApi {
  const api = createFakeApi();
  api.on('get', '/businesses', ({ query }) => {
    if (query.postcode === UNKNOWN_POSTCODE) {
      throw new FakeApiError(404, 'postcode_not_found');
    }
    return buildBusinessPage(businesses, {
      postcode: query.postcode?.toUpperCase() ?? null,
    });
  });
  return api;
}

export function getLastSearchQuery(
  api: FakeApi,
): Record<string, string> | undefined {
  return api.getRequests('get', '/businesses').at(-1)?.query;
}

export function renderFindRepair(
  options: Parameters<typeof renderScreen>[1] = {},
) {
  return renderScreen(FindRepairScreen, {
    api: createSearchApi(),
    screens: {
      SearchOptions: SearchOptionsScreen,
      BusinessProfile: BusinessProfileScreen,
    },
    ...options,
  });
}

export async function submitPostcode(postcode: string): Promise<void> {
  await screen.findByLabelText('Postcode');
  await fillField('Postcode', postcode);
  await pressButton('Search');
}

/** Renders Find repair and searches near WC2A 3BP. */
export async function renderSearchResults(
  options?: Parameters<typeof renderFindRepair>[0],
) {
  const view = await renderFindRepair(options);
  await submitPostcode('WC2A 3BP');
  await screen.findByText('Near WC2A 3BP');
  return view;
}
