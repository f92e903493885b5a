import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

const mockDatabase = {
  getAllKeys: jest.fn(async () => ['a', 'b']),
  getMany: jest.fn(async (keys: string[]) =>
    Object.fromEntries(keys.map(key => [key, `value of ${key}`])),
  ),
  setMany: jest.fn(),
  removeMany: jest.fn(),
};

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(() => mockDatabase),
}));

const KEYS = Array.from({ length: 2000 }, (_, index) => `key${index}`);
const EXPECTED_BATCH_CALLS = [
  [KEYS.slice(0, 900)],
  [KEYS.slice(900, 1800)],
  [KEYS.slice(1800)],
];

beforeEach(() => jest.clearAllMocks());

test('keys are listed from the named database', async () => {
  expect(await createStorage('wetside').getAllKeys()).toEqual(['a', 'b']);
  expect(createAsyncStorage).toHaveBeenCalledWith('wetside');
});

test('a large read is split into batches of 900 keys', async () => {
  await createStorage('wetside').getMany(KEYS);

  expect(mockDatabase.getMany.mock.calls).toEqual(EXPECTED_BATCH_CALLS);
});

test('a large read returns the values of every batch', async () => {
  const values = await createStorage('wetside').getMany(KEYS);

  expect(Object.values(values)).toEqual(KEYS.map(key => `value of ${key}`));
});

test('a key that the library omits reads as null', async () => {
  mockDatabase.getMany.mockResolvedValueOnce({});

  expect(await createStorage('wetside').getMany(['absent'])).toEqual({
    absent: null,
  });
});

test('a read error is not mistaken for empty storage', async () => {
  mockDatabase.getMany.mockRejectedValueOnce(new Error('Row too big'));

  await expect(createStorage('wetside').getMany(['a'])).rejects.toThrow(
    'Row too big',
  );
});

test('a large write is one call, so it is atomic', async () => {
  const entries = Object.fromEntries(KEYS.map(key => [key, 'value']));

  await createStorage('wetside').setMany(entries);

  expect(mockDatabase.setMany.mock.calls).toEqual([[entries]]);
});

test('a large removal is split into batches of 900 keys', async () => {
  await createStorage('wetside').removeMany(KEYS);

  expect(mockDatabase.removeMany.mock.calls).toEqual(EXPECTED_BATCH_CALLS);
});
