import { html } from 'hono/html';

import type { EmailContent } from './Mailer.ts';

export const PRODUCT_NAME = 'Memory Capsule';

const SERIF_FONT = 'font-family:Georgia,serif';
const SANS_FONT = 'font-family:-apple-system,Segoe UI,Roboto,Helvetica,Arial,sans-serif';

/** Every field is plain text. */
export interface EmailTemplate {
  subject: string;
  heading: string;
  paragraph: string;
  code?: string;
  link?: { label: string; url: string };
  footer: string;
}

export function renderEmail(template: EmailTemplate): EmailContent {
  const { subject, heading, paragraph, code, link, footer } = template;
  const textBlocks = [heading, paragraph, code, link && `${link.label}: ${link.url}`, footer];
  return { subject, text: textBlocks.filter(Boolean).join('\n\n'), html: renderHtml(template) };
}

/** Tables and inline styles, because email clients support little else. */
function renderHtml({ subject, heading, paragraph, code, link, footer }: EmailTemplate): string {
  // prettier-ignore
  const page = html`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${subject}</title></head>
<body style="margin:0;padding:32px 16px;background:#FAF6EF;color:#221B16;${SANS_FONT}">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;text-align:center">
  <tr><td style="padding:28px;background:#F7C9B6;border-radius:22px 22px 0 0">
    <div style="display:inline-block;width:56px;border-radius:28px;background:#A3301A;color:#FFFFFF;font-size:26px;line-height:56px;${SERIF_FONT}">M</div>
  </td></tr>
  <tr><td style="padding:32px 28px;background:#FFFFFF;border-radius:0 0 22px 22px">
    <h1 style="margin:0 0 12px;font-size:26px;line-height:32px;${SERIF_FONT}">${heading}</h1>
    <p style="margin:0;font-size:16px;line-height:24px;color:#6A6056">${paragraph}</p>
    ${code && html`<p style="margin:24px 0 0;padding:16px;border-radius:16px;background:#F0E9DD;font-size:34px;font-weight:600;letter-spacing:8px">${code}</p>`}
    ${link && html`<p style="margin:24px 0 0"><a href="${link.url}" style="display:inline-block;padding:16px 32px;border-radius:27px;background:#B23A22;color:#FFFFFF;font-size:16px;font-weight:600;text-decoration:none">${link.label}</a></p>`}
  </td></tr>
  <tr><td style="padding:20px 28px;font-size:13px;line-height:18px;color:#6A6056">${footer}<br><br>${PRODUCT_NAME}</td></tr>
</table>
</body>
</html>`;
  // `html` returns a promise only when an interpolated value is one.
  return (page as string).toString();
}
