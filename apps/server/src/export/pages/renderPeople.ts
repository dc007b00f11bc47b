import { CAPSULE_COLORS, type Reply, type User } from '@capsule/contract';
import { html } from 'hono/html';

import type { ExportedCapsule } from '../exportFormat.ts';
import { getInitial } from './drawings.ts';
import { renderMultilineText, type Markup } from './markup.ts';
import type { PageContext } from './renderPage.ts';

export function renderName(user: User | null): Markup {
  return html`<bdi>${user?.displayName ?? 'Deleted account'}</bdi>`;
}

function listMembers({ creator, recipients }: ExportedCapsule): User[] {
  return creator ? [creator, ...recipients] : recipients;
}

/** Colors follow the member order, so that neighbors differ. */
export function renderAvatar(capsule: ExportedCapsule, user: User): Markup {
  const index = listMembers(capsule).findIndex(({ id }) => id === user.id);
  const color = CAPSULE_COLORS.at(index % CAPSULE_COLORS.length);
  return html`<span class="avatar palette-${color}" aria-hidden="true">${getInitial(user)}</span>`;
}

function renderMember(
  { timeFormatter }: PageContext,
  capsule: ExportedCapsule,
  member: User,
): Markup {
  const open = capsule.opens.find(({ userId }) => userId === member.id);
  const role = member.id === capsule.creator?.id ? 'Sender' : 'Recipient';
  return html`<li class="row">
    ${renderAvatar(capsule, member)}
    <div>
      <p><strong>${renderName(member)}</strong></p>
      <p class="detail">@${member.handle} · ${role}</p>
      ${open && html`<p class="detail">Opened ${timeFormatter.formatShortDateTime(open.openedAt)}</p>`}
    </div>
  </li>`;
}

export function renderMembers(context: PageContext, capsule: ExportedCapsule): Markup {
  return html`<section>
    <h2>People</h2>
    <ul class="card list">
      ${listMembers(capsule).map((member) => renderMember(context, capsule, member))}
    </ul>
  </section>`;
}

function renderReply(
  { timeFormatter }: PageContext,
  capsule: ExportedCapsule,
  reply: Reply,
): Markup {
  return html`<li class="reply">
    ${renderAvatar(capsule, reply.author)}
    <div class="card">
      <p class="detail">
        ${renderName(reply.author)} ·
        <time>${timeFormatter.formatShortDateTime(reply.createdAt)}</time>
      </p>
      ${renderMultilineText(reply.text)}
    </div>
  </li>`;
}

export function renderReplies(context: PageContext, capsule: ExportedCapsule): Markup | null {
  if (capsule.replies.length === 0) return null;
  return html`<section>
    <h2>Replies</h2>
    <ol class="stack">
      ${capsule.replies.map((reply) => renderReply(context, capsule, reply))}
    </ol>
  </section>`;
}
