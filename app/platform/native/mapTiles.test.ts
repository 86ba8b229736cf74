import { Platform } from 'react-native';

import { contentByPath } from '@test/fakeFileAccess';

import { loadTilesUrl } from './mapTiles';

jest.mock('react-native-file-access', () => require('@test/fakeFileAccess'));

it('locates the tiles in the iOS app bundle', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  expect(await loadTilesUrl()).toBe(
    'file:///Fixfolio.app/basemap/uk-overview.pmtiles',
  );
});

it('copies the Android asset to a file', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  const { pathname } = new URL(await loadTilesUrl());

  expect(contentByPath.get(pathname)).toBe('asset basemap/uk-overview.pmtiles');
});
