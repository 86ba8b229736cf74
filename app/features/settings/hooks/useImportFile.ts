import { useEffect } from 'react';
import { useMutation } from '@tanstack/react-query';

import { getErrorCode } from '@app/api/errors';
import {
  type DateOrder,
  type ImportPreview,
  useImportPreview,
} from '@app/data/imports';
import { usePlatformServices } from '@app/platform';

type ImportFileState =
  | { status: 'idle'; error: Error | null }
  | { status: 'parsing' }
  | { status: 'needsDateOrder'; selectDateOrder: (order: DateOrder) => void }
  | { status: 'parsed'; fileName: string; preview: ImportPreview };

export function useImportFile(): {
  state: ImportFileState;
  pickFile: () => void;
} {
  const { documents, files } = usePlatformServices();
  const previewMutation = useImportPreview();
  const pickMutation = useMutation({
    mutationFn: () => documents.pickSpreadsheet(),
    onSuccess: pickedFile =>
      pickedFile && previewMutation.mutate({ file: pickedFile }),
  });
  const file = previewMutation.variables?.file;
  const path = file?.path;

  // The picked copy is outside the user's directory, so sign-out would not remove it.
  useEffect(() => {
    return () => {
      if (path) {
        void files.remove(path);
      }
    };
  }, [files, path]);

  function getState(): ImportFileState {
    if (previewMutation.isPending) {
      return { status: 'parsing' };
    }
    if (file && previewMutation.isSuccess) {
      return {
        status: 'parsed',
        fileName: file.name,
        preview: previewMutation.data,
      };
    }
    if (
      file &&
      getErrorCode(previewMutation.error) === 'ambiguous_date_order'
    ) {
      return {
        status: 'needsDateOrder',
        selectDateOrder: dateOrder =>
          previewMutation.mutate({ file, dateOrder }),
      };
    }
    return {
      status: 'idle',
      error: pickMutation.error ?? previewMutation.error,
    };
  }

  return { state: getState(), pickFile: pickMutation.mutate };
}
