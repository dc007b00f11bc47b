import {
  AttachmentResponse,
  AttachmentUploadResponse,
  type MediaAttachmentRequest,
  type MetaAttachment,
} from '@capsule/contract';
import { randomUUID } from 'node:crypto';

import { waitUntil } from '../waitUntil.ts';
import type { ApiSession } from './ApiSession.ts';

export interface MediaInput extends Omit<MediaAttachmentRequest, 'sizeBytes'> {
  fileName: string;
  mimeType: string;
  bytes: Buffer;
  posterBytes?: Buffer;
}

export type AttachmentInput = MediaInput | MetaAttachment;

/** Adds an attachment to a draft, and returns its id once the server has accepted it. */
export async function addAttachment(
  api: ApiSession,
  capsuleId: string,
  input: AttachmentInput,
): Promise<string> {
  const attachmentId = randomUUID();
  const path = `/capsules/${capsuleId}/attachments/${attachmentId}`;
  if ('bytes' in input) {
    await uploadMedia(api, path, input);
  } else {
    await api.request('PUT', path, { json: input });
  }
  return attachmentId;
}

async function uploadMedia(api: ApiSession, path: string, input: MediaInput): Promise<void> {
  const { bytes, posterBytes, ...fields } = input;
  const { uploadUrl } = await api.requestJson('PUT', path, AttachmentUploadResponse, {
    json: { ...fields, sizeBytes: bytes.length },
  });
  if (uploadUrl === null) throw new Error(`PUT ${path} returned no uploadUrl`);

  await api.request('PATCH', uploadUrl, {
    bytes,
    headers: {
      'Tus-Resumable': '1.0.0',
      'Upload-Offset': '0',
      'Content-Type': 'application/offset+octet-stream',
    },
  });
  if (posterBytes) {
    const headers = { 'Content-Type': 'image/jpeg' };
    await api.request('PUT', `${path}/poster`, { bytes: posterBytes, headers });
  }
  await waitUntil(`${input.fileName} is processed`, async () => {
    const { attachment } = await api.requestJson('GET', path, AttachmentResponse);
    if (attachment.uploadState === 'failed') {
      throw new Error(`The server refused ${input.fileName}: ${attachment.failureReason}`);
    }
    return attachment.uploadState === 'uploaded';
  });
}
