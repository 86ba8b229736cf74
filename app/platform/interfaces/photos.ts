import type { FilePath } from './files';

export type PhotoSource = 'camera' | 'photoLibrary';

/** The caller removes the picked files, which are in `cache/`. */
export type PickPhotosResult =
  | {
      status: 'picked';
      paths: FilePath[];
      /** Whether the user selected more files than the limit. */
      isTruncated: boolean;
    }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface ImageSize {
  width: number;
  height: number;
}

export interface ResizeRequest {
  source: FilePath;
  destination: FilePath;
  maxLongEdge: number;
}

export interface PhotoService {
  /** Requests the permission for source first. limit is at least 1. */
  pick(source: PhotoSource, limit: number): Promise<PickPhotosResult>;
  /** Writes an upright JPEG without EXIF data, never larger than source. */
  resize(request: ResizeRequest): Promise<ImageSize>;
}
