import { loadOptions } from '@babel/core';

function loadReleaseConfig(apiUrl) {
  jest.replaceProperty(process, 'env', { FIXFOLIO_API_URL: apiUrl });
  return loadOptions({ envName: 'production', filename: 'index.js' });
}

it.each([undefined, 'http://api.test'])(
  'fails a release build when FIXFOLIO_API_URL is %s',
  apiUrl => {
    expect(() => loadReleaseConfig(apiUrl)).toThrow(
      'FIXFOLIO_API_URL must use https',
    );
  },
);
