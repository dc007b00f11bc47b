import type { PermissionDenied } from './results';

/** `uri` is temporary: copy it with `FileStore.importFile`, which also measures the file. */
export interface PickedFile {
  uri: string;
  fileName: string | null;
  mimeType: string | null;
  /** Null when the platform does not report it. */
  sizeBytes: number | null;
}

/** A photo is always a JPEG. */
export interface PickedMedia extends PickedFile {
  kind: 'photo' | 'video';
  durationSec: number | null;
}

/** A picker rejects when it cannot read the selection. */
export type PickResult<Item> =
  { status: 'picked'; items: Item[] } | { status: 'cancelled' } | PermissionDenied;

export interface MediaPicker {
  pickFromLibrary(maxCount: number): Promise<PickResult<PickedMedia>>;
  captureWithCamera(kind: 'photo' | 'video'): Promise<PickResult<PickedMedia>>;
  /** Returns the temporary URI of a JPEG of the video's first frame. */
  createVideoPoster(videoUri: string): Promise<string>;
}

export interface DocumentPicker {
  pickDocuments(): Promise<PickResult<PickedFile>>;
}
