import { formatTimestamp } from '../Clock.ts';
import type { ReportSummary } from '../moderation/reportRepository.ts';

/** A user's text must not move the cursor, reorder the line, or imitate another report. */
function escapeControlCharacters(text: string): string {
  return text.replace(
    /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function formatReport(report: ReportSummary): string {
  const { createdAt, reason, reporterHandle, reportedHandle, capsuleId, details } = report;
  const status = report.reportedSuspendedAt === null ? '' : ' (suspended)';
  const reporter = reporterHandle === null ? 'a deleted account' : `@${reporterHandle}`;
  const detailLines = details.split(/\r?\n/).filter((line) => line.trim());
  return [
    `${formatTimestamp(createdAt)} @${reportedHandle}${status} reported by ${reporter}: ${reason}`,
    ...(capsuleId ? [`  capsule ${capsuleId}`] : []),
    ...detailLines.map((line) => `  > ${escapeControlCharacters(line)}`),
  ].join('\n');
}
