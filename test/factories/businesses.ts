import { v4 as createUuid } from 'uuid';

import type {
  Business,
  BusinessPage,
  NearbyBusiness,
} from '@app/domain/businesses';

export function buildBusiness(overrides: Partial<Business> = {}): Business {
  return {
    id: createUuid(),
    name: 'Saffron Hill Cycles',
    categories: ['bike'],
    lat: 51.5207,
    lng: -0.1069,
    postcode: 'EC1N 8QP',
    address: '12 Saffron Hill',
    hoursText: 'Mon–Sat 9:00–18:00',
    description: 'Servicing and wheel building.',
    phone: '+442079460123',
    website: 'https://www.saffronhill.example/repairs',
    isIndependent: true,
    isPaused: false,
    active: true,
    hasStaff: true,
    acceptsMessages: true,
    ...overrides,
  };
}

export function buildNearbyBusiness(
  overrides: Partial<NearbyBusiness> = {},
): NearbyBusiness {
  return { ...buildBusiness(), distanceKm: 0.8, ...overrides };
}

export function buildBusinessPage(
  businesses: NearbyBusiness[],
  overrides: Partial<BusinessPage> = {},
): BusinessPage {
  return {
    origin: { lat: 51.5155, lng: -0.1165 },
    postcode: 'WC2A 3BP',
    businesses,
    nextCursor: null,
    ...overrides,
  };
}
