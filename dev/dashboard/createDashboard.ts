import { type } from 'arktype';
import { Hono } from 'hono';
import { csrf } from 'hono/csrf';
import { streamSSE } from 'hono/streaming';

import { MINUTE_MS, YEAR_MS } from '../durations.ts';
import type { RecordedPush } from '../fakes/FakePushSender.ts';
import { isLoopbackUrl } from '../loopback.ts';
import type { StandIns } from '../startDevServer.ts';
import { renderActivity, renderPage } from './renderPage.ts';

const ClockStep = type('string.integer.parse').to(
  type.number.atLeast(MINUTE_MS).atMost(25 * YEAR_MS),
);

/** Shows sign-in codes without authentication, so it must listen on loopback only. */
export function createDashboard(standIns: StandIns): Hono {
  const { clock, smtpCatcher, pushSender, weatherSource } = standIns;
  const app = new Hono();

  // Together these keep other websites in the developer's browser from using the dashboard.
  app.use(async (context, next) =>
    isLoopbackUrl(context.req.url) ? next() : context.text('Host must be localhost', 403),
  );
  app.use(csrf());

  app.get('/', (context) => context.html(renderPage(standIns)));
  app.get('/activity', (context) => context.html(renderActivity(standIns)));

  app.get('/emails/:index', (context) => {
    const email = smtpCatcher.emails[Number(context.req.param('index'))];
    if (!email) return context.notFound();
    return context.html(email.html, 200, { 'Content-Security-Policy': 'sandbox' });
  });

  app.post('/clock', async (context) => {
    const durationMs = ClockStep((await context.req.parseBody()).durationMs);
    if (durationMs instanceof type.errors) {
      return context.text(`durationMs ${durationMs.summary}`, 400);
    }
    clock.advance(durationMs);
    return context.redirect('/', 303);
  });

  app.post('/weather', async (context) => {
    weatherSource.isFailing = (await context.req.parseBody()).isFailing === 'true';
    return context.redirect('/', 303);
  });

  // The preview's notification stand-in listens here.
  app.get('/pushes/:token', (context) =>
    streamSSE(context, async (stream) => {
      function forwardPush({ token, title, body, data }: RecordedPush): void {
        if (token !== context.req.param('token')) return;
        void stream.writeSSE({ data: JSON.stringify({ title, body, data }) });
      }
      pushSender.on('push', forwardPush);
      await new Promise<void>((resolve) => stream.onAbort(resolve));
      pushSender.off('push', forwardPush);
    }),
  );

  return app;
}
