import type { PlatformServices } from '@app/platform';

import { FakeDateControl } from './FakeDateControl';
import { FakeMapView } from './FakeMapView';
import {
  createHeadlessFakeServices,
  type FakeServiceOptions,
  type HeadlessFakeServices,
} from './headless';

export type FakeServices = HeadlessFakeServices & PlatformServices;

/** In-memory services. Passing them to a second app simulates a restart. */
export function createFakeServices(options?: FakeServiceOptions): FakeServices {
  return {
    ...createHeadlessFakeServices(options),
    DateControl: FakeDateControl,
    MapView: FakeMapView,
  };
}
