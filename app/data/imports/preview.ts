import { useMutation } from '@tanstack/react-query';

import { getResponseData } from '@app/api/client';
import { useApi } from '@app/data/hooks';
import type { components } from '@app/generated/api';
import { type LocalFile, usePlatformServices } from '@app/platform';

export type DateOrder = components['schemas']['DateOrder'];
export type ImportPreview = components['schemas']['ImportPreview'];
export type RowError = components['schemas']['RowError'];

interface PreviewRequest {
  file: LocalFile;
  dateOrder?: DateOrder;
}

/** The server parses the file and stores nothing. */
export function useImportPreview() {
  const api = useApi();
  const { files, locale } = usePlatformServices();

  return useMutation({
    async mutationFn({
      file,
      dateOrder,
    }: PreviewRequest): Promise<ImportPreview> {
      const fields = {
        currency: locale.getCurrency(),
        timeZone: locale.getTimeZone(),
        ...(dateOrder && { dateOrder }),
      };
      const form = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        form.append(name, value),
      );
      await files.appendToForm(form, 'file', file);
      return getResponseData(
        api.POST('/imports/preview', {
          body: { ...fields, file: file.name },
          bodySerializer: () => form,
        }),
      );
    },
  });
}
