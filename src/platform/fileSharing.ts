import FileSystem from 'react-native-fs';
import Share from 'react-native-share';
import type { FileSharing } from '../services/types';
import { convertErrors } from './convertErrors';

// react-native-share's Android FileProvider covers the cache directory, but not
// the documents directory.
const EXPORT_DIRECTORY = `${FileSystem.CachesDirectoryPath}/exports`;

export const fileSharing: FileSharing = {
  shareCsvFile: (fileName, chunks) =>
    convertErrors('exportFailed', 'shareCsvFile', async () => {
      // The receiving app can read a file after the sheet closes, so each
      // export deletes the previous file and not its own.
      await deleteExportDirectory();
      const filePath = await writeExportFile(fileName, chunks);
      await Share.open({
        url: `file://${filePath}`,
        type: 'text/csv',
        failOnCancel: false,
      });
    }),

  deleteSharedFiles: () =>
    convertErrors('exportFailed', 'deleteSharedFiles', deleteExportDirectory),
};

async function writeExportFile(
  fileName: string,
  chunks: string[],
): Promise<string> {
  // These characters are delimiters in a path or in a file URL.
  const filePath = `${EXPORT_DIRECTORY}/${fileName.replace(
    /[/\\?#%\s]/g,
    '-',
  )}`;
  await FileSystem.mkdir(EXPORT_DIRECTORY);
  await FileSystem.writeFile(filePath, '', 'utf8');
  for (const chunk of chunks) {
    await FileSystem.appendFile(filePath, chunk, 'utf8');
  }
  return filePath;
}

async function deleteExportDirectory(): Promise<void> {
  if (await FileSystem.exists(EXPORT_DIRECTORY)) {
    await FileSystem.unlink(EXPORT_DIRECTORY);
  }
}
