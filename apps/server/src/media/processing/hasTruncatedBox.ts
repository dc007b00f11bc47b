import { open } from 'node:fs/promises';

const SHORT_HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** A 32-bit box size of 1 means that a 64-bit size follows the type. */
const LONG_SIZE_MARKER = 1;
const MEDIA_BOX_TYPES = ['moov', 'moof', 'mdat'];

/**
 * Whether a top-level media box of an MP4 or QuickTime file extends past the end of the file.
 * mediabunny reads such a file without an error, as a shorter recording.
 */
export async function hasTruncatedBox(filePath: string): Promise<boolean> {
  const file = await open(filePath);
  try {
    const { size: fileSize } = await file.stat();
    const header = Buffer.alloc(LONG_HEADER_BYTES);
    let offset = 0;
    while (offset + SHORT_HEADER_BYTES <= fileSize) {
      await file.read(header, 0, LONG_HEADER_BYTES, offset);
      const boxSize = readBoxSize(header);
      // Size 0 marks a box that runs to the end of the file.
      if (boxSize < SHORT_HEADER_BYTES) return false;
      offset += boxSize;
      // Some cameras append data that is not a box, so only a media box counts.
      if (offset > fileSize) return MEDIA_BOX_TYPES.includes(header.toString('latin1', 4, 8));
    }
    return false;
  } finally {
    await file.close();
  }
}

function readBoxSize(header: Buffer): number {
  const size = header.readUInt32BE(0);
  return size === LONG_SIZE_MARKER ? Number(header.readBigUInt64BE(SHORT_HEADER_BYTES)) : size;
}
