import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { finished } from 'node:stream/promises';

import {
  Conversion,
  MovOutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  WEBM,
  WebMOutputFormat,
  type Input,
  type OutputFormat,
  type StreamTargetChunk,
} from 'mediabunny';

import { STREAM_BUFFER_BYTES } from '../MediaStore.ts';
import { inspectRecording, type Container } from './inspectRecording.ts';
import { MediaRejectedError } from './MediaRejectedError.ts';
import type { ProcessedFile } from './ProcessedFile.ts';

// `fastStart: false` writes the index last, which keeps the media data out of memory.
const containers: (Container & { outputFormat: OutputFormat })[] = [
  {
    inputFormat: MP4,
    outputFormat: new Mp4OutputFormat({ fastStart: false }),
    mimeType: 'video/mp4',
  },
  {
    inputFormat: QTFF,
    outputFormat: new MovOutputFormat({ fastStart: false }),
    mimeType: 'video/quicktime',
  },
  { inputFormat: WEBM, outputFormat: new WebMOutputFormat(), mimeType: 'video/webm' },
];

/** Copies the video and audio tracks to `outputPath`, without tags or timed metadata (GPS). */
export function processVideo(filePath: string, outputPath: string): Promise<ProcessedFile> {
  return inspectRecording(
    filePath,
    { kind: 'video', containers },
    async ({ input, container, durationSec, trimEndSec }) => {
      const videoTrack = await input.getPrimaryVideoTrack();
      if (!videoTrack) throw new MediaRejectedError('format_unsupported', 'No video track');
      await remuxTracks(input, container.outputFormat, outputPath, trimEndSec);
      return {
        content: { path: outputPath },
        mimeType: container.mimeType,
        durationSec,
        dimensions: {
          width: await videoTrack.getDisplayWidth(),
          height: await videoTrack.getDisplayHeight(),
        },
      };
    },
  );
}

async function remuxTracks(
  input: Input,
  format: OutputFormat,
  outputPath: string,
  trimEndSec?: number,
): Promise<void> {
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: await createFileTarget(outputPath) }),
    copy: { mode: 'forced' },
    trim: { end: trimEndSec },
    tags: {},
    showWarnings: false,
  });
  // A second audio track, such as spatial audio beside AAC, may go; the picture or the sound not.
  const discarded = conversion.discardedTracks.find(({ track }) =>
    conversion.utilizedTracks.every(({ type }) => type !== track.type),
  );
  if (discarded) {
    throw new MediaRejectedError(
      'format_unsupported',
      `Remuxing would drop every track of type ${discarded.track.type}: ${discarded.reason}`,
    );
  }
  await conversion.execute();
}

/** mediabunny's FilePathTarget ignores a short write, so a full disk could corrupt its output. */
async function createFileTarget(filePath: string): Promise<StreamTarget> {
  await writeFile(filePath, '');
  const sink = new WritableStream<StreamTargetChunk>({
    write: ({ data, position }) =>
      finished(createWriteStream(filePath, { flags: 'r+', start: position }).end(data)),
  });
  return new StreamTarget(sink, { chunked: true, chunkSize: STREAM_BUFFER_BYTES });
}
