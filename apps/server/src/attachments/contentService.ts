import type { Attachment, CapsuleContent } from '@capsule/contract';

import { authorizeAction, type Membership } from '../capsules/capsuleAccess.ts';
import { findCapsuleNote } from '../capsules/noteRepository.ts';
import type { Dependencies } from '../dependencies.ts';
import type { Viewer } from '../http/getViewer.ts';
import type { MediaUrlBuilder } from '../media/MediaLinkSigner.ts';
import { authorizeAttachmentAction, type AttachmentKey } from './attachmentAccess.ts';
import { listAttachments } from './attachmentRepository.ts';
import { mapAttachment } from './mapAttachment.ts';

type ContentDependencies = Pick<Dependencies, 'database' | 'mediaLinkSigner'>;

export function createCapsuleUrlBuilder(
  { mediaLinkSigner }: Pick<Dependencies, 'mediaLinkSigner'>,
  viewer: Viewer,
  { capsuleId, status }: Pick<Membership, 'capsuleId' | 'status'>,
): Promise<MediaUrlBuilder> {
  const name = status === 'draft' ? 'draft' : 'unlocked';
  return mediaLinkSigner.createUrlBuilder(viewer.baseUrl, viewer, { name, capsuleId });
}

export async function getCapsuleContent(
  dependencies: ContentDependencies,
  viewer: Viewer,
  capsuleId: string,
): Promise<CapsuleContent> {
  const { database } = dependencies;
  const key = { capsuleId, userId: viewer.userId };
  const membership = await authorizeAction(database, key, 'readContent');
  const note = await findCapsuleNote(database, capsuleId);
  const rows = await listAttachments(database, capsuleId);
  const buildUrl = await createCapsuleUrlBuilder(dependencies, viewer, membership);
  return { note, attachments: rows.map((row) => mapAttachment(row, buildUrl)) };
}

export async function getAttachment(
  dependencies: ContentDependencies,
  viewer: Viewer,
  key: AttachmentKey,
): Promise<Attachment> {
  const { database } = dependencies;
  const { membership, attachment } = await authorizeAttachmentAction(database, key, 'readContent');
  return mapAttachment(attachment, await createCapsuleUrlBuilder(dependencies, viewer, membership));
}
