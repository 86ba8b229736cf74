import {
  contentByPath,
  FileSystem,
  resetFileSystem,
} from '@test/fakeFileAccess';

import { files, moveFromUri } from './files';

jest.mock('react-native-file-access', () => require('@test/fakeFileAccess'));

beforeEach(resetFileSystem);

it('percent-encodes a URI', () => {
  expect(files.getUri('cache/Bike #2.jpg')).toBe(
    'file:///Caches/Bike%20%232.jpg',
  );
});

it('moves two files into a new directory concurrently', async () => {
  contentByPath.set('/Caches/a', 'A').set('/Caches/b', 'B');

  await Promise.all([
    moveFromUri('file:///Caches/a', 'documents/photos/a'),
    moveFromUri('file:///Caches/b', 'documents/photos/b'),
  ]);

  expect([...contentByPath.keys()]).toEqual([
    '/Documents/photos/a',
    '/Documents/photos/b',
  ]);
});

it('replaces the destination of a copy', async () => {
  contentByPath.set('/Caches/a', 'new').set('/Documents/a', 'old');

  await files.copy('cache/a', 'documents/a');

  expect(contentByPath.get('/Documents/a')).toBe('new');
});

it('ignores the removal of a missing file', async () => {
  await expect(files.remove('documents/missing')).resolves.toBeUndefined();
});

it('rejects when an existing file cannot be removed', async () => {
  contentByPath.set('/Documents/a', 'A');
  jest.spyOn(FileSystem, 'unlink').mockRejectedValueOnce(new Error('EPERM'));

  await expect(files.remove('documents/a')).rejects.toThrow('EPERM');
});

it('appends a file to a form by its URI', async () => {
  const form = { append: jest.fn() };

  await files.appendToForm(form, 'file', {
    path: 'documents/a',
    name: 'a.jpg',
    mimeType: 'image/jpeg',
  });

  expect(form.append).toHaveBeenCalledWith('file', {
    uri: 'file:///Documents/a',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

describe('download', () => {
  const request = {
    headers: { Authorization: 'Bearer token' },
    destination: 'documents/photos/a',
  };

  it('writes the body of a 200 response to the destination', async () => {
    await files.download({ ...request, url: 'https://api.test/200' });

    expect([...contentByPath]).toEqual([
      ['/Documents/photos/a', 'body for Bearer token'],
    ]);
  });

  it('returns an error status and keeps no file', async () => {
    const result = await files.download({
      ...request,
      url: 'https://api.test/404',
    });

    expect(result).toEqual({ status: 404 });
    expect(contentByPath.size).toBe(0);
  });

  it('keeps no partial file when the connection drops', async () => {
    const download = files.download({
      ...request,
      url: 'https://api.test/drop',
    });

    await expect(download).rejects.toThrow('unexpected end of stream');
    expect(contentByPath.size).toBe(0);
  });
});
