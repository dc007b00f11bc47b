/** Characters that users treat as equal but that Unicode does not decompose. */
const REPLACEMENTS: Record<string, string> = {
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  Æ: 'AE',
  Œ: 'OE',
  ẞ: 'SS',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/**
 * Removes case and accents. The result is stored in the `searchText` columns, so a change here
 * needs a migration. Upper case, unlike lower case, unifies ß with ss, ı with i, and ς with σ.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/\p{Mn}/gu, '')
    .replace(REPLACEMENT_PATTERN, (character) => REPLACEMENTS[character] ?? character);
}
