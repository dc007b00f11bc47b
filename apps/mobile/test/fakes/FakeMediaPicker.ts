import type { MediaPicker, PickedMedia, PickResult } from '../../src/services/pickers';
import type { FakeFileStore } from './FakeFileStore';
import type { FakePermissions } from './FakePermissions';
import { SAMPLE_DURATION_SEC, SAMPLE_PHOTO_BYTES, SAMPLE_VIDEO_BYTES } from './sampleFiles';
import { SelectionQueue } from './SelectionQueue';

type MediaOptions = Partial<Omit<PickedMedia, 'uri'>> & { bytes?: Uint8Array };

const DEFAULTS_BY_KIND = {
  photo: {
    bytes: SAMPLE_PHOTO_BYTES,
    fileName: 'photo.jpg',
    mimeType: 'image/jpeg',
    durationSec: null,
  },
  video: {
    bytes: SAMPLE_VIDEO_BYTES,
    fileName: 'video.mp4',
    mimeType: 'video/mp4',
    durationSec: SAMPLE_DURATION_SEC,
  },
};

export class FakeMediaPicker implements MediaPicker {
  readonly libraryMaxCounts: number[] = [];
  readonly cameraKinds: PickedMedia['kind'][] = [];
  /** While set, `createVideoPoster` rejects with it. */
  posterError: Error | null = null;
  private readonly selections = new SelectionQueue<PickedMedia>();

  constructor(
    private readonly files: FakeFileStore,
    private readonly permissions: FakePermissions,
  ) {}

  /** Queues one selection for the library or the camera. `{}` is a valid photo. */
  queueSelection(items: MediaOptions[]): void {
    this.selections.enqueue(items.map((options) => this.createItem(options)));
  }

  queueError(error: Error): void {
    this.selections.enqueue(error);
  }

  async pickFromLibrary(maxCount: number): Promise<PickResult<PickedMedia>> {
    this.libraryMaxCounts.push(maxCount);
    return this.permissions.findDenial('photos') ?? this.selections.dequeueResult();
  }

  async captureWithCamera(kind: PickedMedia['kind']): Promise<PickResult<PickedMedia>> {
    this.cameraKinds.push(kind);
    return this.permissions.findDenial('camera') ?? this.selections.dequeueResult();
  }

  async createVideoPoster(): Promise<string> {
    if (this.posterError) throw this.posterError;
    return this.files.createTemporaryFile(SAMPLE_PHOTO_BYTES);
  }

  private createItem({ kind = 'photo', ...options }: MediaOptions): PickedMedia {
    const { bytes, ...fields } = { ...DEFAULTS_BY_KIND[kind], ...options };
    return { kind, uri: this.files.createTemporaryFile(bytes), sizeBytes: bytes.length, ...fields };
  }
}
