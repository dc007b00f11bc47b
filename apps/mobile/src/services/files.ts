/**
 * The app's own persistent files. A `path` is relative to the document directory, because iOS
 * moves that directory when the app is updated. Persist paths, never URIs.
 */
export interface FileStore {
  /** Copies a picked or recorded file to `path`, creating directories. Returns its size in bytes. */
  importFile(sourceUri: string, path: string): Promise<number>;
  /** Returns a URI that images, players and the share sheet accept. */
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Returns the paths of the files directly in `directoryPath`, or none when it is missing. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** Reads at most `length` bytes without loading the rest of the file. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  /** Deletes a file, or a directory with its contents. A missing path is not an error. */
  deletePath(path: string): Promise<void>;
  /** Deletes a picked or recorded file if it is the app's own copy. Ignores any other `uri`. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Streams `url` into the cache directory under `fileName`. Returns the file's URI. */
  downloadToCache(url: string, fileName: string): Promise<string>;
  /** Deletes the files of `downloadToCache`. */
  clearDownloads(): Promise<void>;
  /** Deletes downloads, cached images, and the temporary files of pickers and the recorder. */
  clearCaches(): Promise<void>;
}
