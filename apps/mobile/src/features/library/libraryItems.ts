import { CAPSULE_PAGE_SIZE, type Capsule } from '@capsule/contract';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { DraftSummary } from '../drafts/summarizeDraft';

export type LibraryItem = { key: string } & (
  | { type: 'heading'; label: string }
  | { type: 'draft'; draft: DraftSummary; hasDivider: boolean }
  | { type: 'hero'; capsule: Capsule }
  | { type: 'row'; capsule: Capsule; hasDivider: boolean }
  | { type: 'ready'; capsule: Capsule }
  | { type: 'tiles'; capsules: Capsule[] }
);

export function isReadyToOpen(capsule: Capsule): boolean {
  return capsule.status === 'unlocked' && capsule.openedAt === null;
}

function buildSection(label: string, items: LibraryItem[]): LibraryItem[] {
  return items.length === 0 ? [] : [{ type: 'heading', key: label, label }, ...items];
}

export function buildRowItems(capsules: readonly Capsule[]): LibraryItem[] {
  return capsules.map((capsule, index) => ({
    type: 'row',
    key: capsule.id,
    capsule,
    hasDivider: index > 0,
  }));
}

export function buildWaitingItems(
  drafts: readonly DraftSummary[],
  capsules: readonly Capsule[],
): LibraryItem[] {
  const sealedCapsules = capsules.filter(({ status }) => status === 'sealed');
  const cancelledCapsules = capsules.filter(({ status }) => status === 'cancelled');
  const draftItems = drafts.map<LibraryItem>((draft, index) => ({
    type: 'draft',
    key: `draft:${draft.id}`,
    draft,
    hasDivider: index > 0,
  }));
  const heroItems = sealedCapsules
    .slice(0, 1)
    .map<LibraryItem>((capsule) => ({ type: 'hero', key: capsule.id, capsule }));

  return [
    ...buildSection('Drafts', draftItems),
    ...(drafts.length > 0 ? buildSection('Next to open', heroItems) : heroItems),
    ...buildSection('Later', buildRowItems(sealedCapsules.slice(1))),
    ...buildSection('Cancelled', buildRowItems(cancelledCapsules)),
  ];
}

/** Alternates one wide tile with a pair. Two capsules that remain at the end form a pair. */
function buildTileItems(capsules: readonly Capsule[]): LibraryItem[] {
  const items: LibraryItem[] = [];
  let index = 0;
  while (index < capsules.length) {
    const isPair = items.length % 2 === 1 || capsules.length - index === 2;
    const rowCapsules = capsules.slice(index, index + (isPair ? 2 : 1));
    items.push({ type: 'tiles', key: `tiles:${rowCapsules[0]?.id}`, capsules: rowCapsules });
    index += rowCapsules.length;
  }
  return items;
}

function buildReadyItems(capsules: readonly Capsule[]): LibraryItem[] {
  return capsules
    .filter(isReadyToOpen)
    .map((capsule) => ({ type: 'ready', key: capsule.id, capsule }));
}

/**
 * Lists the first page's ready capsules, then the rest by month of unlock. A ready capsule of a
 * later page stays in its month: inserting it at the top would shift the list during a scroll.
 */
export function buildOpenedItems(
  capsules: readonly Capsule[],
  formatMonth: (timeMs: number) => string,
): LibraryItem[] {
  const capsulesByMonth = new Map<number, Capsule[]>();
  for (const [index, capsule] of capsules.entries()) {
    if (index < CAPSULE_PAGE_SIZE && isReadyToOpen(capsule)) continue;
    const monthStartMs = startOfMonth(capsule.unlockAt ?? capsule.updatedAt).getTime();
    capsulesByMonth.set(monthStartMs, [...(capsulesByMonth.get(monthStartMs) ?? []), capsule]);
  }

  const monthItems = [...capsulesByMonth].flatMap(([monthStartMs, monthCapsules]) =>
    buildSection(formatMonth(monthStartMs), [
      ...buildTileItems(monthCapsules.filter((capsule) => !isReadyToOpen(capsule))),
      ...buildReadyItems(monthCapsules),
    ]),
  );
  return [...buildReadyItems(capsules.slice(0, CAPSULE_PAGE_SIZE)), ...monthItems];
}
