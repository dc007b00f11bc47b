import {
  findMediaLimitError,
  MAX_FILE_NAME_LENGTH,
  type MediaKind,
  type MediaLimitError,
  type MediaMeta,
} from '@capsule/contract';

import type { PickedFile } from '../../services/pickers';
import type { Services } from '../../services/Services';
import type { DraftEditor } from '../drafts/DraftEditor';
import type { DraftStore } from '../drafts/DraftStore';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;

/** iOS players choose a decoder by extension, so a local file always needs one. */
const DEFAULT_EXTENSION_BY_KIND = { photo: '.jpg', video: '.mp4', audio: '.m4a', file: '' };

export interface NewMedia extends PickedFile {
  kind: MediaKind;
  durationSec?: number | null;
  meta?: MediaMeta;
}

export type RejectionReason = MediaLimitError | 'attachment_limit_reached' | 'import_failed';

export interface RejectedMedia {
  media: NewMedia;
  reason: RejectionReason;
}

interface MediaImporterDependencies extends Pick<
  Services,
  'files' | 'mediaPicker' | 'errorReporter' | 'createId'
> {
  store: DraftStore;
  editor: DraftEditor;
}

function findExtension(name: string | null): string | undefined {
  return EXTENSION_PATTERN.exec(name ?? '')?.[0];
}

/** A picker may convert a file and keep its name, so the URI's extension comes first. */
function getLocalExtension({ uri, fileName, kind }: NewMedia): string {
  return findExtension(uri) ?? findExtension(fileName) ?? DEFAULT_EXTENSION_BY_KIND[kind];
}

/** Shortens a name to the server's limit and keeps its extension. */
function fitFileName(fileName: string | null): string | null {
  if (!fileName) return null;
  const extension = findExtension(fileName) ?? '';
  const stem = [...fileName.slice(0, fileName.length - extension.length)];
  return stem.slice(0, MAX_FILE_NAME_LENGTH - extension.length).join('') + extension;
}

/** Copies picked files into the app's storage and adds them to a draft as pending uploads. */
export class MediaImporter {
  constructor(private readonly dependencies: MediaImporterDependencies) {}

  /** Adds the items in order, and resolves to those that were refused. Never rejects. */
  async addMedia(draftId: string, items: NewMedia[]): Promise<RejectedMedia[]> {
    const { store } = this.dependencies;
    const rejections: RejectedMedia[] = [];
    store.files.changeImportCount(draftId, items.length);
    for (const media of items) {
      const reason = this.findLimitError(draftId, media) ?? (await this.addFile(draftId, media));
      if (reason) rejections.push({ media, reason });
      store.files.changeImportCount(draftId, -1);
    }
    return rejections;
  }

  private findLimitError(draftId: string, media: NewMedia): RejectionReason | null {
    const { editor, store } = this.dependencies;
    if (!editor.canAddAttachment(store.resolveDraftId(draftId))) return 'attachment_limit_reached';
    // An unreported size passes here and is checked once the copy has been measured.
    return findMediaLimitError({ ...media, sizeBytes: media.sizeBytes ?? 1 });
  }

  private async addFile(draftId: string, media: NewMedia): Promise<RejectionReason | null> {
    const { store, errorReporter, createId } = this.dependencies;
    const id = createId();
    const pathStem = `${store.files.directory}/${id}`;
    const paths = {
      id,
      path: pathStem + getLocalExtension(media),
      posterPath: `${pathStem}-poster.jpg`,
    };
    const reason = await this.copyAndAttach(draftId, media, paths).catch((error: unknown) => {
      errorReporter.reportError(error);
      return 'import_failed' as const;
    });
    // The source must not outlive the seal. A refused one is kept, so that saving can be retried.
    if (reason) await store.files.deletePaths([paths.path, paths.posterPath]);
    else await store.files.deleteTemporaryFile(media.uri);
    return reason;
  }

  private async copyAndAttach(
    draftId: string,
    media: NewMedia,
    { id, path, posterPath }: { id: string; path: string; posterPath: string },
  ): Promise<RejectionReason | null> {
    const { files, editor, store } = this.dependencies;
    const sizeBytes = await files.importFile(media.uri, path);
    const limitError = findMediaLimitError({ ...media, sizeBytes });
    if (limitError) return limitError;
    const hasPoster = media.kind === 'video' && (await this.createPoster(path, posterPath));
    const isAdded = editor.addAttachment(store.resolveDraftId(draftId), {
      id,
      kind: media.kind,
      fileName: fitFileName(media.fileName),
      mimeType: media.mimeType,
      sizeBytes,
      durationSec: media.durationSec ?? null,
      meta: media.meta ?? {},
      path,
      posterPath: hasPoster ? posterPath : null,
      links: null,
      isOnServer: false,
      uploadState: 'pending',
      failureReason: null,
    });
    return isAdded ? null : 'attachment_limit_reached';
  }

  /** Returns false on failure: a video without a poster is still worth keeping. */
  private async createPoster(videoPath: string, posterPath: string): Promise<boolean> {
    const { store, files, mediaPicker, errorReporter } = this.dependencies;
    try {
      const posterUri = await mediaPicker.createVideoPoster(files.getUri(videoPath));
      await files
        .importFile(posterUri, posterPath)
        .finally(() => store.files.deleteTemporaryFile(posterUri));
      return true;
    } catch (error) {
      errorReporter.reportError(error);
      return false;
    }
  }
}
