import type {
  DocumentService,
  FileService,
  ImageSize,
  LocalFile,
  PermissionService,
  PhotoService,
  ResizeRequest,
  SharingService,
} from '@app/platform';

import { type BlobStore, readBlob } from '../files';
import { scaleToFit } from '../photos';

function openFileChooser(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise<File[]>(resolve => {
    input.addEventListener('change', () => resolve([...(input.files ?? [])]));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}

async function writeToCache(store: BlobStore, file: File): Promise<LocalFile> {
  const path = `cache/picked/${crypto.randomUUID()}` as const;
  await store.write(path, new Blob([await file.arrayBuffer()]));
  return { path, name: file.name, mimeType: file.type };
}

async function resizeImage(
  store: BlobStore,
  { source, destination, maxLongEdge }: ResizeRequest,
): Promise<ImageSize> {
  const bitmap = await createImageBitmap(readBlob(store, source));
  const { width, height } = scaleToFit(bitmap, maxLongEdge);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: 0.85,
  });
  await store.write(destination, jpeg);
  return { width, height };
}

export function createBrowserPhotos(
  store: BlobStore,
  permissions: PermissionService,
): PhotoService {
  return {
    async pick(source, limit) {
      if ((await permissions.request(source)) !== 'granted') {
        return { status: 'denied' };
      }
      const chosenFiles = await openFileChooser('image/*', source !== 'camera');
      const cachedFiles = await Promise.all(
        chosenFiles.slice(0, limit).map(file => writeToCache(store, file)),
      );
      return cachedFiles.length === 0
        ? { status: 'cancelled' }
        : {
            status: 'picked',
            paths: cachedFiles.map(file => file.path),
            isTruncated: chosenFiles.length > limit,
          };
    },
    resize: request => resizeImage(store, request),
  };
}

export function createBrowserDocuments(store: BlobStore): DocumentService {
  return {
    async pickSpreadsheet() {
      const [file] = await openFileChooser('.csv,.tsv,.txt,.xlsx', false);
      return file === undefined ? null : writeToCache(store, file);
    },
  };
}

/** Downloads the file in place of opening a share sheet. */
export function createBrowserSharing(files: FileService): SharingService {
  return {
    async shareFile({ path, name }) {
      const link = document.createElement('a');
      link.href = files.getUri(path);
      link.download = name;
      link.click();
    },
  };
}
