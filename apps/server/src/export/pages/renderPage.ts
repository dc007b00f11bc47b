import type { Account } from '@capsule/contract';
import { html } from 'hono/html';

import { PRODUCT_NAME } from '../../email/renderEmail.ts';
import type { TimeFormatter } from '../TimeFormatter.ts';
import { STYLESHEET_PATH } from './assets.ts';
import { ENVELOPE_SYMBOL } from './drawings.ts';
import type { Markup } from './markup.ts';

export interface PageContext {
  /** The member for whom the archive is made. */
  user: Account;
  exportedAt: string;
  timeFormatter: TimeFormatter;
}

interface Page {
  title: string;
  /** Leads from the page to the root of the archive: empty, or ending in a slash. */
  rootPath: string;
  body: Markup;
}

export async function renderPage(
  { exportedAt, timeFormatter }: PageContext,
  { title, rootPath, body }: Page,
): Promise<string> {
  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="Content-Security-Policy" content="script-src 'none'" />
        <title>${title}</title>
        <link rel="stylesheet" href="${rootPath}${STYLESHEET_PATH}" />
      </head>
      <body>
        ${ENVELOPE_SYMBOL} ${body}
        <footer>
          <p>Exported from ${PRODUCT_NAME} on ${timeFormatter.formatDate(exportedAt)}.</p>
          <p>
            Dates and times are in the ${timeFormatter.timeZone.replaceAll('_', ' ')} time zone.
          </p>
        </footer>
      </body>
    </html>`;
  return page.toString();
}
