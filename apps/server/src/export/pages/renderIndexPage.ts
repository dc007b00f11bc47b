import { html } from 'hono/html';

import { PAGE_FILE_NAME, type ExportedCapsule } from '../exportFormat.ts';
import { getInitial, renderEnvelope } from './drawings.ts';
import { encodePath, type Markup } from './markup.ts';
import { omitMissingFiles, renderMissingFiles } from './missingFiles.ts';
import { renderPage, type PageContext } from './renderPage.ts';
import { renderName } from './renderPeople.ts';

const EXCERPT_LENGTH = 120;

export interface IndexCard {
  year: string;
  markup: Markup;
}

function renderCardCover(capsule: ExportedCapsule, directory: string): Markup {
  const [thumbnailPath] = omitMissingFiles(capsule).attachments.flatMap((attachment) =>
    'thumbnailPath' in attachment ? (attachment.thumbnailPath ?? []) : [],
  );
  if (!thumbnailPath) return renderEnvelope(getInitial(capsule.creator));
  return html`<img src="${encodePath(`${directory}/${thumbnailPath}`)}" alt="" loading="lazy" />`;
}

function getExcerpt(note: string): string {
  const [firstLine = ''] = note.trim().split('\n');
  const codePoints = [...firstLine];
  if (codePoints.length <= EXCERPT_LENGTH) return firstLine;
  return `${codePoints.slice(0, EXCERPT_LENGTH).join('')}…`;
}

export function renderIndexCard(
  { timeFormatter }: PageContext,
  capsule: ExportedCapsule,
  directory: string,
): IndexCard {
  const { color, title, note, creator, unlockAt } = capsule;
  const markup = html`<li>
    <a class="card palette-${color}" href="${encodePath(`${directory}/${PAGE_FILE_NAME}`)}">
      <div class="cover">${renderCardCover(capsule, directory)}</div>
      <h3 dir="auto">${title}</h3>
      <p class="excerpt" dir="auto">${getExcerpt(note)}</p>
      <p class="detail">From ${renderName(creator)} · ${timeFormatter.formatDate(unlockAt)}</p>
    </a>
  </li>`;
  return { year: timeFormatter.formatYear(unlockAt), markup };
}

function renderYear(year: string, cards: IndexCard[]): Markup {
  return html`<section>
    <h2>${year}</h2>
    <ul class="cards">
      ${cards.filter((card) => card.year === year).map(({ markup }) => markup)}
    </ul>
  </section>`;
}

function describeContents(capsuleCount: number): string {
  if (capsuleCount === 0) return 'No capsule has reached its date yet. Export again once one has.';
  const count = capsuleCount === 1 ? '1 capsule' : `${capsuleCount.toLocaleString('en')} capsules`;
  return `${count}, yours to keep. Everything here works without the app or a connection.`;
}

export function renderIndexPage(
  context: PageContext,
  cards: IndexCard[],
  missingPaths: string[],
): Promise<string> {
  const displayName = context.user.displayName ?? '';
  const years = [...new Set(cards.map(({ year }) => year))];
  const body = html`<main class="library">
    <header class="palette-coral">
      ${renderEnvelope(getInitial({ displayName }))}
      <h1><bdi>${displayName}</bdi>’s capsules</h1>
      <p>${describeContents(cards.length)}</p>
    </header>
    ${renderMissingFiles(missingPaths)} ${years.map((year) => renderYear(year, cards))}
  </main>`;
  return renderPage(context, { title: `${displayName}’s capsules`, rootPath: '', body });
}
