import type { FilePath, FileService, Transport } from '@app/platform';

export interface BlobStore {
  readonly blobs: ReadonlyMap<FilePath, Blob>;
  write(path: FilePath, blob: Blob): Promise<void>;
  delete(path: FilePath): Promise<void>;
  getUri(path: FilePath): string;
}

export function readBlob(store: BlobStore, path: FilePath): Blob {
  const blob = store.blobs.get(path);
  if (blob === undefined) {
    throw new Error(`ENOENT: no such file: ${path}`);
  }
  return blob;
}

/** Implements FileService on a flat store in which directories are prefixes. */
export function createBlobFileService(
  store: BlobStore,
  transport: Transport,
): FileService {
  function findPaths(rootPath: FilePath): FilePath[] {
    return [...store.blobs.keys()].filter(
      path => path === rootPath || path.startsWith(`${rootPath}/`),
    );
  }

  return {
    getUri: store.getUri,
    exists: async path => findPaths(path).length > 0,
    copy: async (source, destination) =>
      store.write(destination, readBlob(store, source)),
    async remove(rootPath) {
      await Promise.all(findPaths(rootPath).map(path => store.delete(path)));
    },
    async download({ url, headers, destination }) {
      const response = await transport.fetch(url, { headers });
      if (response.ok) {
        await store.write(destination, await response.blob());
      }
      return { status: response.status };
    },
    async appendToForm(form, field, { path, name, mimeType }) {
      form.append(
        field,
        new Blob([readBlob(store, path)], { type: mimeType }),
        name,
      );
    },
  };
}

export interface FakeFiles extends FileService {
  write(path: FilePath, content: BlobPart): Promise<void>;
  listAllPaths(): FilePath[];
  /** Reads a file as an Image would; undefined when uri is stale or unknown. */
  readUri(uri: string): Blob | undefined;
  /** Invalidates every earlier URI, as an iOS app update does. */
  moveDocumentsDirectory(): void;
  /** While isFull is true, every write rejects. */
  setFull(isFull: boolean): void;
}

export function createFakeFiles(transport: Transport): FakeFiles {
  const blobs = new Map<FilePath, Blob>();
  let containerIndex = 0;
  let isFull = false;

  const store: BlobStore = {
    blobs,
    async write(path, blob) {
      if (isFull) {
        throw new Error(`ENOSPC: no space left on device: ${path}`);
      }
      blobs.set(path, blob);
    },
    async delete(path) {
      blobs.delete(path);
    },
    getUri: path => `file:///container-${containerIndex}/${path}`,
  };

  return {
    ...createBlobFileService(store, transport),
    write: (path, content) => store.write(path, new Blob([content])),
    listAllPaths: () => [...blobs.keys()],
    readUri: uri =>
      [...blobs].find(([path]) => store.getUri(path) === uri)?.[1],
    moveDocumentsDirectory() {
      containerIndex += 1;
    },
    setFull(value) {
      isFull = value;
    },
  };
}
