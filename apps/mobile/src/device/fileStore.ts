import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import ImageCropPicker from 'react-native-image-crop-picker';

import type { FileStore } from '../services/files';
import { encodePath, sanitizeFileName } from './fileNames';

const DOWNLOAD_DIRECTORY_NAME = 'downloads';

/** The rest of the cache directory holds files that libraries keep open, such as fonts. */
const MEDIA_CACHE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  // expo-audio, on Android and on iOS
  'Audio',
  'ExpoAudio',
  'ImageManipulator',
  'react-native-image-crop-picker',
];

function resolveUri(directory: Directory, path: string): string {
  return `${directory.uri.replace(/\/$/, '')}/${encodePath(path)}`;
}

function getUri(path: string): string {
  return resolveUri(Paths.document, path);
}

function deleteIfExists(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri);
  if (!exists) return;
  const entry = isDirectory ? new Directory(uri) : new File(uri);
  entry.delete();
}

function listFilePaths(directoryPath: string): string[] {
  const directory = new Directory(getUri(directoryPath));
  if (!directory.exists) return [];
  const files = directory.list().filter((entry) => entry instanceof File);
  return files.map(({ name }) => `${directoryPath}/${name}`);
}

/** On iOS, /var is a symbolic link to /private/var, and URIs use both. */
function normalizeUri(uri: string): string {
  return new URL(uri).href.replace('file:///private/var/', 'file:///var/');
}

function isTemporaryFile(uri: string): boolean {
  const directories = [Paths.cache];
  if (Platform.OS === 'ios') directories.push(new Directory(Paths.document.parentDirectory, 'tmp'));
  return directories.some((directory) =>
    normalizeUri(uri).startsWith(normalizeUri(resolveUri(directory, ''))),
  );
}

function readFileRange(uri: string, offset: number, length: number): Uint8Array<ArrayBuffer> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Converts an exception of the library's synchronous API to a rejection. */
function runAsPromise<Result>(operation: () => Result): Promise<Result> {
  return new Promise((resolve) => resolve(operation()));
}

export const fileStore: FileStore = {
  getUri,
  hasFile: (path) => runAsPromise(() => new File(getUri(path)).exists),
  readBytes: (path, offset, length) =>
    runAsPromise(() => readFileRange(getUri(path), offset, length)),
  deletePath: (path) => runAsPromise(() => deleteIfExists(getUri(path))),
  listFiles: (directoryPath) => runAsPromise(() => listFilePaths(directoryPath)),
  deleteTemporaryFile: (uri) =>
    runAsPromise(() => {
      if (isTemporaryFile(uri)) deleteIfExists(uri);
    }),
  clearDownloads: () =>
    runAsPromise(() => deleteIfExists(resolveUri(Paths.cache, DOWNLOAD_DIRECTORY_NAME))),

  async importFile(sourceUri, path) {
    const file = new File(getUri(path));
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file, { overwrite: true });
    return file.size;
  },

  async downloadToCache(url, fileName) {
    // One directory for each download: another app may still be reading a file of the same name.
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    const file = new File(resolveUri(directory, sanitizeFileName(fileName)));
    try {
      await File.downloadFileAsync(url, file);
    } catch (error) {
      // Android leaves a partial file.
      directory.delete();
      throw error;
    }
    return file.uri;
  },

  async clearCaches() {
    MEDIA_CACHE_DIRECTORY_NAMES.forEach((name) => deleteIfExists(resolveUri(Paths.cache, name)));
    await Promise.all([
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
      // On iOS the picker writes outside the cache directory. On Android 10 and earlier, `clean`
      // would prompt for the storage permission.
      Platform.OS === 'ios' && ImageCropPicker.clean(),
    ]);
  },
};
