import type { FileStore } from '@capsule/mobile/src/services/files';
import type { FetchFunction } from '@capsule/mobile/src/services/Services';
import { delMany, entries, set } from 'idb-keyval';

/** Keeps files in IndexedDB, so that they survive a reload as a phone's survive a restart. */
export class BrowserFileStore implements FileStore {
  private readonly filesByPath = new Map<string, { blob: Blob; uri: string }>();

  private constructor(private readonly fetchFromServer: FetchFunction) {}

  /** Loads every stored file first, because `getUri` is synchronous. */
  static async load(fetchFromServer: FetchFunction): Promise<BrowserFileStore> {
    const store = new BrowserFileStore(fetchFromServer);
    for (const [path, blob] of await entries<string, Blob>()) store.registerFile(path, blob);
    return store;
  }

  async importFile(sourceUri: string, path: string): Promise<number> {
    const source = await (await fetch(sourceUri)).blob();
    // A picked file's blob references the original on disk, so its bytes are copied.
    const blob = new Blob([await source.arrayBuffer()], { type: source.type });
    await set(path, blob);
    this.registerFile(path, blob);
    return blob.size;
  }

  getUri(path: string): string {
    return this.filesByPath.get(path)?.uri ?? `blob:${location.origin}/missing`;
  }

  hasFile(path: string): Promise<boolean> {
    return Promise.resolve(this.filesByPath.has(path));
  }

  async readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    const file = this.filesByPath.get(path);
    if (!file) throw new Error(`No file exists at ${path}`);
    return new Uint8Array(await file.blob.slice(offset, offset + length).arrayBuffer());
  }

  listFiles(directoryPath: string): Promise<string[]> {
    const paths = [...this.filesByPath.keys()];
    return Promise.resolve(
      paths.filter((path) => path.slice(0, path.lastIndexOf('/')) === directoryPath),
    );
  }

  deleteTemporaryFile(uri: string): Promise<void> {
    URL.revokeObjectURL(uri);
    return Promise.resolve();
  }

  async deletePath(path: string): Promise<void> {
    const filePaths = [...this.filesByPath.keys()].filter(
      (filePath) => filePath === path || filePath.startsWith(`${path}/`),
    );
    for (const filePath of filePaths) this.filesByPath.delete(filePath);
    await delMany(filePaths);
  }

  /** The URI's fragment carries `fileName` to the sharing stand-in. */
  async downloadToCache(url: string, fileName: string): Promise<string> {
    const response = await this.fetchFromServer(url, { method: 'GET' });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    return `${URL.createObjectURL(await response.blob())}#${encodeURIComponent(fileName)}`;
  }

  /** Downloads exist only in memory. */
  clearDownloads(): Promise<void> {
    return Promise.resolve();
  }

  /** The browser manages its image cache. */
  clearCaches(): Promise<void> {
    return Promise.resolve();
  }

  private registerFile(path: string, blob: Blob): void {
    this.filesByPath.set(path, { blob, uri: URL.createObjectURL(blob) });
  }
}
