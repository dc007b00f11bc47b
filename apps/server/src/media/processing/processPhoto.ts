import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp, type SharpOptions } from 'sharp';

import { UNKNOWN_MIME_TYPE } from '../fileNames.ts';
import { MediaRejectedError, rejectOnDecodeError } from './MediaRejectedError.ts';
import type { ProcessedFile } from './ProcessedFile.ts';

/** Admits a 108-megapixel camera, and bounds the memory that a small file can make us allocate. */
const MAX_PIXEL_COUNT = 110_000_000;
const PHOTO_QUALITY = 92;
const THUMBNAIL_EDGE_PIXELS = 1024;
const THUMBNAIL_QUALITY = 78;
/** libjpeg's warnings for files that some cameras write, and whose pixels are intact. */
const HARMLESS_WARNING_PATTERN = /Invalid SOS parameters|extraneous bytes before marker/;

type Encoder = (image: Sharp) => Sharp;

const ENCODER_BY_MIME_TYPE: Record<string, Encoder> = {
  'image/jpeg': (image) => image.jpeg({ quality: PHOTO_QUALITY }),
  'image/png': (image) => image.png(),
  'image/webp': (image) => image.webp({ quality: PHOTO_QUALITY }),
  'image/gif': (image) => image.gif({ effort: 1 }),
};

/**
 * Re-encodes the photo in its own format. That decodes every pixel, applies the EXIF orientation,
 * and drops everything but the color profile: EXIF, XMP, and data appended after the image.
 */
export function processPhoto(bytes: Buffer): Promise<ProcessedFile> {
  return rejectOnDecodeError(() =>
    reencodePhoto(bytes, 'warning').catch((error: unknown) => {
      if (!HARMLESS_WARNING_PATTERN.test(String(error))) throw error;
      return reencodePhoto(bytes, 'error');
    }),
  );
}

async function reencodePhoto(
  bytes: Buffer,
  failOn: SharpOptions['failOn'],
): Promise<ProcessedFile> {
  const mimeType = await detectMimeType(bytes);
  const encode = ENCODER_BY_MIME_TYPE[mimeType];
  if (!encode) {
    throw new MediaRejectedError('format_unsupported', `Unsupported photo type ${mimeType}`);
  }
  const image = sharp(bytes, { failOn, animated: true, autoOrient: true, limitInputPixels: false });
  const { width, height, space, depth } = await image.metadata();
  assertPixelCount(width * height);

  // The output is RGB, which a CMYK profile does not describe.
  if (space !== 'cmyk') image.keepIccProfile();
  if (depth === 'ushort') image.toColourspace('rgb16');
  const { data, info } = await encode(image).toBuffer({ resolveWithObject: true });
  return {
    content: data,
    mimeType,
    dimensions: { width: info.width, height: info.pageHeight ?? info.height },
    thumbnail: await createThumbnail(data),
  };
}

/** Converts a video's poster to a thumbnail. */
export function processPoster(bytes: Buffer): Promise<Buffer> {
  return rejectOnDecodeError(async () => {
    const mimeType = await detectMimeType(bytes);
    if (mimeType !== 'image/jpeg') {
      throw new MediaRejectedError('format_unsupported', `Poster must be a JPEG, got ${mimeType}`);
    }
    return createThumbnail(bytes);
  });
}

async function detectMimeType(bytes: Buffer): Promise<string> {
  const fileType = await fileTypeFromBuffer(bytes);
  return fileType?.mime ?? UNKNOWN_MIME_TYPE;
}

function assertPixelCount(pixelCount: number): void {
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new MediaRejectedError(
      'file_too_large',
      `Photo must have at most ${MAX_PIXEL_COUNT} pixels, got ${pixelCount}`,
    );
  }
}

function createThumbnail(bytes: Buffer): Promise<Buffer> {
  return sharp(bytes, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT })
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: THUMBNAIL_QUALITY })
    .toBuffer();
}
