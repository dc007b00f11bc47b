import { CAPSULE_PAGE_SIZE, type CapsuleTab } from '@capsule/contract';
import { sql, type Expression, type SqlBool } from 'kysely';

import {
  precompileQuery,
  type BindParameter,
  type PrecompiledQuery,
} from '../database/precompileQuery.ts';
import type { Database } from '../database/schema.ts';
import type { MemberKey } from './capsuleAccess.ts';
import { selectCapsuleSummaries, type CapsuleSummaryRow } from './selectCapsuleSummaries.ts';
import { DRAFT_SORT_KEY, MIN_CANCELLED_SORT_KEY } from './sortKey.ts';

export type ListName = CapsuleTab | 'all';

/** The last row of the previous page. */
export interface PageCursor {
  sortKey: number;
  capsuleId: string;
}

interface PageParameters extends PageCursor {
  userId: string;
  searchTermsJson: string;
}

const selectStatusBounds = precompileQuery((database) =>
  database.selectNoFrom([
    sql<number | null>`(SELECT min(unlockAt) FROM capsules WHERE status = 'sealed')`.as(
      'minSealed',
    ),
    sql<number | null>`(SELECT max(unlockAt) FROM capsules WHERE status = 'unlocked')`.as(
      'maxUnlocked',
    ),
  ]),
);

/** Starts past the rows that cannot have the list's status, instead of reading each of them. */
async function getFirstCursor(database: Database, listName: ListName): Promise<PageCursor> {
  if (listName === 'drafts') return { sortKey: DRAFT_SORT_KEY, capsuleId: '' };
  if (listName === 'all') return { sortKey: Number.MAX_SAFE_INTEGER, capsuleId: '' };
  const [bounds] = await selectStatusBounds(database, {});
  const sortKey =
    listName === 'waiting'
      ? (bounds?.minSealed ?? MIN_CANCELLED_SORT_KEY)
      : (bounds?.maxUnlocked ?? DRAFT_SORT_KEY) + 1;
  return { sortKey, capsuleId: '' };
}

/** Every term must occur in the title, in a member's name or handle, or in an unlocked note. */
function matchesSearchTerms(termsJson: Expression<string>): Expression<SqlBool> {
  return sql`(${termsJson} = '[]' OR NOT EXISTS (
    SELECT 1 FROM json_each(${termsJson}) AS term
    WHERE instr(capsules.titleSearchText, term.value) = 0
      AND NOT (capsules.status = 'unlocked' AND instr(capsules.noteSearchText, term.value) > 0)
      AND NOT EXISTS (
        SELECT 1 FROM capsuleMembers AS member JOIN users ON users.id = member.userId
        WHERE member.capsuleId = capsules.id AND member.userId <> capsuleMembers.userId
          AND instr(users.searchText, term.value) > 0
      )
  ))`;
}

function definePageQuery(
  direction: 'asc' | 'desc',
  condition: Expression<SqlBool>,
): PrecompiledQuery<PageParameters, CapsuleSummaryRow> {
  const operator = sql.raw(direction === 'asc' ? '>' : '<');
  return precompileQuery((database, bind: BindParameter<PageParameters>) =>
    selectCapsuleSummaries(database, bind('userId'))
      .where(condition)
      .where(
        sql<SqlBool>`(sortKey, capsuleId) ${operator} (${bind('sortKey')}, ${bind('capsuleId')})`,
      )
      .where(matchesSearchTerms(bind('searchTermsJson')))
      .orderBy('sortKey', direction)
      .orderBy('capsuleId', direction)
      .limit(sql.lit(CAPSULE_PAGE_SIZE + 1)),
  );
}

const PAGE_QUERIES = {
  drafts: definePageQuery('asc', sql`sortKey <= ${sql.lit(DRAFT_SORT_KEY)}`),
  waiting: definePageQuery('asc', sql`status IN ('sealed', 'cancelled')`),
  opened: definePageQuery('desc', sql`status = 'unlocked'`),
  saved: definePageQuery('desc', sql`status = 'unlocked' AND saved = 1`),
  all: definePageQuery('desc', sql`status IN ('sealed', 'unlocked', 'cancelled')`),
};

/** Returns one row more than a page holds when a next page exists. */
export async function listCapsuleSummaries(
  database: Database,
  request: { userId: string; listName: ListName; cursor?: PageCursor; searchTerms: string[] },
): Promise<CapsuleSummaryRow[]> {
  const { userId, listName, searchTerms } = request;
  const cursor = request.cursor ?? (await getFirstCursor(database, listName));
  const searchTermsJson = JSON.stringify(searchTerms);
  return PAGE_QUERIES[listName](database, { userId, ...cursor, searchTermsJson });
}

const selectCapsuleSummary = precompileQuery((database, bind: BindParameter<MemberKey>) =>
  selectCapsuleSummaries(database, bind('userId')).where('capsuleId', '=', bind('capsuleId')),
);

export async function findCapsuleSummary(
  database: Database,
  key: MemberKey,
): Promise<CapsuleSummaryRow | undefined> {
  const [row] = await selectCapsuleSummary(database, key);
  return row;
}
