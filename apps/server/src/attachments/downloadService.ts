import { findSessionUser } from '../auth/sessionRepository.ts';
import { findMembership, isActionAllowed } from '../capsules/capsuleAccess.ts';
import type { Database } from '../database/schema.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import type { DownloadableFile } from '../media/createFileResponse.ts';
import { getDownloadFileName, UNKNOWN_MIME_TYPE } from '../media/fileNames.ts';
import { THUMBNAIL_PATH_SEGMENT, type MediaGrant } from '../media/MediaLinkSigner.ts';
import { findAttachment } from './attachmentRepository.ts';
import type { AttachmentRow } from './attachmentTables.ts';
import { getOriginalFile, getThumbnailFile } from './storedFiles.ts';

export interface DownloadRequest {
  token: string;
  attachmentId: string;
  isThumbnail: boolean;
}

/** Applies the current access rules, since access can end before the link expires. */
async function isDownloadAllowed(
  database: Database,
  { sessionId, scope }: MediaGrant,
  { capsuleId }: AttachmentRow,
  isThumbnail: boolean,
): Promise<boolean> {
  const isInScope = scope.name === 'covers' ? isThumbnail : scope.capsuleId === capsuleId;
  const user = isInScope && (await findSessionUser(database, sessionId));
  if (!user) return false;

  const membership = await findMembership(database, { capsuleId, userId: user.id });
  // A link issued for the draft does not work again after the unlock.
  const requiredStatus = scope.name === 'draft' ? 'draft' : 'unlocked';
  return membership?.status === requiredStatus && isActionAllowed(membership, 'readContent');
}

function findOriginal(attachment: AttachmentRow): DownloadableFile | null {
  const file = getOriginalFile(attachment);
  const mimeType = attachment.mimeType ?? UNKNOWN_MIME_TYPE;
  return file && { ...file, mimeType, fileName: getDownloadFileName(attachment) };
}

function findThumbnail(attachment: AttachmentRow): DownloadableFile | null {
  const file = getThumbnailFile(attachment);
  return file && { ...file, mimeType: 'image/jpeg', fileName: THUMBNAIL_PATH_SEGMENT };
}

export async function authorizeDownload(
  { database, mediaLinkSigner }: Pick<Dependencies, 'database' | 'mediaLinkSigner'>,
  { token, attachmentId, isThumbnail }: DownloadRequest,
): Promise<DownloadableFile> {
  const grant = await mediaLinkSigner.verifyToken(token);
  if (!grant) throw new ApiError('link_expired', 'token is expired or invalid');

  // One answer for a missing attachment and a forbidden one, so that neither reveals the other.
  const attachment = await findAttachment(database, attachmentId);
  if (!attachment || !(await isDownloadAllowed(database, grant, attachment, isThumbnail))) {
    throw new ApiError('forbidden', `token does not grant access to attachment ${attachmentId}`);
  }

  const file = isThumbnail ? findThumbnail(attachment) : findOriginal(attachment);
  if (!file) throw new ApiError('not_found', `Attachment ${attachmentId} has no such file`);
  return file;
}
