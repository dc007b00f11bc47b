import type { Capsule, CapsuleOpen } from '@capsule/contract';

import { formatTimestamp } from '../Clock.ts';
import {
  parseMembersJson,
  type CapsuleSummaryRow,
  type MemberSummary,
} from './selectCapsuleSummaries.ts';

export type CoverUrlBuilder = (attachmentId: string) => string;

function formatOptionalTimestamp(timeMs: number | null): string | null {
  return timeMs === null ? null : formatTimestamp(timeMs);
}

function mapOpens(members: MemberSummary[]): CapsuleOpen[] {
  return members
    .filter((member): member is MemberSummary & { openedAt: number } => member.openedAt !== null)
    .sort((first, second) => first.openedAt - second.openedAt)
    .map(({ user, openedAt }) => ({ userId: user.id, openedAt: formatTimestamp(openedAt) }));
}

/** `buildCoverUrl` may be null when the row has no cover. */
export function mapCapsule(row: CapsuleSummaryRow, buildCoverUrl: CoverUrlBuilder | null): Capsule {
  const members = parseMembersJson(row.membersJson).sort(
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
    creator: creator?.user ?? null,
    recipients: members.filter(({ role }) => role === 'recipient').map(({ user }) => user),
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
