import type { Account } from '@capsule/contract';

import { formatTimestamp } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import type { MediaStore } from '../media/MediaStore.ts';
import { readVerifiedFile } from '../media/readVerifiedFile.ts';
import { authorizeExport, type ExportGrant } from './exportAccess.ts';
import {
  CAPSULE_JSON_FILE_NAME,
  EXPORT_FORMAT_VERSION,
  EXPORT_JSON_FILE_NAME,
  PAGE_FILE_NAME,
  type ExportSummary,
} from './exportFormat.ts';
import { listUnlockedCapsuleIds } from './exportRepository.ts';
import type { ZipEntry } from './generateZipChunks.ts';
import { loadCapsuleExport, type CapsuleExport } from './loadCapsuleExport.ts';
import { NameAllocator } from './NameAllocator.ts';
import { ASSETS_BY_PATH } from './pages/assets.ts';
import { renderCapsulePage } from './pages/renderCapsulePage.ts';
import { renderIndexCard, renderIndexPage, type IndexCard } from './pages/renderIndexPage.ts';
import type { PageContext } from './pages/renderPage.ts';
import { TimeFormatter } from './TimeFormatter.ts';

function formatJson(value: object): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

async function* generateCapsuleEntries(
  mediaStore: MediaStore,
  context: PageContext,
  { capsule, filesByPath }: CapsuleExport,
  directory: string,
): AsyncGenerator<ZipEntry> {
  // Photo libraries sort by this time, since stored photos have no capture date.
  const modifiedAt = new Date(capsule.sealedAt);
  const createEntry = (path: string, content: ZipEntry['content']): ZipEntry => ({
    path: `${directory}/${path}`,
    content,
    modifiedAt,
  });
  yield createEntry(PAGE_FILE_NAME, await renderCapsulePage(context, capsule));
  yield createEntry(CAPSULE_JSON_FILE_NAME, formatJson(capsule));
  for (const [path, file] of filesByPath) {
    yield createEntry(path, readVerifiedFile(mediaStore, file));
  }
}

/** Loads one capsule at a time. The index comes last, so it lists exactly what the archive has. */
export async function* generateExportEntries(
  { database, mediaStore, clock }: Pick<Dependencies, 'database' | 'mediaStore' | 'clock'>,
  user: Account,
  grant: ExportGrant,
): AsyncGenerator<ZipEntry> {
  const userId = user.id;
  const exportedAt = formatTimestamp(clock.getTimeMs());
  const times = new TimeFormatter(grant.timeZone);
  const context: PageContext = { user, exportedAt, times };
  const directoryNames = new NameAllocator();
  const cards: IndexCard[] = [];
  const summary: ExportSummary = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    userId,
    capsules: [],
  };

  const capsuleIds = grant.capsuleId
    ? [grant.capsuleId]
    : await listUnlockedCapsuleIds(database, userId);
  for (const capsuleId of capsuleIds) {
    const capsuleExport = await loadCapsuleExport(database, { capsuleId, userId });
    // After the load: a deleted account has no capsules left, which must fail the export.
    await authorizeExport(database, grant);
    if (!capsuleExport) continue;

    const { capsule } = capsuleExport;
    const { id, title, unlockAt } = capsule;
    const name = directoryNames.allocateName(`${times.formatSortableDate(unlockAt)} ${title}`);
    const directory = `capsules/${name}`;
    yield* generateCapsuleEntries(mediaStore, context, capsuleExport, directory);
    cards.push(renderIndexCard(context, capsule, directory));
    summary.capsules.push({ id, title, path: `${directory}/${CAPSULE_JSON_FILE_NAME}` });
  }

  const modifiedAt = new Date(exportedAt);
  for (const [path, content] of ASSETS_BY_PATH) yield { path, content, modifiedAt };
  yield { path: EXPORT_JSON_FILE_NAME, content: formatJson(summary), modifiedAt };
  yield { path: PAGE_FILE_NAME, content: await renderIndexPage(context, cards), modifiedAt };
}
