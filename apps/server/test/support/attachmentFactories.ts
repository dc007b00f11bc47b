import { randomUUID } from 'node:crypto';

import type { TestServer } from './createTestServer.ts';
import {
  createDraft,
  createUnlockedCapsule,
  type CapsuleOptions,
  type TestUser,
} from './factories.ts';
import { createImage, createSampleFile } from './sampleFiles.ts';

export const SAMPLE_META = {
  location: { lat: 38.72, lng: -9.14, label: 'Lisbon' },
  music: { title: 'Harvest Moon', artist: 'Neil Young', link: null },
  weather: {
    tempC: 21,
    windKmh: 12,
    code: 1,
    observedAt: '2026-06-01T12:00:00.000Z',
    source: 'normals',
    lat: 38.72,
    lng: -9.14,
  },
};

export const ATTACHMENT_KINDS = [
  'photo',
  'video',
  'audio',
  'file',
  'location',
  'music',
  'weather',
] as const;

/** `kind` defaults to `photo`, and the other fields to a valid sample of that kind. */
export interface AttachmentOptions {
  id?: string;
  kind?: (typeof ATTACHMENT_KINDS)[number];
  bytes?: Buffer;
  fileName?: string | null;
  mimeType?: string;
  sizeBytes?: number;
  durationSec?: number;
  meta?: object;
}

/** Sends the attachment's PUT. The result has the response's fields, the path and the bytes. */
export async function putAttachment(
  user: TestUser,
  capsuleId: string,
  options: AttachmentOptions = {},
) {
  const { id = randomUUID(), kind = 'photo', ...fields } = options;
  const defaults = kind in SAMPLE_META ? { meta: SAMPLE_META[kind] } : await createSampleFile(kind);
  const { bytes, ...body } = { ...defaults, ...fields };
  const path = `/capsules/${capsuleId}/attachments/${id}`;
  const response = await user.put(path, { kind, sizeBytes: bytes?.length, ...body });
  return { ...response, id, path, bytes, uploadUrl: response.body.uploadUrl };
}

export function sendChunk(user: TestUser, uploadUrl: string, chunk: Buffer, offset = 0) {
  return user.fetch(uploadUrl, {
    method: 'PATCH',
    headers: {
      'Tus-Resumable': '1.0.0',
      'Upload-Offset': String(offset),
      'Content-Type': 'application/offset+octet-stream',
    },
    body: chunk,
  });
}

export function requestUploadOffset(user: TestUser, uploadUrl: string) {
  return user.fetch(uploadUrl, { method: 'HEAD', headers: { 'Tus-Resumable': '1.0.0' } });
}

export async function sendPoster(user: TestUser, attachmentPath: string, bytes?: Buffer) {
  const body = bytes ?? (await createImage().jpeg().toBuffer());
  return user.fetch(`${attachmentPath}/poster`, { method: 'PUT', body });
}

export async function getAttachment(user: TestUser, attachmentPath: string) {
  return (await user.requestOrThrow('GET', attachmentPath)).attachment;
}

/** Uploads to a draft, runs the jobs, and returns the attachment, which may have failed. */
export async function addAttachment(
  server: TestServer,
  creator: TestUser,
  capsuleId: string,
  options?: AttachmentOptions,
) {
  const { path, bytes, uploadUrl } = await putAttachment(creator, capsuleId, options);
  if (uploadUrl) {
    await sendChunk(creator, uploadUrl, bytes);
    await server.runJobs();
  }
  return getAttachment(creator, path);
}

/** Returns `id` and `attachmentIds`, which the factories of sealed capsules accept as options. */
export async function createDraftWithAttachments(
  server: TestServer,
  creator: TestUser,
  attachments: AttachmentOptions[],
) {
  const { id } = await createDraft(server, creator);
  const attachmentIds: string[] = [];
  for (const options of attachments) {
    attachmentIds.push((await addAttachment(server, creator, id, options)).id);
  }
  return { id, attachmentIds };
}

export async function createUnlockedCapsuleWithAttachments(
  server: TestServer,
  creator: TestUser,
  attachments: AttachmentOptions[],
  options?: CapsuleOptions,
) {
  const draft = await createDraftWithAttachments(server, creator, attachments);
  return createUnlockedCapsule(server, creator, { ...options, ...draft });
}

export async function listAttachments(user: TestUser, capsuleId: string) {
  return (await user.requestOrThrow('GET', `/capsules/${capsuleId}/content`)).attachments;
}

/** Follows a signed link, without a Bearer token. */
export async function downloadBytes(server: TestServer, url: string) {
  const response = await server.fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}
