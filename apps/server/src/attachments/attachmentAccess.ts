import {
  authorizeAction,
  type CapsuleAction,
  type MemberKey,
  type Membership,
} from '../capsules/capsuleAccess.ts';
import type { Database } from '../database/schema.ts';
import { ApiError } from '../http/ApiError.ts';
import { findAttachment } from './attachmentRepository.ts';
import type { AttachmentRow } from './attachmentTables.ts';

export interface AttachmentKey extends MemberKey {
  attachmentId: string;
}

/** Authorizes `action` on the capsule, and loads an attachment that belongs to that capsule. */
export async function authorizeAttachmentAction(
  database: Database,
  key: AttachmentKey,
  action: CapsuleAction,
): Promise<{ membership: Membership; attachment: AttachmentRow }> {
  const membership = await authorizeAction(database, key, action);
  const attachment = await findAttachment(database, key.attachmentId);
  if (attachment?.capsuleId !== key.capsuleId) {
    throw new ApiError('not_found', `The capsule has no attachment ${key.attachmentId}`);
  }
  return { membership, attachment };
}
