import { createStorage } from './storage';

const mockDatabase = {
  getMany: jest.fn(),
  setMany: jest.fn(),
  removeMany: jest.fn(),
  getAllKeys: jest.fn(),
};
jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => mockDatabase,
}));

const storage = createStorage();

beforeEach(() => jest.resetAllMocks());

it('returns null for a key that the database omits', async () => {
  mockDatabase.getMany.mockResolvedValue({ games: '[]' });

  expect(await storage.getMany(['games', 'goals'])).toEqual({
    games: '[]',
    goals: null,
  });
});

it('writes all entries in one atomic call', async () => {
  await storage.setMany({ games: '[]', goals: '[]' });

  expect(mockDatabase.setMany.mock.calls).toEqual([
    [{ games: '[]', goals: '[]' }],
  ]);
});

it.each([
  ['getMany', 'storageReadFailed', () => storage.getMany(['games'])],
  ['getAllKeys', 'storageReadFailed', () => storage.getAllKeys()],
  ['setMany', 'storageWriteFailed', () => storage.setMany({ games: '[]' })],
  ['removeMany', 'storageWriteFailed', () => storage.removeMany(['games'])],
] as const)('converts a %s failure to %s', async (methodName, code, action) => {
  mockDatabase[methodName].mockRejectedValue(new Error('SQLITE_IOERR'));

  await expect(action()).rejects.toMatchObject({ name: 'AppError', code });
});
