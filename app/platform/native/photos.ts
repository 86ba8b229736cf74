import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';

import type { FilePath } from '../interfaces/files';
import type { PhotoService, PhotoSource } from '../interfaces/photos';
import { createTemporaryPath, files, moveFromUri } from './files';
import { permissions } from './permissions';

const JPEG_QUALITY = 85;
const ROTATION_DEGREES = 0;
const SHOULD_KEEP_EXIF = false;

function launchPicker(
  source: PhotoSource,
  selectionLimit: number,
): Promise<ImagePickerResponse> {
  return source === 'camera'
    ? launchCamera({ mediaType: 'photo', presentationStyle: 'fullScreen' })
    : launchImageLibrary({ mediaType: 'photo', selectionLimit });
}

async function moveToCache(uri: string): Promise<FilePath> {
  const path = createTemporaryPath();
  await moveFromUri(uri, path);
  return path;
}

export const photos: PhotoService = {
  async pick(source, limit) {
    if ((await permissions.request(source)) !== 'granted') {
      return { status: 'denied' };
    }
    const response = await launchPicker(source, limit);
    switch (response.errorCode) {
      case 'permission':
        return { status: 'denied' };
      case 'camera_unavailable':
        return { status: 'unavailable' };
      case 'others':
        throw new Error(
          `Picking from ${source} failed: ${response.errorMessage}`,
        );
    }
    const uris = response.assets?.flatMap(asset => asset.uri ?? []) ?? [];
    if (uris.length === 0) {
      return { status: 'cancelled' };
    }
    // Without the system photo picker, Android ignores selectionLimit.
    const paths = await Promise.all(uris.slice(0, limit).map(moveToCache));
    return { status: 'picked', paths, isTruncated: uris.length > limit };
  },

  async resize({ source, destination, maxLongEdge }) {
    const { uri, width, height } = await ImageResizer.createResizedImage(
      files.getUri(source),
      maxLongEdge,
      maxLongEdge,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      null,
      SHOULD_KEEP_EXIF,
      { mode: 'contain', onlyScaleDown: true },
    );
    await moveFromUri(uri, destination);
    return { width, height };
  },
};
