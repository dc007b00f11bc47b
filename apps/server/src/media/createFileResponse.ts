import contentDisposition from 'content-disposition';
import parseRangeHeader from 'range-parser';

import { isInlineMimeType } from './fileNames.ts';
import type { ByteRange, MediaStore, StoredFile } from './MediaStore.ts';
import { toWebStream } from './toWebStream.ts';

export interface DownloadableFile extends StoredFile {
  mimeType: string;
  fileName: string;
}

/** Answers a GET or HEAD request for `file`, with support for a single byte range. */
export async function createFileResponse(
  request: Request,
  file: DownloadableFile,
  mediaStore: MediaStore,
): Promise<Response> {
  const range = findRequestedRange(request, file);
  if (range === 'unsatisfiable') {
    const headers = { 'Content-Range': `bytes */${file.sizeBytes}` };
    return new Response(null, { status: 416, headers });
  }

  const headers = createFileHeaders(file);
  if (range) {
    headers.set('Content-Range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
    headers.set('Content-Length', String(range.end - range.start + 1));
  }
  const body =
    request.method === 'HEAD'
      ? null
      : toWebStream(await mediaStore.openReadStream(file.key, range));
  return new Response(body, { status: range ? 206 : 200, headers });
}

/** A malformed, multipart or outdated range yields the whole file, as RFC 9110 allows. */
function findRequestedRange(
  request: Request,
  file: DownloadableFile,
): ByteRange | 'unsatisfiable' | undefined {
  const rangeHeader = request.headers.get('Range');
  const ifRangeHeader = request.headers.get('If-Range');
  if (!rangeHeader?.startsWith('bytes=')) return undefined;
  if (ifRangeHeader !== null && ifRangeHeader !== getEntityTag(file)) return undefined;

  const ranges = parseRangeHeader(file.sizeBytes, rangeHeader, { combine: true });
  if (ranges === -1) return 'unsatisfiable';
  return ranges !== -2 && ranges.length === 1 ? ranges[0] : undefined;
}

export function formatContentDisposition({
  fileName,
  mimeType,
}: Pick<DownloadableFile, 'fileName' | 'mimeType'>): string {
  return contentDisposition(fileName, {
    type: isInlineMimeType(mimeType) ? 'inline' : 'attachment',
    fallback: fileName.replace(/[^\x20-\x7e]/gu, '_'),
  });
}

function createFileHeaders(file: DownloadableFile): Headers {
  return new Headers({
    'Accept-Ranges': 'bytes',
    'Content-Disposition': formatContentDisposition(file),
    'Content-Length': String(file.sizeBytes),
    'Content-Security-Policy': 'sandbox',
    'Content-Type': file.mimeType,
    ETag: getEntityTag(file),
    'X-Content-Type-Options': 'nosniff',
  });
}

function getEntityTag(file: DownloadableFile): string {
  return `"${file.sha256}"`;
}
