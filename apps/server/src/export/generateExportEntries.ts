import type { Account } from '@capsule/contract';

import { formatTimestamp } from '../Clock.ts';
import type { Dependencies } from '../dependencies.ts';
import { DamagedFileError, findFileDamage, readVerifiedFile } from '../media/readVerifiedFile.ts';
import { authorizeExport, type ExportGrant } from './exportAccess.ts';
import {
  CAPSULE_JSON_FILE_NAME,
  EXPORT_FORMAT_VERSION,
  EXPORT_JSON_FILE_NAME,
  PAGE_FILE_NAME,
  type ExportedCapsule,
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

export type EntryDependencies = Pick<
  Dependencies,
  'database' | 'mediaStore' | 'clock' | 'logger' | 'errorReporter'
>;

function formatJson(value: object): string {
  return `${JSON.stringify(value, null, 2)}\n`;
}

/** Returns the capsule as it was exported. A damaged file is left out, and listed as missing. */
async function* generateCapsuleEntries(
  { mediaStore, logger, errorReporter }: EntryDependencies,
  context: PageContext,
  capsuleExport: CapsuleExport,
  directory: string,
): AsyncGenerator<ZipEntry, ExportedCapsule> {
  const capsule: ExportedCapsule = { ...capsuleExport.capsule, missingPaths: [] };
  // Photo libraries sort by this time, since stored photos have no capture date.
  const modifiedAt = new Date(capsule.sealedAt);
  const createEntry = (path: string, content: ZipEntry['content']): ZipEntry => ({
    path: `${directory}/${path}`,
    content,
    modifiedAt,
  });

  for (const [path, file] of capsuleExport.filesByPath) {
    // A separate read, because an entry cannot be withdrawn once its first byte is sent.
    const damage = await findFileDamage(readVerifiedFile(mediaStore, file));
    if (damage) {
      capsule.missingPaths.push(path);
      logger.error({ storageKey: file.key, damage }, 'Export skipped a damaged file');
      errorReporter.reportError(new DamagedFileError(damage, file.key), {
        userId: context.user.id,
      });
    } else {
      yield createEntry(path, readVerifiedFile(mediaStore, file));
    }
  }
  yield createEntry(PAGE_FILE_NAME, await renderCapsulePage(context, capsule));
  yield createEntry(CAPSULE_JSON_FILE_NAME, formatJson(capsule));
  return capsule;
}

/** Loads one capsule at a time. The index comes last, so it lists exactly what the archive has. */
export async function* generateExportEntries(
  dependencies: EntryDependencies,
  user: Account,
  grant: ExportGrant,
): AsyncGenerator<ZipEntry> {
  const { database, clock } = dependencies;
  const userId = user.id;
  const exportedAt = formatTimestamp(clock.getTimeMs());
  const timeFormatter = new TimeFormatter(grant.timeZone);
  const context: PageContext = { user, exportedAt, timeFormatter };
  const directoryNames = new NameAllocator();
  const cards: IndexCard[] = [];
  const summary: ExportSummary = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt,
    userId,
    capsules: [],
    missingPaths: [],
  };

  const capsuleIds = grant.capsuleId
    ? [grant.capsuleId]
    : await listUnlockedCapsuleIds(database, userId);
  for (const capsuleId of capsuleIds) {
    const capsuleExport = await loadCapsuleExport(database, { capsuleId, userId });
    // After the load: a deleted account has no capsules left, which must fail the export.
    await authorizeExport(database, grant);
    if (!capsuleExport) continue;

    const { id, title, unlockAt } = capsuleExport.capsule;
    const name = directoryNames.allocateName(
      `${timeFormatter.formatSortableDate(unlockAt)} ${title}`,
    );
    const directory = `capsules/${name}`;
    const capsule = yield* generateCapsuleEntries(dependencies, context, capsuleExport, directory);
    cards.push(renderIndexCard(context, capsule, directory));
    summary.missingPaths.push(...capsule.missingPaths.map((path) => `${directory}/${path}`));
    summary.capsules.push({ id, title, path: `${directory}/${CAPSULE_JSON_FILE_NAME}` });
  }

  const modifiedAt = new Date(exportedAt);
  for (const [path, content] of ASSETS_BY_PATH) yield { path, content, modifiedAt };
  yield { path: EXPORT_JSON_FILE_NAME, content: formatJson(summary), modifiedAt };
  const indexPage = await renderIndexPage(context, cards, summary.missingPaths);
  yield { path: PAGE_FILE_NAME, content: indexPage, modifiedAt };
}
