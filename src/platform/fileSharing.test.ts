import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import { fileSharing } from './fileSharing';

const mockFiles = new Map<string, string>();

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  exists: async () => mockFiles.size > 0,
  unlink: jest.fn(async () => mockFiles.clear()),
  writeFile: async (path: string, text: string) => mockFiles.set(path, text),
  appendFile: jest.fn(async (path: string, text: string) =>
    mockFiles.set(path, mockFiles.get(path) + text),
  ),
}));

beforeEach(() => {
  jest.clearAllMocks();
  mockFiles.clear();
});

it('writes every chunk in order before the share sheet opens', async () => {
  let sharedText: string | undefined;
  jest.mocked(Share.open).mockImplementationOnce(async () => {
    sharedText = mockFiles.get('/cache/exports/sales.csv');
    return { success: true, message: '' };
  });

  await fileSharing.shareCsvFile('sales.csv', ['header\r\n', 'row\r\n']);

  expect(sharedText).toBe('header\r\nrow\r\n');
});

it('shares a CSV file URL and accepts a dismissal', async () => {
  await fileSharing.shareCsvFile('sales.csv', ['row']);

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/exports/sales.csv',
    type: 'text/csv',
    failOnCancel: false,
  });
});

it('replaces path and URL delimiters in the file name', async () => {
  await fileSharing.shareCsvFile('a/b #1?.csv', ['row']);

  expect([...mockFiles.keys()]).toEqual(['/cache/exports/a-b--1-.csv']);
});

it('deletes the previous export', async () => {
  await fileSharing.shareCsvFile('first.csv', ['row']);

  await fileSharing.shareCsvFile('second.csv', ['row']);

  expect([...mockFiles.keys()]).toEqual(['/cache/exports/second.csv']);
});

it('converts a write failure to exportFailed', async () => {
  jest.mocked(FileSystem.appendFile).mockRejectedValueOnce({ code: 'ENOSPC' });

  await expect(
    fileSharing.shareCsvFile('sales.csv', ['row']),
  ).rejects.toMatchObject({ code: 'exportFailed' });
});

it('deletes the export directory', async () => {
  await fileSharing.shareCsvFile('sales.csv', ['row']);

  await fileSharing.deleteSharedFiles();

  expect(FileSystem.unlink).toHaveBeenCalledWith('/cache/exports');
});

it('skips the deletion when no export exists', async () => {
  await fileSharing.deleteSharedFiles();

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});
