import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

import { downloadBytes } from '../support/attachmentFactories.ts';
import { createDraftFixture } from './createDraftFixture.ts';

export async function uploadAndDownload(options) {
  const { server, addToDraft } = await createDraftFixture();
  const attachment = await addToDraft(options);
  return { server, attachment, storedBytes: await downloadBytes(server, attachment.url) };
}

export function openRecording(bytes: Buffer) {
  return new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
}
