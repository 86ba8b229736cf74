import Share from 'react-native-share';

import { contentByPath, resetFileSystem } from '@test/fakeFileAccess';

import { sharing } from './sharing';

jest.mock('react-native-file-access', () => require('@test/fakeFileAccess'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const file = {
  path: 'documents/users/1/a.jpg',
  name: 'Receipt.jpg',
  mimeType: 'image/jpeg',
};

beforeEach(() => {
  resetFileSystem();
  contentByPath.set('/Documents/users/1/a.jpg', 'A');
});

it('shares a named copy from the same subdirectory of the cache', async () => {
  await sharing.shareFile(file);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///Caches/users/1/shared/Receipt.jpg',
    type: 'image/jpeg',
    failOnCancel: false,
  });
});

it('does not treat a slash in the name as a directory', async () => {
  await sharing.shareFile({ ...file, name: 'AC/DC adapter.jpg' });

  expect(contentByPath.get('/Caches/users/1/shared/AC-DC adapter.jpg')).toBe(
    'A',
  );
});
