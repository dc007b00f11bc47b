import type { ReportReason } from '@capsule/contract';

export interface ReportTables {
  reports: {
    id: string;
    /** Null once the reporter has deleted their account. */
    reporterId: string | null;
    reportedUserId: string;
    capsuleId: string | null;
    reason: ReportReason;
    createdAt: number;
    details: string;
  };
}
