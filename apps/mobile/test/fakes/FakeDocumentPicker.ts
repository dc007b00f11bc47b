import type { DocumentPicker, PickedFile, PickResult } from '../../src/services/pickers';
import type { FakeFileStore } from './FakeFileStore';
import { SAMPLE_DOCUMENT_BYTES } from './sampleFiles';
import { SelectionQueue } from './SelectionQueue';

type DocumentOptions = Partial<Omit<PickedFile, 'uri'>> & { bytes?: Uint8Array };

export class FakeDocumentPicker implements DocumentPicker {
  private readonly selections = new SelectionQueue<PickedFile>();

  constructor(private readonly files: FakeFileStore) {}

  /** Queues one selection. `{}` is a small text file. */
  queueSelection(items: DocumentOptions[]): void {
    this.selections.enqueue(items.map((options) => this.createItem(options)));
  }

  queueError(error: Error): void {
    this.selections.enqueue(error);
  }

  async pickDocuments(): Promise<PickResult<PickedFile>> {
    return this.selections.dequeueResult();
  }

  private createItem({ bytes = SAMPLE_DOCUMENT_BYTES, ...fields }: DocumentOptions): PickedFile {
    return {
      uri: this.files.createTemporaryFile(bytes),
      fileName: 'recipe.txt',
      mimeType: 'text/plain',
      sizeBytes: bytes.length,
      ...fields,
    };
  }
}
