import type { Readable } from 'node:stream';

import type { Account, ExportRequest } from '@capsule/contract';

import { findCapsuleSummary } from '../capsules/libraryRepository.ts';
import { formatTimestamp } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Viewer } from '../http/getViewer.ts';
import type { LinkTokens } from '../media/LinkTokens.ts';
import type { DownloadRegistry } from './DownloadRegistry.ts';
import { authorizeExport, ExportGrant } from './exportAccess.ts';
import { generateExportEntries, type EntryDependencies } from './generateExportEntries.ts';
import { generateZipChunks } from './generateZipChunks.ts';
import { NameAllocator } from './NameAllocator.ts';
import { resolveTimeZone, TimeFormatter } from './TimeFormatter.ts';

export const EXPORT_DOWNLOAD_PATH = '/export.zip';

export interface ExportDependencies extends EntryDependencies, Pick<Dependencies, 'getBaseUrl'> {
  exportTokens: LinkTokens;
  downloadRegistry: DownloadRegistry;
}

export interface Archive {
  fileName: string;
  openStream(): Readable;
}

export async function createExportUrl(
  { database, exportTokens, downloadRegistry }: ExportDependencies,
  { userId, sessionId, baseUrl }: Viewer,
  { capsuleId, timeZone }: typeof ExportRequest.infer,
): Promise<string> {
  const grant = { sessionId, capsuleId: capsuleId ?? null, timeZone: resolveTimeZone(timeZone) };
  await authorizeExport(database, grant);
  // The download checks again. Here the app can explain the refusal; the browser cannot.
  downloadRegistry.assertCanStartDownload(userId);
  return `${baseUrl}${EXPORT_DOWNLOAD_PATH}?token=${await exportTokens.signToken(grant)}`;
}

async function getArchiveFileName(
  { database, clock }: ExportDependencies,
  user: Account,
  { capsuleId, timeZone }: ExportGrant,
): Promise<string> {
  const capsule = capsuleId
    ? await findCapsuleSummary(database, { capsuleId, userId: user.id })
    : undefined;
  const date = new TimeFormatter(timeZone).formatSortableDate(formatTimestamp(clock.getTimeMs()));
  return new NameAllocator().allocateName(capsule?.title ?? `Capsules ${date}`, '.zip');
}

export async function getArchive(
  dependencies: ExportDependencies,
  token: string,
): Promise<Archive> {
  const { database, exportTokens, downloadRegistry } = dependencies;
  const payload = await exportTokens.verifyToken(token);
  if (!payload) throw new ApiError('link_expired', 'token is expired or invalid');
  const grant = ExportGrant.assert(payload);
  const user = await authorizeExport(database, grant);

  return {
    fileName: await getArchiveFileName(dependencies, user, grant),
    openStream() {
      const chunks = generateZipChunks(generateExportEntries(dependencies, user, grant));
      return downloadRegistry.startDownload(user.id, chunks);
    },
  };
}
