import {
  CAPSULE_PAGE_SIZE,
  type Capsule,
  type CapsuleListQuery,
  type CapsulePage,
} from '@capsule/contract';

import { normalizeSearchText } from '../database/normalizeSearchText.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../http/ApiError.ts';
import type { Viewer } from '../http/getViewer.ts';
import { createCapsuleNotFoundError } from './capsuleAccess.ts';
import { findCapsuleSummary, listCapsuleSummaries, type PageCursor } from './libraryRepository.ts';
import { mapCapsule, type CoverUrlBuilder } from './mapCapsule.ts';
import type { CapsuleSummaryRow } from './selectCapsuleSummaries.ts';

type LibraryDependencies = Pick<Dependencies, 'database' | 'mediaLinkSigner'>;

function formatCursor({ sortKey, id }: CapsuleSummaryRow): string {
  return `${sortKey}_${id}`;
}

function parseCursor(cursor: string): PageCursor {
  const [, sortKey, capsuleId] = /^(\d{1,16})_([\da-f-]{36})$/.exec(cursor) ?? [];
  if (!sortKey || !capsuleId) {
    throw new ApiError('invalid_input', 'cursor must be the nextCursor of a previous page');
  }
  return { sortKey: Number(sortKey), capsuleId };
}

/** Signs a token only when some row needs it. */
async function createCoverUrlBuilder(
  { mediaLinkSigner }: LibraryDependencies,
  viewer: Viewer,
  rows: CapsuleSummaryRow[],
): Promise<CoverUrlBuilder | null> {
  if (rows.every((row) => row.coverAttachmentId === null)) return null;
  return mediaLinkSigner.createCoverUrlBuilder(viewer.baseUrl, viewer);
}

export async function listCapsules(
  dependencies: LibraryDependencies,
  viewer: Viewer,
  { tab, cursor, query = '' }: CapsuleListQuery,
): Promise<CapsulePage> {
  const rows = await listCapsuleSummaries(dependencies.database, {
    userId: viewer.userId,
    listName: tab ?? 'all',
    cursor: cursor ? parseCursor(cursor) : undefined,
    searchTerms: normalizeSearchText(query).split(' ').filter(Boolean),
  });
  const pageRows = rows.slice(0, CAPSULE_PAGE_SIZE);
  const lastRow = pageRows.at(-1);
  const buildCoverUrl = await createCoverUrlBuilder(dependencies, viewer, pageRows);
  return {
    capsules: pageRows.map((row) => mapCapsule(row, buildCoverUrl)),
    nextCursor: lastRow && rows.length > pageRows.length ? formatCursor(lastRow) : null,
  };
}

export async function getCapsule(
  dependencies: LibraryDependencies,
  viewer: Viewer,
  capsuleId: string,
): Promise<Capsule> {
  const row = await findCapsuleSummary(dependencies.database, { capsuleId, userId: viewer.userId });
  if (!row) throw createCapsuleNotFoundError(capsuleId);
  return mapCapsule(row, await createCoverUrlBuilder(dependencies, viewer, [row]));
}
