/**
 * A path relative to the app's container, which iOS moves on update. It is safe
 * to persist; a URI is not. The system can empty `cache/` at any time.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export interface LocalFile {
  path: FilePath;
  name: string;
  mimeType: string;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destination: FilePath;
}

/** Each write creates the parent directories and replaces an existing file. */
export interface FileService {
  /** A URI for an Image source. */
  getUri(path: FilePath): string;
  exists(path: FilePath): Promise<boolean>;
  copy(source: FilePath, destination: FilePath): Promise<void>;
  /** Removes a file, or a directory recursively. A missing path is ignored. */
  remove(path: FilePath): Promise<void>;
  /**
   * Writes destination only for a complete 2xx response, and rejects only when
   * the connection or the write fails.
   */
  download(request: DownloadRequest): Promise<{ status: number }>;
  /** React Native and the web represent a file part differently. */
  appendToForm(form: FormData, field: string, file: LocalFile): Promise<void>;
}

export interface SharingService {
  /** Opens the share sheet. Dismissing it is not an error. */
  shareFile(file: LocalFile): Promise<void>;
}

export interface DocumentService {
  /** Copies the chosen CSV, TSV or XLSX file to `cache/`; null on cancel. */
  pickSpreadsheet(): Promise<LocalFile | null>;
}
