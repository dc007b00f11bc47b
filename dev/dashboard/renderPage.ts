import { html, raw } from 'hono/html';
import { readFileSync } from 'node:fs';

import type { CaughtEmail } from '../../apps/server/test/fakes/SmtpCatcher.ts';
import { PREVIEW_PORT } from '../addresses.ts';
import { DAY_MS, HOUR_MS, MINUTE_MS, YEAR_MS } from '../durations.ts';
import type { RecordedPush } from '../fakes/FakePushSender.ts';
import type { StandIns } from '../startDevServer.ts';

type Html = ReturnType<typeof html>;

const STYLES = readFileSync(new URL('styles.css', import.meta.url), 'utf8');
const MAX_ROW_COUNT = 50;
const CLOCK_STEPS_MS = {
  '10 minutes': 10 * MINUTE_MS,
  '1 hour': HOUR_MS,
  '1 day': DAY_MS,
  '1 month': 30 * DAY_MS,
  '1 year': YEAR_MS,
};

export function renderPage(standIns: StandIns): Html {
  const { isFailing } = standIns.weatherSource;
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Capsule dashboard</title>
      ${raw(`<style>${STYLES}</style>`)}
      <header>
        <h1>Capsule dashboard</h1>
        <a href="http://localhost:${PREVIEW_PORT}" target="_blank">Open the preview</a>
      </header>
      <div class="columns">
        <form class="card" method="post" action="/clock">
          <h2>Advance the clock</h2>
          <p>Capsules that become due unlock. The app follows at its next request.</p>
          ${Object.entries(CLOCK_STEPS_MS).map(
            ([label, durationMs]) =>
              html`<button name="durationMs" value="${durationMs}">${label}</button>`,
          )}
        </form>
        <form class="card" method="post" action="/weather">
          <h2>Weather source</h2>
          <p>${isFailing ? 'Every request fails.' : 'Answers from the bundled climate normals.'}</p>
          <button name="isFailing" value="${String(!isFailing)}">
            ${isFailing ? 'End the outage' : 'Simulate an outage'}
          </button>
        </form>
      </div>
      <main>${renderActivity(standIns)}</main>
      <script>
        let currentHtml = '';
        setInterval(async () => {
          const nextHtml = await (await fetch('/activity')).text();
          if (nextHtml !== currentHtml) document.querySelector('main').innerHTML = nextHtml;
          currentHtml = nextHtml;
        }, 1000);
      </script>
    </html>`;
}

export function renderActivity({ clock, smtpCatcher, pushSender }: StandIns): Html {
  const serverTime = new Date(clock.getTimeMs()).toLocaleString(undefined, {
    dateStyle: 'full',
    timeStyle: 'short',
  });
  const emailRows = smtpCatcher.emails.map(renderEmail);
  const pushRows = pushSender.pushes.map(renderPush);
  return html`<p class="time">Server time <strong>${serverTime}</strong></p>
    <div class="columns">
      ${renderList('Email', emailRows, 'Request a sign-in code in the app to see it here.')}
      ${renderList('Pushes', pushRows, 'Seal a capsule for someone who is signed in.')}
    </div>`;
}

function renderList(title: string, rows: Html[], emptyText: string): Html {
  const newestRows = rows.slice(-MAX_ROW_COUNT).reverse();
  return html`<section class="card">
    <h2>${title}</h2>
    ${rows.length === 0 ? html`<p>${emptyText}</p>` : newestRows}
  </section>`;
}

function renderEmail({ to, subject, code, receivedAt }: CaughtEmail, index: number): Html {
  return html`<article>
    <div>
      <a href="/emails/${index}" target="_blank">${subject}</a>
      <p>${to} · ${receivedAt.toLocaleTimeString()}</p>
    </div>
    ${code && html`<code>${code}</code>`}
  </article>`;
}

function renderPush({ title, body, sentAt }: RecordedPush): Html {
  return html`<article>
    <div>
      <strong>${title}</strong>
      <p>${body} · ${sentAt.toLocaleTimeString()}</p>
    </div>
  </article>`;
}
