import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { SensitiveInfo } from 'react-native-sensitive-info';

import { createFakeStorage } from '@dev/services/storage';

import { createKeyValueStorage, secureStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));
jest.mock('react-native-sensitive-info', () => ({
  SensitiveInfo: { getItem: jest.fn(), setItem: jest.fn() },
}));

describe('keyValueStorage', () => {
  const keys = Array.from({ length: 2000 }, (_, index) => `key-${index}`);
  const entries = Object.fromEntries(keys.map(key => [key, 'value']));
  let database;

  beforeEach(async () => {
    database = createFakeStorage();
    await database.setMany(entries);
    createAsyncStorage.mockReturnValue(database);
  });

  it('merges the batches of a large read', async () => {
    expect(await createKeyValueStorage().getMany(keys)).toEqual(entries);
  });

  it.each(['getMany', 'removeMany'])(
    'keeps each %s call within the SQLite parameter limit',
    async method => {
      const spy = jest.spyOn(database, method);

      await createKeyValueStorage()[method](keys);

      expect(spy.mock.calls.map(([batch]) => batch.length)).toEqual([
        900, 900, 200,
      ]);
    },
  );

  it('keeps each setMany call within the SQLite parameter limit', async () => {
    const spy = jest.spyOn(database, 'setMany');

    await createKeyValueStorage().setMany(entries);

    expect(spy.mock.calls.map(([batch]) => Object.keys(batch))).toEqual([
      keys.slice(0, 900),
      keys.slice(900, 1800),
      keys.slice(1800),
    ]);
  });
});

describe('secureStorage', () => {
  it('stores a value without requiring biometrics', async () => {
    await secureStorage.setItem('token', 'secret');

    expect(SensitiveInfo.setItem).toHaveBeenCalledWith('token', 'secret', {
      accessControl: 'none',
    });
  });

  it.each([
    [{ value: 'secret' }, 'secret'],
    [null, null],
  ])('maps the stored item %j to %j', async (item, expectedValue) => {
    SensitiveInfo.getItem.mockResolvedValue(item);

    expect(await secureStorage.getItem('token')).toBe(expectedValue);
  });
});
