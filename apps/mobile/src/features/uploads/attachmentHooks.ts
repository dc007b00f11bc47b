import type { MetaAttachment } from '@capsule/contract';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { DraftAttachment, DraftMediaAttachment } from '../drafts/DraftAttachment';
import { useDraftValue } from '../drafts/draftHooks';
import { useDraftServices } from '../drafts/DraftServicesContext';
import type { NewMedia, RejectedMedia } from './MediaImporter';

const NO_ATTACHMENTS: DraftAttachment[] = [];

export interface AttachmentActions {
  /** Resolves to the items that were refused. Never rejects. */
  addMedia: (items: NewMedia[]) => Promise<RejectedMedia[]>;
  /** Replaces the attachment of the same kind, if there is one. */
  setMetaAttachment: (attachment: MetaAttachment) => 'attachment_limit_reached' | null;
  removeAttachment: (attachmentId: string) => void;
  retryUpload: (attachmentId: string) => void;
}

/** The array keeps its identity while the text changes. */
export function useDraftAttachments(draftId: string): DraftAttachment[] {
  return useDraftValue(draftId, (draft) => draft.attachments) ?? NO_ATTACHMENTS;
}

/** Counts the picked files that are still being copied into the app's storage. */
export function useImportCount(draftId: string): number {
  return useStore(useDraftServices().store.files.importCounts, (counts) => counts[draftId] ?? 0);
}

export function useAttachmentActions(draftId: string): AttachmentActions {
  const { editor, mediaImporter, uploadQueue } = useDraftServices();
  return useMemo(
    () => ({
      addMedia: (items) => mediaImporter.addMedia(draftId, items),
      setMetaAttachment: (attachment) => editor.setMetaAttachment(draftId, attachment),
      removeAttachment: (attachmentId) => editor.removeAttachment(draftId, attachmentId),
      retryUpload: (attachmentId) => uploadQueue.retryUpload(draftId, attachmentId),
    }),
    [draftId, editor, mediaImporter, uploadQueue],
  );
}

export function useUploadedBytes(attachments: DraftMediaAttachment[]): number {
  return useStore(useDraftServices().uploadQueue.uploadedBytes, (uploadedBytes) =>
    attachments.reduce(
      (sum, { id, uploadState, sizeBytes }) =>
        sum + (uploadState === 'uploaded' ? sizeBytes : (uploadedBytes[id] ?? 0)),
      0,
    ),
  );
}

/** Returns the uploaded fraction of the file, from 0 to 1. */
export function useUploadProgress(attachment: DraftMediaAttachment): number {
  return useUploadedBytes([attachment]) / Math.max(attachment.sizeBytes, 1);
}
