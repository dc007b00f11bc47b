import { MP3, MP4, WAVE, WEBM } from 'mediabunny';

import { inspectRecording, type Container } from './inspectRecording.ts';
import { MediaRejectedError } from './MediaRejectedError.ts';
import type { ProcessedFile } from './ProcessedFile.ts';

const containers: Container[] = [
  { inputFormat: MP4, mimeType: 'audio/mp4' },
  { inputFormat: WEBM, mimeType: 'audio/webm' },
  { inputFormat: WAVE, mimeType: 'audio/wav' },
  { inputFormat: MP3, mimeType: 'audio/mpeg' },
];

/** Verifies the recording and keeps its bytes. */
export function processAudio(filePath: string): Promise<ProcessedFile> {
  return inspectRecording(
    filePath,
    { kind: 'audio', containers },
    async ({ input, container, durationSec }) => {
      const codec = await (await input.getPrimaryAudioTrack())?.getCodec();
      if (!codec || (await input.getPrimaryVideoTrack())) {
        throw new MediaRejectedError(
          'format_unsupported',
          'Audio must have an audio track of a known codec, and no video track',
        );
      }
      return { content: { path: filePath }, mimeType: container.mimeType, durationSec };
    },
  );
}
