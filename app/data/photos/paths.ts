import type { UserScope } from '@app/data/userScope';
import type { FilePath } from '@app/platform';

export const DRAFT_DIRECTORY_NAME = 'drafts';

export function getPhotoFileName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

export function getThumbnailFileName(photoId: string): string {
  return `thumbnails/${photoId}.jpg`;
}

/** A draft is a picked photo whose form has not been saved. */
export function getDraftFileName(photoId: string): string {
  return `${DRAFT_DIRECTORY_NAME}/${photoId}.jpg`;
}

export function getUserFilePath(scope: UserScope, fileName: string): FilePath {
  return `${scope.directory}/${fileName}`;
}
