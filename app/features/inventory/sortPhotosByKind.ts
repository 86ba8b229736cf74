import type { LocalPhoto, PhotoKind } from '@app/domain/records';

/** Photos of the same kind keep their order. */
export function sortPhotosByKind(
  photos: readonly LocalPhoto[],
  kindOrder: readonly PhotoKind[],
): LocalPhoto[] {
  return kindOrder.flatMap(kind => photos.filter(photo => photo.kind === kind));
}
