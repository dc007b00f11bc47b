// What mediabunny does not report about the structure of an MP4 or QuickTime file.
import { open, type FileHandle } from 'node:fs/promises';

const SHORT_HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
/** A 32-bit box size of 1 means that a 64-bit size follows the type. */
const LONG_SIZE_MARKER = 1;
const MEDIA_BOX_TYPES = ['moov', 'moof', 'mdat'];
/** Far above the 2 boxes a frame of a fragmented file. Bounds the reads that a file can cause. */
const MAX_BOX_COUNT = 100_000;

interface Box {
  type: string;
  /** File offsets of the box's content. */
  start: number;
  end: number;
}

export interface IsobmffStructure {
  /** A media box extends past the end of the file. mediabunny reads that as a shorter recording. */
  isTruncated: boolean;
  /** Where playback ends by the edit lists, whose end mediabunny ignores. Null without them. */
  editedEndSec: number | null;
}

async function readBytes(file: FileHandle, offset: number, length: number): Promise<Buffer> {
  return (await file.read(Buffer.alloc(length), 0, length, offset)).buffer;
}

async function listBoxes(file: FileHandle, parent: Pick<Box, 'start' | 'end'>): Promise<Box[]> {
  const boxes: Box[] = [];
  let offset = parent.start;
  while (offset + SHORT_HEADER_BYTES <= parent.end && boxes.length < MAX_BOX_COUNT) {
    const header = await readBytes(file, offset, LONG_HEADER_BYTES);
    const isLong = header.readUInt32BE(0) === LONG_SIZE_MARKER;
    const size = isLong
      ? Number(header.readBigUInt64BE(SHORT_HEADER_BYTES))
      : header.readUInt32BE(0);
    // Size 0 marks a box that runs to the end of the file.
    if (size < SHORT_HEADER_BYTES) break;
    const start = offset + (isLong ? LONG_HEADER_BYTES : SHORT_HEADER_BYTES);
    offset += size;
    boxes.push({ type: header.toString('latin1', 4, 8), start, end: offset });
  }
  return boxes;
}

/** Version 1 of the movie header has 64-bit times, which move the timescale and the duration. */
async function readMovieDurationSec(file: FileHandle, movieHeader: Box): Promise<number> {
  const fields = await readBytes(file, movieHeader.start, 32);
  return fields[0] === 1
    ? Number(fields.readBigUInt64BE(24)) / fields.readUInt32BE(20)
    : fields.readUInt32BE(16) / fields.readUInt32BE(12);
}

async function findEditedEndSec(file: FileHandle, movie: Box): Promise<number | null> {
  const children = await listBoxes(file, movie);
  const movieHeader = children.find(({ type }) => type === 'mvhd');
  // The header of a fragmented file does not cover its fragments.
  if (!movieHeader || children.some(({ type }) => type === 'mvex')) return null;

  for (const track of children.filter(({ type }) => type === 'trak')) {
    if ((await listBoxes(file, track)).some(({ type }) => type === 'edts')) {
      return (await readMovieDurationSec(file, movieHeader)) || null;
    }
  }
  return null;
}

export async function readIsobmffStructure(filePath: string): Promise<IsobmffStructure> {
  const file = await open(filePath);
  try {
    const { size } = await file.stat();
    const boxes = await listBoxes(file, { start: 0, end: size });
    // Some cameras append data that is not a box, so only a media box counts.
    const isTruncated = boxes.some(({ type, end }) => end > size && MEDIA_BOX_TYPES.includes(type));
    const movie = boxes.find(({ type }) => type === 'moov');
    return { isTruncated, editedEndSec: movie ? await findEditedEndSec(file, movie) : null };
  } finally {
    await file.close();
  }
}
