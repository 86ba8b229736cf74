export type { PhotoReference, PhotoSize } from './download';
export type { PickSource } from './drafts';
export { sharePhoto } from './files';
export { usePhotoPicker, usePhotoUri } from './hooks';
