import type { FileStore } from '../../src/services/files';
import type { FetchFunction } from '../../src/services/Services';

const DOCUMENT_DIRECTORY = 'file:///documents/';
const CACHE_DIRECTORY = 'file:///cache/';
const DOWNLOAD_DIRECTORY = `${CACHE_DIRECTORY}downloads/`;

export class FakeFileStore implements FileStore {
  readonly bytesByUri = new Map<string, Uint8Array>();
  /** While set, `importFile` rejects with it, as on a full disk. */
  importError: Error | null = null;
  private temporaryFileCount = 0;

  constructor(private readonly fetch: FetchFunction) {}

  /** Stores `bytes` in the cache directory, as a picker does, and returns the URI. */
  createTemporaryFile(bytes: Uint8Array): string {
    this.temporaryFileCount += 1;
    const uri = `${CACHE_DIRECTORY}temporary-${this.temporaryFileCount}`;
    this.bytesByUri.set(uri, bytes);
    return uri;
  }

  /** Returns the path of every imported file. */
  listPaths(): string[] {
    return [...this.bytesByUri.keys()]
      .filter((uri) => uri.startsWith(DOCUMENT_DIRECTORY))
      .map((uri) => uri.slice(DOCUMENT_DIRECTORY.length));
  }

  getBytes(uri: string): Uint8Array {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  }

  async importFile(sourceUri: string, path: string): Promise<number> {
    if (this.importError) throw this.importError;
    const bytes = this.getBytes(sourceUri);
    this.bytesByUri.set(this.getUri(path), bytes);
    return bytes.length;
  }

  getUri(path: string): string {
    return DOCUMENT_DIRECTORY + path;
  }

  async hasFile(path: string): Promise<boolean> {
    return this.bytesByUri.has(this.getUri(path));
  }

  async readBytes(path: string, offset: number, length: number): Promise<Uint8Array<ArrayBuffer>> {
    return new Uint8Array(this.getBytes(this.getUri(path)).subarray(offset, offset + length));
  }

  async listFiles(directoryPath: string): Promise<string[]> {
    return this.listPaths().filter((path) => path.startsWith(`${directoryPath}/`));
  }

  async deleteTemporaryFile(uri: string): Promise<void> {
    if (uri.startsWith(CACHE_DIRECTORY)) this.bytesByUri.delete(uri);
  }

  async deletePath(path: string): Promise<void> {
    this.bytesByUri.delete(this.getUri(path));
    this.deleteDirectory(`${this.getUri(path)}/`);
  }

  async downloadToCache(url: string, fileName: string): Promise<string> {
    const response = await this.fetch(url, { method: 'GET' });
    if (!response.ok) throw new Error(`Download failed with status ${response.status}`);
    const uri = DOWNLOAD_DIRECTORY + fileName;
    this.bytesByUri.set(uri, new Uint8Array(await response.arrayBuffer()));
    return uri;
  }

  async clearDownloads(): Promise<void> {
    this.deleteDirectory(DOWNLOAD_DIRECTORY);
  }

  async clearCaches(): Promise<void> {
    this.deleteDirectory(CACHE_DIRECTORY);
  }

  private deleteDirectory(directoryUri: string): void {
    for (const uri of [...this.bytesByUri.keys()]) {
      if (uri.startsWith(directoryUri)) this.bytesByUri.delete(uri);
    }
  }
}
