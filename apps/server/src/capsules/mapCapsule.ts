import type { Capsule, CapsuleOpen, User } from '@capsule/contract';

import { formatTimestamp } from '../Clock.ts';
import type { CapsuleSummaryRow, MemberSummary } from './selectCapsuleSummaries.ts';

export type CoverUrlBuilder = (attachmentId: string) => string;

function formatOptionalTimestamp(timeMs: number | null): string | null {
  return timeMs === null ? null : formatTimestamp(timeMs);
}

function mapUser({ id, handle, displayName }: MemberSummary): User {
  return { id, handle, displayName };
}

function mapOpens(members: MemberSummary[]): CapsuleOpen[] {
  return members
    .filter((member): member is MemberSummary & { openedAt: number } => member.openedAt !== null)
    .sort((first, second) => first.openedAt - second.openedAt)
    .map(({ id, openedAt }) => ({ userId: id, openedAt: formatTimestamp(openedAt) }));
}

/** `buildCoverUrl` may be null when the row has no cover. */
export function mapCapsule(row: CapsuleSummaryRow, buildCoverUrl: CoverUrlBuilder | null): Capsule {
  const members = (JSON.parse(row.membersJson) as MemberSummary[]).sort(
    (first, second) => first.position - second.position,
  );
  const creator = members.find(({ role }) => role === 'creator');
  const attachmentId = row.coverAttachmentId;
  return {
    id: row.id,
    title: row.title,
    color: row.color,
    status: row.status,
    unlockAt: formatOptionalTimestamp(row.unlockAt),
    sealedAt: formatOptionalTimestamp(row.sealedAt),
    cancelledAt: formatOptionalTimestamp(row.cancelledAt),
    updatedAt: formatTimestamp(row.updatedAt),
    isPrivate: row.isPrivate === 1,
    creator: creator ? mapUser(creator) : null,
    recipients: members.filter(({ role }) => role === 'recipient').map(mapUser),
    attachmentCount: row.attachmentCount,
    openedAt: formatOptionalTimestamp(row.openedAt),
    saved: row.saved === 1,
    opens: mapOpens(members),
    excerpt: row.excerpt,
    cover:
      attachmentId && buildCoverUrl
        ? { attachmentId, thumbnailUrl: buildCoverUrl(attachmentId) }
        : null,
  };
}
