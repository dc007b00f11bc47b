import { html } from 'hono/html';

/** The `html` tag escapes every interpolated value that is not itself `Markup`. */
export type Markup = ReturnType<typeof html>;

/** Returns the relative URL of a path in the archive. */
export function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

/** Keeps the line breaks and spaces of `text`, and gives each line its own direction. */
export function renderMultilineText(text: string): Markup {
  return html`<p class="multiline" dir="auto"><span>${text}</span></p>`;
}
