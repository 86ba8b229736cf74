import ImageResizer from '@bam.tech/react-native-image-resizer';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { contentByPath, resetFileSystem } from '@test/fakeFileAccess';

import { getAbsolutePath } from './files';
import { photos } from './photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-file-access', () => require('@test/fakeFileAccess'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

beforeEach(() => {
  jest.clearAllMocks();
  resetFileSystem();
  contentByPath.set('/tmp/a.jpg', 'A');
});

describe('pick', () => {
  it('moves the picked file to the cache', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///tmp/a.jpg' }],
    });

    const { paths } = await photos.pick('photoLibrary', 6);

    expect([...contentByPath]).toEqual([[getAbsolutePath(paths[0]), 'A']]);
  });

  it('returns at most limit files when the picker ignores selectionLimit', async () => {
    launchImageLibrary.mockResolvedValue({
      assets: [{ uri: 'file:///tmp/a.jpg' }, { uri: 'file:///tmp/b.jpg' }],
    });

    const result = await photos.pick('photoLibrary', 1);

    expect(result).toMatchObject({
      paths: [expect.any(String)],
      isTruncated: true,
    });
  });

  it('returns denied without opening the camera when the permission is blocked', async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await photos.pick('camera', 1)).toEqual({ status: 'denied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'denied'],
    [{ errorCode: 'camera_unavailable' }, 'unavailable'],
  ])('maps the response %j to %s', async (response, status) => {
    launchCamera.mockResolvedValue(response);

    expect(await photos.pick('camera', 1)).toEqual({ status });
  });

  it('rejects with the message of any other error', async () => {
    launchCamera.mockResolvedValue({
      errorCode: 'others',
      errorMessage: 'Activity error',
    });

    await expect(photos.pick('camera', 1)).rejects.toThrow('Activity error');
  });
});

describe('resize', () => {
  const resizeRequest = {
    source: 'cache/source',
    destination: 'documents/photo.jpg',
    maxLongEdge: 2048,
  };

  beforeEach(() => {
    ImageResizer.createResizedImage.mockResolvedValue({
      uri: 'file:///tmp/a.jpg',
      width: 2048,
      height: 1536,
    });
  });

  it('requests a JPEG without EXIF data that is never enlarged', async () => {
    await photos.resize(resizeRequest);

    expect(ImageResizer.createResizedImage).toHaveBeenCalledWith(
      'file:///Caches/source',
      2048,
      2048,
      'JPEG',
      85,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it('writes the destination and returns its size', async () => {
    const size = await photos.resize(resizeRequest);

    expect(size).toEqual({ width: 2048, height: 1536 });
    expect([...contentByPath.keys()]).toEqual(['/Documents/photo.jpg']);
  });
});
