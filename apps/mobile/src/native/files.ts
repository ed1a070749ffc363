import {
  CachesDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { getServices, type Files, type TemporaryFile } from '../services';

// On Android, react-native-share can only share private files from the cache directory.
const ROOT_DIRECTORY = `${CachesDirectoryPath}/shared-files`;
const FILE_SCHEME = 'file://';
const PROGRESS_INTERVAL_MS = 200;
export const ANDROID_DELETE_DELAY_MS = 5 * 60_000;

type FileMetadata = Omit<TemporaryFile, 'uri'>;

/** Each file has its own directory, so that equal file names never collide. */
async function createFile(
  { fileName, mimeType }: FileMetadata,
  writeContent: (path: string) => Promise<void>,
): Promise<TemporaryFile> {
  const directory = `${ROOT_DIRECTORY}/${createUuid()}`;
  const path = `${directory}/${fileName.replace(/[^\w.-]/g, '-')}`;
  await mkdir(directory);
  try {
    await writeContent(path);
  } catch (error) {
    await unlink(directory);
    throw error;
  }
  return { uri: FILE_SCHEME + path, fileName, mimeType };
}

export function moveToTemporaryFile(
  sourcePath: string,
  metadata: FileMetadata,
): Promise<TemporaryFile> {
  return createFile(metadata, (path) => moveFile(sourcePath, path));
}

/** Deletes the files that remain if the app was closed during or soon after a share. */
export async function deleteTemporaryFiles(): Promise<void> {
  if (await exists(ROOT_DIRECTORY)) await unlink(ROOT_DIRECTORY);
}

export const files: Files = {
  writeFile: ({ base64, ...metadata }) =>
    createFile(metadata, (path) => writeFile(path, base64, 'base64')),

  downloadFile: ({ url, headers, onProgress, ...metadata }) =>
    createFile(metadata, async (path) => {
      const { statusCode } = await downloadFile({
        fromUrl: url,
        toFile: path,
        headers,
        cacheable: false,
        progressInterval: PROGRESS_INTERVAL_MS,
        progress: ({ bytesWritten }) => onProgress(bytesWritten),
      }).promise;
      if (statusCode !== 200) throw new Error(`Download failed with statusCode ${statusCode}.`);
    }),

  async deleteFile({ uri }) {
    const directory = uri.slice(FILE_SCHEME.length, uri.lastIndexOf('/'));
    if (Platform.OS === 'android') {
      // An Android share can resolve before the receiving app has read the file.
      setTimeout(() => {
        unlink(directory).catch((error) => getServices().crashReporter.recordError(error));
      }, ANDROID_DELETE_DELAY_MS);
    } else {
      await unlink(directory);
    }
  },
};
