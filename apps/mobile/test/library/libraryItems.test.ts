import { CAPSULE_PAGE_SIZE, type Capsule } from '@capsule/contract';

import { buildOpenedItems } from '../../src/features/library/libraryItems';

const UNLOCK_TIME = '2027-01-15T12:00:00.000Z';

function createOpenedCapsules(count: number) {
  return Array.from(
    { length: count },
    (_, index) =>
      ({
        id: `${index}`,
        status: 'unlocked',
        unlockAt: UNLOCK_TIME,
        openedAt: UNLOCK_TIME,
      }) as Capsule,
  );
}

const readyCapsule = { ...createOpenedCapsules(1)[0], id: 'ready', openedAt: null } as Capsule;

it.each([
  [1, [1]],
  [2, [2]],
  [3, [1, 2]],
  [4, [1, 2, 1]],
  [5, [1, 2, 2]],
])('arranges %d capsules of one month in rows of %j', (capsuleCount, expectedRowSizes) => {
  const items = buildOpenedItems(createOpenedCapsules(capsuleCount), String);

  const rowSizes = items.flatMap((item) => (item.type === 'tiles' ? item.capsules.length : []));
  expect(rowSizes).toEqual(expectedRowSizes);
});

it('moves a ready capsule of the first page to the top', () => {
  const items = buildOpenedItems([...createOpenedCapsules(3), readyCapsule], String);

  expect(items[0]?.key).toBe('ready');
});

it('keeps a ready capsule of a later page in its month', () => {
  const items = buildOpenedItems(
    [...createOpenedCapsules(CAPSULE_PAGE_SIZE), readyCapsule],
    String,
  );

  expect(items.at(-1)?.key).toBe('ready');
});
