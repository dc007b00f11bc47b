import {
  CapsuleResponse,
  type Capsule,
  type CapsuleColor,
  type CapsuleStatus,
} from '@capsule/contract';
import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS, YEAR_MS } from '../durations.ts';
import type { DevServer } from '../startDevServer.ts';
import { addAttachment, type AttachmentInput } from './addAttachment.ts';
import type { DevUser } from './users.ts';

export interface CapsuleOptions {
  creator: DevUser;
  recipients?: DevUser[];
  /** Defaults to `sealed`. */
  status?: CapsuleStatus;
  title?: string;
  note?: string;
  color?: CapsuleColor;
  attachments?: AttachmentInput[];
  /** From now until the unlock time. Defaults to one day, or to minus one hour if unlocked. */
  unlocksInMs?: number;
  /** From the seal until the unlock time. Defaults to a seal now, or to one year if unlocked. */
  sealedForMs?: number;
  openedBy?: DevUser[];
  savedBy?: DevUser[];
  replies?: { author: DevUser; text: string }[];
}

/**
 * Builds a capsule through the HTTP API and returns its creator's view of it. Past events rewind
 * the server's clock while they run, so await one call before the next.
 */
export async function createCapsule(server: DevServer, options: CapsuleOptions): Promise<Capsule> {
  const { creator, status = 'sealed' } = options;
  const { sealedAt, unlockAt } = getSchedule(server.clock.getTimeMs(), options);
  const draft = {
    id: randomUUID(),
    title: options.title ?? 'The long way home',
    note: options.note ?? 'We missed the last bus and walked back along the water.',
    color: options.color ?? 'sky',
    recipientIds: (options.recipients ?? []).map((recipient) => recipient.id),
    unlockAt: unlockAt.toISOString(),
  };
  const path = `/capsules/${draft.id}`;

  await creator.api.request('POST', '/capsules', { json: draft });
  const attachmentIds: string[] = [];
  for (const attachment of options.attachments ?? []) {
    attachmentIds.push(await addAttachment(creator.api, draft.id, attachment));
  }
  if (status !== 'draft') {
    await server.clock.runAt(sealedAt, () =>
      creator.api.request('POST', `${path}/seal`, { json: { ...draft, attachmentIds } }),
    );
  }
  if (status === 'cancelled') await creator.api.request('POST', `${path}/cancel`);
  if (status === 'unlocked') {
    await server.unlockDueCapsules();
    const openedAt = new Date(unlockAt.getTime() + MINUTE_MS);
    await server.clock.runAt(openedAt, () => addMemberActivity(draft.id, options));
  }
  return fetchCapsule(creator, draft.id);
}

async function fetchCapsule(member: DevUser, capsuleId: string): Promise<Capsule> {
  return (await member.api.requestJson('GET', `/capsules/${capsuleId}`, CapsuleResponse)).capsule;
}

function getSchedule(nowMs: number, options: CapsuleOptions): { sealedAt: Date; unlockAt: Date } {
  const isUnlocked = options.status === 'unlocked';
  const unlocksInMs = options.unlocksInMs ?? (isUnlocked ? -HOUR_MS : DAY_MS);
  const sealedForMs = options.sealedForMs ?? (isUnlocked ? YEAR_MS : unlocksInMs);
  const unlockAt = new Date(nowMs + unlocksInMs);
  return { sealedAt: new Date(unlockAt.getTime() - sealedForMs), unlockAt };
}

async function addMemberActivity(capsuleId: string, options: CapsuleOptions): Promise<void> {
  const { openedBy = [], savedBy = [], replies = [] } = options;
  for (const { api } of openedBy) await api.request('POST', `/capsules/${capsuleId}/open`);
  for (const { api } of savedBy) {
    await api.request('PUT', `/members/${capsuleId}/saved`, { json: { saved: true } });
  }
  for (const { author, text } of replies) {
    const path = `/capsules/${capsuleId}/replies/${randomUUID()}`;
    await author.api.request('PUT', path, { json: { text } });
  }
}
