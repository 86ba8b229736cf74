import { pick } from '@react-native-documents/picker';

import { contentByPath, resetFileSystem } from '@test/fakeFileAccess';

import { documents } from './documents';
import { getAbsolutePath } from './files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  types: {},
}));
jest.mock('react-native-file-access', () => require('@test/fakeFileAccess'));

beforeEach(resetFileSystem);

it('returns a copy of the chosen file under its original name', async () => {
  contentByPath.set('/Inbox/My items.csv', 'Name');
  pick.mockResolvedValue([
    {
      uri: 'file:///Inbox/My%20items.csv',
      name: 'My items.csv',
      type: 'text/csv',
    },
  ]);

  const file = await documents.pickSpreadsheet();

  expect(file).toMatchObject({ name: 'My items.csv', mimeType: 'text/csv' });
  expect(contentByPath.get(getAbsolutePath(file.path))).toBe('Name');
});

it('returns null when the picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documents.pickSpreadsheet()).toBeNull();
});

it('rejects with any other picker error', async () => {
  const error = { code: 'UNABLE_TO_OPEN_FILE_TYPE' };
  pick.mockRejectedValue(error);

  await expect(documents.pickSpreadsheet()).rejects.toBe(error);
});
