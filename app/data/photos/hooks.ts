import { useCallback, useEffect, useRef } from 'react';
import { useQuery } from '@tanstack/react-query';

import { useAppDispatch } from '@app/data/hooks';
import { usePlatformServices } from '@app/platform';

import {
  type PhotoReference,
  type PhotoSize,
  resolvePhotoPath,
} from './download';
import {
  pickDraftPhotos,
  type PickResult,
  type PickSource,
  removeDraftPhotos,
} from './drafts';

type PickPhotos = (source: PickSource, maxCount: number) => Promise<PickResult>;

interface PhotoUri {
  uri: string | undefined;
  isError: boolean;
  retry: () => void;
}

/** The picked files are drafts, removed when the calling component unmounts. */
export function usePhotoPicker(): PickPhotos {
  const dispatch = useAppDispatch();
  // Holds promises, so that photos still being resized at unmount are removed too.
  const picks = useRef<Promise<PickResult>[]>([]).current;

  useEffect(() => {
    return () =>
      picks.splice(0).forEach(pick => dispatch(removeDraftPhotos(pick)));
  }, [dispatch, picks]);

  return useCallback(
    (source, maxCount) => {
      const pick = dispatch(pickDraftPhotos(source, maxCount));
      picks.push(pick);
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
