import { selectInventoryRecords } from '@app/data/inventory/selectors';
import { persistSession, type Session } from '@app/data/session/persistence';
import { createDataLayer } from '@app/data/store';
import { buildChangeSet } from '@app/data/sync/changeSets';
import { syncNow } from '@app/data/sync/run';
import type { AppThunk } from '@app/data/types';
import { createHeadlessFakeServices } from '@dev/services/headless';

export type Device = Awaited<ReturnType<typeof startDevice>>;

/** The app's data layer on in-memory storage, connected to the real server. */
export async function startDevice(session: Session) {
  const responses: Promise<Response>[] = [];
  let shouldDropResponse = false;

  const fetchWithFaults: typeof fetch = async (input, init) => {
    const pendingResponse = fetch(input, init);
    responses.push(pendingResponse);
    const response = await pendingResponse;
    if (shouldDropResponse) {
      shouldDropResponse = false;
      throw new TypeError('The connection closed before the response arrived');
    }
    return response;
  };

  const services = createHeadlessFakeServices({
    transport: { fetch: fetchWithFaults },
  });
  const options = { services, apiUrl: process.env.PREVIEW_API_URL ?? '' };
  await persistSession(services, session);
  let dataLayer = createDataLayer(options);
  await dataLayer.start();

  const getRecords = () => selectInventoryRecords(dataLayer.store.getState());

  return {
    services,
    getRecords,
    getChangeSet: () => buildChangeSet(getRecords()),
    dispatch: <Result>(thunk: AppThunk<Result>) =>
      dataLayer.store.dispatch(thunk),
    stop: () => dataLayer.stop(),
    /** The server processes the request, but its response is lost. */
    dropNextResponse() {
      shouldDropResponse = true;
    },
    async restart() {
      dataLayer.stop();
      dataLayer = createDataLayer(options);
      await dataLayer.start();
    },
    /** Clears every fault and completes a sync. */
    async reconnect() {
      shouldDropResponse = false;
      services.network.setOnline(true);
      await Promise.allSettled(responses);
      return dataLayer.store.dispatch(syncNow());
    },
  };
}

/** Syncs each of `devices` and leaves it offline. */
export async function syncInOrder(...devices: Device[]) {
  for (const device of devices) {
    await device.reconnect();
    device.services.network.setOnline(false);
  }
}
