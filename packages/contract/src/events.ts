import { type } from 'arktype';

import { CapsuleStatus } from './capsules.ts';
import { Reply } from './replies.ts';

export const OPEN_TOGETHER_COUNTDOWN_MS = 3000;

/** The server writes a comment line at this interval, so a client can detect a dead connection. */
export const EVENT_STREAM_HEARTBEAT_MS = 15_000;

/**
 * The JSON `data` of one server-sent event on `GET /capsules/:id/events`. The event's name equals
 * `type`. A stream starts with `status` and `presence`, then `countdown` if one is running.
 */
export const CapsuleEvent = type.or(
  { type: "'presence'", userIds: 'string[]' },
  { type: "'status'", status: CapsuleStatus },
  /** Follows `POST /capsules/:id/open-together`. `endsAt` is in server time. */
  { type: "'countdown'", startedByUserId: 'string', endsAt: 'string' },
  { type: "'open'", userId: 'string', openedAt: 'string' },
  { type: "'reply'", reply: Reply },
  { type: "'reply-deleted'", replyId: 'string' },
);
export type CapsuleEvent = typeof CapsuleEvent.infer;

/** Response to `POST /capsules/:id/open-together`. A running countdown is joined, not restarted. */
export const OpenTogetherResponse = type({ endsAt: 'string' });
