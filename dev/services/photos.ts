import type {
  FilePath,
  ImageSize,
  PermissionService,
  PhotoService,
} from '@app/platform';

import type { FakeFiles } from './files';

const PICKED_PHOTO_SIZE = { width: 4032, height: 3024 };

export function scaleToFit(
  { width, height }: ImageSize,
  maxLongEdge: number,
): ImageSize {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return {
    width: Math.round(width * scale),
    height: Math.round(height * scale),
  };
}

export interface FakePhotos extends PhotoService {
  /** Adds photos for the next pick, which is cancelled when none is queued. */
  queuePhotos(count: number, content?: BlobPart): void;
}

/** resize copies the content unchanged and reports the size that it would have. */
export function createFakePhotos(
  files: FakeFiles,
  permissions: PermissionService,
): FakePhotos {
  const queuedContents: BlobPart[] = [];
  let pickedCount = 0;

  async function writePickedFile(content: BlobPart): Promise<FilePath> {
    pickedCount += 1;
    const path: FilePath = `cache/picked/${pickedCount}.jpg`;
    await files.write(path, content);
    return path;
  }

  return {
    queuePhotos(count, content = 'JPEG') {
      queuedContents.push(...Array.from({ length: count }, () => content));
    },
    async pick(source, limit) {
      if ((await permissions.request(source)) !== 'granted') {
        return { status: 'denied' };
      }
      const contents = queuedContents.splice(0, limit);
      if (contents.length === 0) {
        return { status: 'cancelled' };
      }
      const paths = await Promise.all(contents.map(writePickedFile));
      const isTruncated = queuedContents.length > 0;
      return { status: 'picked', paths, isTruncated };
    },
    async resize({ source, destination, maxLongEdge }) {
      await files.copy(source, destination);
      return scaleToFit(PICKED_PHOTO_SIZE, maxLongEdge);
    },
  };
}
