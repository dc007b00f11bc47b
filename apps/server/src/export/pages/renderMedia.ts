import { basename } from 'node:path/posix';

import { BYTES_PER_MEGABYTE, type MediaKind } from '@capsule/contract';
import { html } from 'hono/html';

import type { ExportedCapsule, ExportedMedia } from '../exportFormat.ts';
import { renderIcon } from './drawings.ts';
import { encodePath, type Markup } from './markup.ts';

const BYTES_PER_KILOBYTE = 1024;

export function listMedia({ attachments }: ExportedCapsule, kind: MediaKind): ExportedMedia[] {
  return attachments.filter((attachment): attachment is ExportedMedia => attachment.kind === kind);
}

function formatSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${Math.ceil(sizeBytes / BYTES_PER_KILOBYTE)} KB`;
  return `${(sizeBytes / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
}

/** The link is for browsers that cannot play the format. */
function renderCaption(label: string, { path, sizeBytes }: ExportedMedia): Markup {
  return html`<figcaption>
    <strong>${label}</strong>
    <a class="detail" href="${encodePath(path)}">Open the file · ${formatSize(sizeBytes)}</a>
  </figcaption>`;
}

export function renderGallery(photos: ExportedMedia[]): Markup | null {
  if (photos.length === 0) return null;
  const links = photos.map(
    ({ path, thumbnailPath }, index) =>
      html`<a href="${encodePath(path)}">
        <img
          src="${encodePath(thumbnailPath ?? path)}"
          alt="Photo ${index + 1} of ${photos.length}"
        />
      </a>`,
  );
  return html`<div class="gallery">${links}</div>`;
}

export function renderVideo(video: ExportedMedia): Markup {
  const poster = video.thumbnailPath && html`poster="${encodePath(video.thumbnailPath)}"`;
  return html`<figure class="card">
    <video
      controls
      playsinline
      preload="metadata"
      src="${encodePath(video.path)}"
      ${poster}
    ></video>
    ${renderCaption('Video', video)}
  </figure>`;
}

export function renderAudio(audio: ExportedMedia): Markup {
  return html`<figure class="card">
    ${renderCaption('Voice note', audio)}
    <audio controls preload="metadata" src="${encodePath(audio.path)}"></audio>
  </figure>`;
}

export function renderFile({ path, fileName, sizeBytes }: ExportedMedia): Markup {
  return html`<a class="card row" href="${encodePath(path)}" download>
    <span class="file-icon">${renderIcon('file')}</span>
    <div>
      <p>
        <strong><bdi>${fileName ?? basename(path)}</bdi></strong>
      </p>
      <p class="detail">${formatSize(sizeBytes)}</p>
    </div>
  </a>`;
}
