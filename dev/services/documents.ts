import type { DocumentService, LocalFile, SharingService } from '@app/platform';

import type { FakeFiles } from './files';

export interface FakeDocuments extends DocumentService {
  /** Adds a file for the next pick, which is cancelled when none is queued. */
  queueFile(name: string, content: BlobPart): void;
}

export function createFakeDocuments(files: FakeFiles): FakeDocuments {
  const queuedFiles: { name: string; content: BlobPart }[] = [];
  return {
    queueFile(name, content) {
      queuedFiles.push({ name, content });
    },
    async pickSpreadsheet() {
      const file = queuedFiles.shift();
      if (file === undefined) {
        return null;
      }
      const path = `cache/picked/${file.name}` as const;
      await files.write(path, file.content);
      return { path, name: file.name, mimeType: 'text/csv' };
    },
  };
}

export interface FakeSharing extends SharingService {
  readonly sharedFiles: LocalFile[];
}

export function createFakeSharing(): FakeSharing {
  const sharedFiles: LocalFile[] = [];
  return {
    sharedFiles,
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
