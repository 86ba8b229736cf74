import { getAuthHeaders } from '@app/api/client';
import {
  ApiError,
  createNetworkError,
  SessionClosedError,
} from '@app/api/errors';
import type { FilePath } from '@app/platform';

import type { AppThunk } from './types';
import type { UserScope } from './userScope';

// The native download reports the status of an error response, but not its body.
const ERROR_CODES_BY_STATUS: Record<number, string> = {
  401: 'unauthorized',
  404: 'not_found',
  429: 'rate_limited',
};

/** Streams the response at `apiPath` to `destination` without loading it into memory. */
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
      // This file may have arrived after sign-out removed the user's other files.
      await files.remove(destination);
      throw new SessionClosedError();
    }
    if (status !== 200) {
      throw new ApiError({
        code: ERROR_CODES_BY_STATUS[status] ?? 'server_error',
        message: `GET ${apiPath} failed with status ${status}`,
        status,
      });
    }
  };
}
