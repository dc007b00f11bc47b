import { html } from 'hono/html';

import { PAGE_FILE_NAME, type ExportedCapsule, type ExportedMedia } from '../exportFormat.ts';
import { getInitial, renderEnvelope, renderIcon } from './drawings.ts';
import { encodePath, renderMultilineText, type Markup } from './markup.ts';
import { omitMissingFiles, renderMissingFiles } from './missingFiles.ts';
import { listMedia, renderAudio, renderFile, renderGallery, renderVideo } from './renderMedia.ts';
import { renderMetaCards } from './renderMetaCards.ts';
import { renderPage, type PageContext } from './renderPage.ts';
import { renderAvatar, renderMembers, renderName, renderReplies } from './renderPeople.ts';

const ROOT_PATH = '../../';

function renderCover(capsule: ExportedCapsule, photo: ExportedMedia | undefined): Markup {
  if (!photo) return html`<div class="cover">${renderEnvelope(getInitial(capsule.creator))}</div>`;
  const url = encodePath(photo.path);
  return html`<a class="cover" href="${url}"><img src="${url}" alt="Cover photo" /></a>`;
}

function renderHeading({ timeFormatter }: PageContext, capsule: ExportedCapsule): Markup {
  const { title, creator, sealedAt, unlockAt } = capsule;
  return html`<header>
    <h1 dir="auto">${title}</h1>
    <div class="byline">
      ${creator && renderAvatar(capsule, creator)}
      <div class="detail">
        <p>${renderName(creator)} sealed this on ${timeFormatter.formatDate(sealedAt)}</p>
        <p>Unlocked ${timeFormatter.formatDateTime(unlockAt)}</p>
      </div>
    </div>
  </header>`;
}

export function renderCapsulePage(
  context: PageContext,
  exportedCapsule: ExportedCapsule,
): Promise<string> {
  const capsule = omitMissingFiles(exportedCapsule);
  const [coverPhoto, ...otherPhotos] = listMedia(capsule, 'photo');
  const body = html`<div class="capsule palette-${capsule.color}">
    <nav><a href="${ROOT_PATH}${PAGE_FILE_NAME}">${renderIcon('back')} All capsules</a></nav>
    ${renderCover(capsule, coverPhoto)}
    <main>
      ${renderHeading(context, capsule)} ${renderMissingFiles(capsule.missingPaths)}
      ${capsule.note && html`<div class="note">${renderMultilineText(capsule.note)}</div>`}
      <div class="stack attachments">
        ${renderGallery(otherPhotos)} ${listMedia(capsule, 'video').map(renderVideo)}
        ${listMedia(capsule, 'audio').map(renderAudio)} ${renderMetaCards(context, capsule)}
        ${listMedia(capsule, 'file').map(renderFile)}
      </div>
      ${renderMembers(context, capsule)} ${renderReplies(context, capsule)}
    </main>
  </div>`;
  return renderPage(context, { title: capsule.title, rootPath: ROOT_PATH, body });
}
