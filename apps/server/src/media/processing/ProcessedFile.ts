/** A verified upload, in the form in which it is stored. */
export interface ProcessedFile {
  /** The bytes to store, or the path of a local file that holds them. */
  content: Buffer | { path: string };
  /** Detected from the bytes. Absent for kind `file`, which is not inspected. */
  mimeType?: string;
  durationSec?: number;
  /** In pixels, as displayed. */
  dimensions?: { width: number; height: number };
  /** A JPEG. */
  thumbnail?: Buffer;
}
