import { useIsOnline } from '../../../../api/useIsOnline';
import type { DraftMediaAttachment } from '../../../drafts/DraftAttachment';
import { canRetryUpload } from '../../../uploads/uploadFailures';

/** `failed` can be retried. `refused` can only be removed. */
export type UploadStatus = 'uploaded' | 'uploading' | 'offline' | 'failed' | 'refused';

export function useUploadStatus(attachment: DraftMediaAttachment): UploadStatus {
  const isOnline = useIsOnline();
  if (attachment.uploadState === 'uploaded') return 'uploaded';
  if (attachment.uploadState === 'pending') return isOnline ? 'uploading' : 'offline';
  return canRetryUpload(attachment) ? 'failed' : 'refused';
}
