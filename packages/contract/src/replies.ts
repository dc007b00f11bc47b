import { type } from 'arktype';

import { MAX_REPLY_LENGTH } from './limits.ts';
import { defineText } from './primitives.ts';
import { User } from './users.ts';

const ReplyText = type('string.trim').pipe(defineText(1, MAX_REPLY_LENGTH));

/** Body of `PUT /capsules/:id/replies/:replyId`. `DELETE` on the same path removes the reply. */
export const ReplyRequest = type({ text: ReplyText });

export const Reply = type({ id: 'string', author: User, text: 'string', createdAt: 'string' });
export type Reply = typeof Reply.infer;

export const ReplyResponse = type({ reply: Reply });

/** Response to `GET /capsules/:id/replies`, oldest first. */
export const RepliesResponse = type({ replies: Reply.array() });
