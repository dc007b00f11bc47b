import path from 'node:path';

import type { AttachmentKind } from '@capsule/contract';
import { extension as findExtension, lookup as findMimeType } from 'mime-types';
import sanitizeFileName from 'sanitize-filename';

export const UNKNOWN_MIME_TYPE = 'application/octet-stream';
const EXTENSION_PATTERN = /(?<!^)\.[a-z0-9]{1,16}$/i;
const MAX_FILE_NAME_BYTES = 255;

/** The types that a browser or player may display. None of them can carry a script. */
const EXTENSION_BY_INLINE_TYPE = new Map([
  ['image/jpeg', '.jpg'],
  ['image/png', '.png'],
  ['image/webp', '.webp'],
  ['image/gif', '.gif'],
  ['video/mp4', '.mp4'],
  ['video/quicktime', '.mov'],
  ['video/webm', '.webm'],
  ['audio/mp4', '.m4a'],
  ['audio/webm', '.weba'],
  ['audio/wav', '.wav'],
  ['audio/mpeg', '.mp3'],
]);

interface NamedFile {
  kind: AttachmentKind;
  fileName: string | null;
  mimeType: string | null;
}

export function isInlineMimeType(mimeType: string): boolean {
  return EXTENSION_BY_INLINE_TYPE.has(mimeType);
}

/** Returns a registered type, never client text, so that the result is safe in a header. */
export function resolveDeclaredMimeType(fileName: string | null, declaredType: string): string {
  const extensionOfDeclaredType = findExtension(declaredType) || '';
  return (
    findMimeType(path.extname(fileName ?? '')) ||
    findMimeType(extensionOfDeclaredType) ||
    UNKNOWN_MIME_TYPE
  );
}

/** With its leading dot, or empty. Kind `file` keeps its own; other kinds follow their content. */
export function getFileExtension({ kind, fileName, mimeType }: NamedFile): string {
  const ownExtension = EXTENSION_PATTERN.exec(fileName ?? '')?.[0];
  if (ownExtension && (kind === 'file' || findMimeType(ownExtension) === mimeType)) {
    return ownExtension;
  }
  if (mimeType === null || mimeType === UNKNOWN_MIME_TYPE) return '';
  return EXTENSION_BY_INLINE_TYPE.get(mimeType) ?? `.${findExtension(mimeType) || 'bin'}`;
}

/** The attachment's name, valid on every common file system and ending in its real extension. */
export function getDownloadFileName(file: NamedFile): string {
  const extension = getFileExtension(file);
  const baseName = sanitizeFileName(file.fileName?.replace(EXTENSION_PATTERN, '') ?? '', {
    replacement: '_',
  });
  return truncateToBytes(baseName || file.kind, MAX_FILE_NAME_BYTES - extension.length) + extension;
}

export function truncateToBytes(text: string, maxBytes: number): string {
  const { read } = new TextEncoder().encodeInto(text, new Uint8Array(maxBytes));
  return text.slice(0, read);
}
