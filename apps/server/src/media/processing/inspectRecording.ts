import { stat } from 'node:fs/promises';

import { findMediaLimitError } from '@capsule/contract';
import {
  FilePathSource,
  Input,
  IsobmffInputFormat,
  Logging,
  LogLevel,
  type InputFormat,
} from 'mediabunny';

import { readIsobmffStructure } from './isobmffBoxes.ts';
import { MediaRejectedError, rejectOnDecodeError } from './MediaRejectedError.ts';

// mediabunny prints file details to the console, outside the structured log.
Logging.level = LogLevel.Silent;

/** Headers state durations imprecisely, so only a larger difference indicates truncation or a trim. */
const HEADER_TOLERANCE_SECONDS = 0.5;

export interface Container {
  inputFormat: InputFormat;
  mimeType: string;
}

interface Timeline {
  durationSec: number;
  /** Set when the creator trimmed the recording, and the file still holds packets after this time. */
  trimEndSec?: number;
}

export interface Recording<SupportedContainer extends Container> extends Timeline {
  input: Input;
  container: SupportedContainer;
}

/**
 * Verifies that the file is a complete recording of `kind`, in one of `containers` and within its
 * limits, and passes it to `processRecording`. The input is closed afterwards.
 */
export async function inspectRecording<SupportedContainer extends Container, Result>(
  filePath: string,
  { kind, containers }: { kind: 'video' | 'audio'; containers: SupportedContainer[] },
  processRecording: (recording: Recording<SupportedContainer>) => Promise<Result>,
): Promise<Result> {
  const prefetchErrors: unknown[] = [];
  const input = new Input({
    formats: containers.map((container) => container.inputFormat),
    source: new FilePathSource(filePath, {
      handleUnhandledError: (error) => prefetchErrors.push(error),
    }),
  });
  try {
    const result = await rejectOnDecodeError(async () => {
      const container = await findContainer(input, containers);
      const { durationSec, trimEndSec } = await measureTimeline(input, filePath);
      const { size: sizeBytes } = await stat(filePath);
      const limitError = findMediaLimitError({ kind, sizeBytes, durationSec });
      if (limitError) {
        throw new MediaRejectedError(limitError, `${kind} of ${durationSec} s exceeds its limits`);
      }
      return processRecording({ input, container, durationSec, trimEndSec });
    });
    if (prefetchErrors.length > 0) throw new AggregateError(prefetchErrors, 'Prefetch failed');
    return result;
  } finally {
    input.dispose();
  }
}

async function findContainer<SupportedContainer extends Container>(
  input: Input,
  containers: SupportedContainer[],
): Promise<SupportedContainer> {
  const format = (await input.canRead()) ? await input.getFormat() : null;
  const container = containers.find(({ inputFormat }) => inputFormat === format);
  if (!container) throw new MediaRejectedError('format_unsupported', 'Unsupported container');
  return container;
}

/** Measures the packets that are present, and compares them with what the container declares. */
async function measureTimeline(input: Input, filePath: string): Promise<Timeline> {
  const isIsobmff = (await input.getFormat()) instanceof IsobmffInputFormat;
  const structure = isIsobmff ? await readIsobmffStructure(filePath) : null;
  if (structure?.isTruncated) {
    throw new MediaRejectedError('file_damaged', 'A media box extends past the end of the file');
  }
  const startSec = Math.max(await input.getFirstTimestamp(), 0);
  const endSec = await input.computeDuration();
  const declaredEndSec = isIsobmff ? null : await input.getDurationFromMetadata();
  if (declaredEndSec !== null && declaredEndSec - endSec > HEADER_TOLERANCE_SECONDS) {
    throw new MediaRejectedError(
      'file_damaged',
      `Container declares ${declaredEndSec} s, but its packets end at ${endSec} s`,
    );
  }
  if (endSec <= startSec) throw new MediaRejectedError('file_empty', 'Recording has no packets');

  const editedEndSec = structure?.editedEndSec ?? endSec;
  const isTrimmed = editedEndSec > startSec && endSec - editedEndSec > HEADER_TOLERANCE_SECONDS;
  return isTrimmed
    ? { durationSec: editedEndSec - startSec, trimEndSec: editedEndSec }
    : { durationSec: endSec - startSec };
}
