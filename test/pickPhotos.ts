import { pickDraftPhotos } from '@app/data/photos/drafts';
import type { FormPhoto } from '@app/domain/records';

import type { TestStore } from './store';

/** Picks `count` photos from the library, as a form would. */
export async function pickPhotos(
  { services, store }: TestStore,
  count = 1,
): Promise<FormPhoto[]> {
  services.photos.queuePhotos(count);
  const result = await store.dispatch(pickDraftPhotos('library', count));
  const photos = result.status === 'picked' ? result.photos : [];
  return photos.map(photo => ({ ...photo, kind: 'condition' }));
}
