import sanitizeFileName from 'sanitize-filename';

import { truncateToBytes } from '../media/fileNames.ts';

/** Keeps the longest path of an archive under the 260 characters that Windows extracts. */
const MAX_BASE_NAME_BYTES = 80;

/** A leading dot hides a file, and a bidirectional control can disguise its extension. */
function sanitizeBaseName(text: string): string {
  const visibleText = text.replace(/\p{Bidi_Control}/gu, '').replace(/^[.\s]+/, '');
  const shortText = truncateToBytes(visibleText.normalize('NFC'), MAX_BASE_NAME_BYTES);
  return sanitizeFileName(shortText.replace(/[.\s]+$/, ''), { replacement: '_' }) || '_';
}

/** The file systems of macOS and Windows treat names with the same key as one file. */
function getComparisonKey(name: string): string {
  return name.toLowerCase().toUpperCase().normalize('NFC');
}

/** Issues the names in one directory: valid and distinct on every common file system. */
export class NameAllocator {
  private readonly useCountByKey = new Map<string, number>();

  /** `extension` has its leading dot. A repeated name gets " (2)", " (3)" and so on. */
  allocateName(text: string, extension = ''): string {
    const baseName = sanitizeBaseName(text);
    let name = baseName + extension;
    const key = getComparisonKey(name);
    let useCount = this.useCountByKey.get(key) ?? 1;
    while (this.useCountByKey.has(getComparisonKey(name))) {
      useCount += 1;
      name = `${baseName} (${useCount})${extension}`;
    }
    this.useCountByKey.set(getComparisonKey(name), 1).set(key, useCount);
    return name;
  }
}
