import { html } from 'hono/html';

import type { ExportedAttachment, ExportedCapsule } from '../exportFormat.ts';
import type { Markup } from './markup.ts';

/** Returns the capsule without the attachments and thumbnails that a page cannot link to. */
export function omitMissingFiles(capsule: ExportedCapsule): ExportedCapsule {
  const isMissing = (path: string | null): boolean => capsule.missingPaths.includes(path ?? '');
  const attachments = capsule.attachments.flatMap((attachment): ExportedAttachment[] => {
    if (!('path' in attachment)) return [attachment];
    if (isMissing(attachment.path)) return [];
    return [
      isMissing(attachment.thumbnailPath) ? { ...attachment, thumbnailPath: null } : attachment,
    ];
  });
  return { ...capsule, attachments };
}

export function renderMissingFiles(missingPaths: string[]): Markup | null {
  if (missingPaths.length === 0) return null;
  return html`<aside class="warning">
    <h3>This export is incomplete</h3>
    <p>
      The server couldn’t read the files below. Ask whoever runs it to restore them, then export
      again.
    </p>
    <ul>
      ${missingPaths.map((path) => html`<li><bdi>${path}</bdi></li>`)}
    </ul>
  </aside>`;
}
