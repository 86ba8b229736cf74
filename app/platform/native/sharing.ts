import Share from 'react-native-share';

import type { FilePath, LocalFile, SharingService } from '../interfaces/files';
import { files } from './files';

/**
 * Android shares only from the cache, and recipients see the name on disk. The
 * copy keeps the subdirectory of path, so wiping a user's files removes it too.
 */
function getSharedPath({ path, name }: LocalFile): FilePath {
  const subdirectories = path.split('/').slice(1, -1);
  const segments = [...subdirectories, 'shared', name.replaceAll('/', '-')];
  return `cache/${segments.join('/')}`;
}

export const sharing: SharingService = {
  async shareFile(file) {
    const sharedPath = getSharedPath(file);
    await files.copy(file.path, sharedPath);
    await Share.open({
      url: files.getUri(sharedPath),
      type: file.mimeType,
      failOnCancel: false,
    });
  },
};
