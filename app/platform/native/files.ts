import { Dirs, FileSystem, Util } from 'react-native-file-access';
import { v4 as generateUuid } from 'uuid';

import type { FilePath, FileService } from '../interfaces/files';

export function getAbsolutePath(path: FilePath): string {
  const root = path.startsWith('cache/') ? Dirs.CacheDir : Dirs.DocumentDir;
  return root + path.slice(path.indexOf('/'));
}

export function createTemporaryPath(): FilePath {
  return `cache/${generateUuid()}`;
}

function getUri(path: FilePath): string {
  const segments = getAbsolutePath(path).split('/');
  return `file://${segments.map(encodeURIComponent).join('/')}`;
}

function exists(path: FilePath): Promise<boolean> {
  return FileSystem.exists(getAbsolutePath(path));
}

async function remove(path: FilePath): Promise<void> {
  try {
    await FileSystem.unlink(getAbsolutePath(path));
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
  }
}

async function createParentDirectory(path: FilePath): Promise<void> {
  const directory = Util.dirname(getAbsolutePath(path));
  try {
    await FileSystem.mkdir(directory);
  } catch (error) {
    // Android rejects an existing directory, and checking first would race.
    if (!(await FileSystem.exists(directory))) {
      throw error;
    }
  }
}

/** Moves the file at sourceUri, which can be outside the app's directories. */
export async function moveFromUri(
  sourceUri: string,
  destination: FilePath,
): Promise<void> {
  await createParentDirectory(destination);
  await FileSystem.mv(sourceUri, getAbsolutePath(destination));
}

/** A write goes to a temporary file first, so a failure leaves no partial file. */
async function withTemporaryFile<T>(
  callback: (path: FilePath) => Promise<T>,
): Promise<T> {
  const path = createTemporaryPath();
  try {
    return await callback(path);
  } finally {
    await remove(path);
  }
}

export const files: FileService = {
  getUri,
  exists,
  copy: (source, destination) =>
    withTemporaryFile(async temporaryPath => {
      await FileSystem.cp(
        getAbsolutePath(source),
        getAbsolutePath(temporaryPath),
      );
      await moveFromUri(getUri(temporaryPath), destination);
    }),
  remove,
  download: ({ url, headers, destination }) =>
    withTemporaryFile(async temporaryPath => {
      const path = getAbsolutePath(temporaryPath);
      const { ok, status } = await FileSystem.fetch(url, { headers, path });
      if (ok) {
        await moveFromUri(getUri(temporaryPath), destination);
      }
      return { status };
    }),
  async appendToForm(form, field, { path, name, mimeType }) {
    form.append(field, { uri: getUri(path), name, type: mimeType });
  },
};
