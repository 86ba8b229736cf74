import { getAuthHeaders } from '@app/api/client';
import { ApiError, createNetworkError } from '@app/api/errors';
import type { FilePath } from '@app/platform';

import type { AppThunk } from './types';
import type { UserScope } from './userScope';

/** Streams the response of `GET apiPath` to destination, outside the JavaScript heap. */
export function downloadFile(
  scope: UserScope,
  apiPath: string,
  destination: FilePath,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { apiUrl, services: { files } }) => {
    const headers = getAuthHeaders(scope.token);
    const { status } = await files
      .download({ url: apiUrl + apiPath, headers, destination })
      .catch(error => Promise.reject(createNetworkError(error)));
    if (scope.signal.aborted) {
      // The session ended meanwhile, so the wipe may have missed this file.
      await files.remove(destination);
    }
    if (status !== 200) {
      throw new ApiError({
        code: status === 404 ? 'not_found' : 'server_error',
        message: `GET ${apiPath} failed with status ${status}`,
        status,
      });
    }
  };
}
