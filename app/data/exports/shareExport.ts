import { downloadFile } from '@app/data/downloadFile';
import type { AppThunk } from '@app/data/types';
import { getToday } from '@app/domain/dates';

const EXPORT_FORMATS = {
  csv: { apiPath: '/exports/inventory.csv', mimeType: 'text/csv' },
  zip: { apiPath: '/exports/account.zip', mimeType: 'application/zip' },
};

export type ExportFormat = keyof typeof EXPORT_FORMATS;

export function shareExport(format: ExportFormat): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { getUserScope, services }) => {
    const scope = getUserScope();
    const { apiPath, mimeType } = EXPORT_FORMATS[format];
    const path = `${scope.cacheDirectory}/export.${format}` as const;
    const name = `fixfolio-${getToday()}.${format}`;
    await dispatch(downloadFile(scope, apiPath, path));
    await services.sharing.shareFile({ path, name, mimeType });
    await services.files.remove(path);
  };
}
