/** The limit of ext4, F2FS and APFS. */
const MAX_FILE_NAME_BYTES = 255;

/** Path separators, control characters, unpaired surrogates, and dots that would hide a file. */
const UNSAFE_CHARACTER_PATTERN = /^\.+|[/\\\p{Cc}\p{Cs}]/gu;
const EXTENSION_PATTERN = /\.[a-z0-9]{1,10}$/i;

/** Returns a single path segment that both platforms can store, with the extension intact. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(UNSAFE_CHARACTER_PATTERN, '_') || '_';
  const extension = EXTENSION_PATTERN.exec(safeName)?.[0] ?? '';
  const stem = [...safeName.slice(0, safeName.length - extension.length)];
  const encoder = new TextEncoder();
  while (encoder.encode(stem.join('') + extension).length > MAX_FILE_NAME_BYTES) stem.pop();
  return stem.join('') + extension;
}

/**
 * Percent-encodes every segment of `path`. expo-file-system's own encoding leaves characters such
 * as `[` and `|`, which `java.net.URI` rejects on Android.
 */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}
