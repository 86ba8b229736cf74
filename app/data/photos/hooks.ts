import { useCallback, useEffect, useRef } from 'react';
import { useQuery } from '@tanstack/react-query';

import { useAppDispatch } from '@app/data/hooks';
import type { PhotoFile } from '@app/domain/records';
import { usePlatformServices } from '@app/platform';

import {
  type PhotoReference,
  type PhotoSize,
  resolvePhotoPath,
} from './download';
import { pickDraftPhotos, type PickResult, type PickSource } from './drafts';
import { removePhotoFiles } from './files';

type PickPhotos = (source: PickSource, maxCount: number) => Promise<PickResult>;

interface PhotoUri {
  uri: string | undefined;
  isError: boolean;
  retry: () => void;
}

/** The picked files are drafts, removed when the calling component unmounts. */
export function usePhotoPicker(): PickPhotos {
  const dispatch = useAppDispatch();
  // Promises, so that a pick still resizing at unmount is removed too.
  const picks = useRef<Promise<PhotoFile[]>[]>([]).current;

  useEffect(
    () => () => {
      picks
        .splice(0)
        .forEach(async pick => dispatch(removePhotoFiles(await pick)));
    },
    [dispatch, picks],
  );

  return useCallback(
    (source, maxCount) => {
      const pick = dispatch(pickDraftPhotos(source, maxCount));
      picks.push(
        pick.then(
          result => (result.status === 'picked' ? result.photos : []),
          () => [],
        ),
      );
      return pick;
    },
    [dispatch, picks],
  );
}

export function usePhotoUri(
  { id, fileName }: PhotoReference,
  size: PhotoSize,
): PhotoUri {
  const dispatch = useAppDispatch();
  const { files } = usePlatformServices();
  const {
    data: path,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['photoPath', id, fileName, size],
    queryFn: () => dispatch(resolvePhotoPath({ id, fileName }, size)),
    // A local file resolves offline; a failed download repeats on reconnect.
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
  });
  return { uri: path && files.getUri(path), isError, retry: () => refetch() };
}
