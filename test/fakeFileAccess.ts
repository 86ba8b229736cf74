// An in-memory react-native-file-access that rejects whatever either platform rejects.
import { dirname } from 'node:path';

export const contentByPath = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem(): void {
  contentByPath.clear();
  directories.clear();
  directories.add(Dirs.CacheDir).add(Dirs.DocumentDir);
}

function parsePath(pathOrUri: string): string {
  return pathOrUri.includes('://')
    ? decodeURIComponent(new URL(pathOrUri).pathname)
    : pathOrUri;
}

function copyFile(source: string, target: string): void {
  const content = contentByPath.get(parsePath(source));
  if (content === undefined || !directories.has(dirname(target))) {
    throw new Error(`ENOENT: cannot copy ${source} to ${target}`);
  }
  contentByPath.set(target, content);
}

export const Dirs = {
  CacheDir: '/Caches',
  DocumentDir: '/Documents',
  MainBundleDir: '/Fixfolio.app',
};

export const Util = { dirname };

export const FileSystem = {
  exists: async (path: string) =>
    contentByPath.has(path) || directories.has(path),
  async mkdir(path: string) {
    if (directories.has(path)) {
      throw new Error(`EEXIST: ${path}`);
    }
    directories.add(path);
  },
  async cp(source: string, target: string) {
    if (contentByPath.has(target)) {
      throw new Error(`EEXIST: ${target}`);
    }
    copyFile(source, target);
  },
  async cpAsset(asset: string, target: string) {
    contentByPath.set(target, `asset ${asset}`);
  },
  async mv(source: string, target: string) {
    copyFile(source, target);
    contentByPath.delete(parsePath(source));
  },
  async unlink(path: string) {
    if (!contentByPath.delete(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  },
  /** Responds with the status in the last segment of `url`, or else drops the connection. */
  async fetch(
    url: string,
    init: { path: string; headers: Record<string, string> },
  ) {
    contentByPath.set(init.path, `body for ${init.headers.Authorization}`);
    const status = Number(url.split('/').pop());
    if (Number.isNaN(status)) {
      throw new Error('unexpected end of stream');
    }
    return { ok: status === 200, status };
  },
};
