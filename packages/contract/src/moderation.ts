import { type } from 'arktype';

import { MAX_REPORT_DETAILS_LENGTH } from './limits.ts';
import { defineText, Id } from './primitives.ts';
import { User } from './users.ts';

export const ReportReason = type("'spam' | 'harassment' | 'inappropriate' | 'other'");
export type ReportReason = typeof ReportReason.infer;

/** Body of `POST /reports`. The app generates `id`, so the request can be repeated. */
export const ReportRequest = type({
  id: Id,
  userId: Id,
  'capsuleId?': Id,
  reason: ReportReason,
  'details?': defineText(0, MAX_REPORT_DETAILS_LENGTH),
});
export type ReportRequest = typeof ReportRequest.infer;

/** Response to `GET /blocks`. `PUT` and `DELETE /blocks/:userId` change the list. */
export const BlocksResponse = type({ users: User.array() });
