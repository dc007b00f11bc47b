const MAX_COLUMN_COUNT = 3;

/** Returns the column count of the row that holds `index`. Wider tiles lead, so every row is full. */
export function getColumnCount(index: number, tileCount: number): 1 | 2 | 3 {
  if (tileCount === 1) return 1;
  const pairRowCount = (MAX_COLUMN_COUNT - (tileCount % MAX_COLUMN_COUNT)) % MAX_COLUMN_COUNT;
  return index < pairRowCount * 2 ? 2 : 3;
}
