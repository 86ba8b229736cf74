import { endRefusedSession } from '@app/data/session/lifecycle';
import { buildNewMessage } from '@test/factories/messaging';
import { buildPhoto } from '@test/factories/records';
import { startTestStore } from '@test/store';

import { enqueueMessage } from './queue';
import { selectQueuedMessages } from './slice';

const photo = buildPhoto();
const message = buildNewMessage({ photos: [photo] });

function startOfflineStore() {
  return startTestStore({ isOnline: false, photos: [photo] });
}

it('copies the photos once when a message is submitted twice', async () => {
  const { services, store } = await startOfflineStore();

  await Promise.all([
    store.dispatch(enqueueMessage(message)),
    store.dispatch(enqueueMessage(message)),
  ]);

  expect(services.files.listAllPaths()).toHaveLength(2);
});

it('leaves no message and no photo copy when storage is full', async () => {
  const { services, store } = await startOfflineStore();
  services.keyValueStorage.setFull(true);

  await expect(store.dispatch(enqueueMessage(message))).rejects.toMatchObject({
    code: 'storage_failed',
  });

  expect(selectQueuedMessages(store.getState())).toEqual([]);
  expect(services.files.listAllPaths()).toHaveLength(1);
});

it('keeps the photo copy of a message that is stored as the session expires', async () => {
  const { services, store } = await startOfflineStore();
  const { setMany } = services.keyValueStorage;
  jest
    .spyOn(services.keyValueStorage, 'setMany')
    .mockImplementationOnce(async entries => {
      await setMany(entries);
      await store.dispatch(endRefusedSession('unauthorized'));
    });

  await expect(store.dispatch(enqueueMessage(message))).rejects.toThrow();

  expect(services.files.listAllPaths()).toHaveLength(2);
});
