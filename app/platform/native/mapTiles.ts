import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

import { files, getAbsolutePath } from './files';

const ASSET_PATH = 'basemap/uk-overview.pmtiles';
const ANDROID_COPY_PATH = 'documents/basemap.pmtiles';

let androidCopy: Promise<void> | undefined;

/**
 * MapLibre cannot read byte ranges from an Android asset, so the archive is
 * copied to a file. Copying once per launch also replaces it after an update.
 */
export async function loadTilesUrl(): Promise<string> {
  if (Platform.OS === 'ios') {
    return encodeURI(`file://${Dirs.MainBundleDir}/${ASSET_PATH}`);
  }
  try {
    androidCopy ??= FileSystem.cpAsset(
      ASSET_PATH,
      getAbsolutePath(ANDROID_COPY_PATH),
    );
    await androidCopy;
  } catch (error) {
    androidCopy = undefined;
    throw error;
  }
  return files.getUri(ANDROID_COPY_PATH);
}
