import { createDataLayer, type DataLayer } from '@app/data/store';
import type { User } from '@app/domain/records';
import { createFakeServices, type FakeServices } from '@dev/services';
import { createFakeTransport } from '@dev/services/transport';

import { buildUser } from './factories/records';
import { buildPullResponse, buildPushResponse } from './factories/sync';
import { createFakeApi, FAKE_API_URL, type FakeApi } from './fakeApi';
import { type DeviceSeed, seedDevice } from './seedDevice';
import { waitForSync } from './waitForState';

export interface TestStoreOptions extends DeviceSeed {
  /** An owner by default; null starts signed out. */
  user?: User | null;
  services?: FakeServices;
  api?: FakeApi;
  isOnline?: boolean;
}

export interface TestStore extends DataLayer {
  services: FakeServices;
  api: FakeApi;
  /** Stops this store and starts another on the same storage and files. */
  restart(): Promise<TestStore>;
}

const startedDataLayers: DataLayer[] = [];

afterEach(() => startedDataLayers.splice(0).forEach(({ stop }) => stop()));

/** Accepts every push and upload, unless the test set its own handler. */
function addDefaultHandlers(api: FakeApi): void {
  const addHandler: FakeApi['on'] = (method, path, handler) => {
    if (!api.hasHandler(method, path)) {
      api.on(method, path, handler);
    }
  };
  addHandler('get', '/sync', () => buildPullResponse());
  addHandler('put', '/sync', () => buildPushResponse());
  addHandler('post', '/photos', ({ body }) => ({
    remoteKey: `${body.get('id')}.jpg`,
    width: 2048,
    height: 1536,
  }));
  addHandler('get', '/threads/unread-count', () => ({ unreadCount: 0 }));
}

async function startDataLayer(
  services: FakeServices,
  api: FakeApi,
): Promise<TestStore> {
  const dataLayer = createDataLayer({ services, apiUrl: FAKE_API_URL });
  startedDataLayers.push(dataLayer);
  await dataLayer.start();
  return {
    ...dataLayer,
    services,
    api,
    restart() {
      dataLayer.stop();
      return startDataLayer(services, api);
    },
  };
}

/** Seeds `services` and routes their requests to `api`, without starting a store. */
export async function prepareTestDevice({
  user = buildUser(),
  services = createFakeServices(),
  api = createFakeApi(),
  isOnline = services.network.isOnline(),
  ...seed
}: TestStoreOptions = {}): Promise<Pick<TestStore, 'services' | 'api'>> {
  addDefaultHandlers(api);
  services.network.setOnline(isOnline);
  services.transport.fetch = createFakeTransport(services.network, api).fetch;
  if (user) {
    await seedDevice(services, user, seed);
  }
  return { services, api };
}

/** Starts the real data layer on fakes. It stops after the test. */
export async function startTestStore(
  options?: TestStoreOptions,
): Promise<TestStore> {
  const { services, api } = await prepareTestDevice(options);
  return startDataLayer(services, api);
}

/** Also waits for the sync that follows start-up. */
export async function startSyncedStore(
  options?: TestStoreOptions,
): Promise<TestStore> {
  const testStore = await startTestStore(options);
  await waitForSync(testStore.store);
  return testStore;
}
