import type { User } from '@capsule/contract';
import { html } from 'hono/html';

import theme from '../../../data/export-theme.json' with { type: 'json' };
import type { Markup } from './markup.ts';

const { envelope } = theme;
const graphemeSegmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });

/** Each page defines it once. Its colors come from the nearest `palette-*` class. */
export const ENVELOPE_SYMBOL = html`<svg class="definitions" aria-hidden="true">
  <symbol id="envelope" viewBox="${envelope.viewBox}">
    <path d="${envelope.bodyPath}" fill="var(--body)" />
    <path d="${envelope.bottomFoldPath}" fill="var(--flap)" fill-opacity="0.45" />
    <path d="${envelope.flapShadowPath}" fill="#28180c" fill-opacity="0.11" />
    <path d="${envelope.flapPath}" fill="var(--flap)" />
    <g transform="${envelope.sealTransform}">
      <path d="${envelope.sealPath}" fill="var(--seal)" />
      <circle r="${envelope.sealImprintRadius}" fill="none" stroke="#fff" stroke-opacity="0.3" />
    </g>
  </symbol>
</svg>`;

const ICON_PATHS = {
  back: 'M15 5l-7 7 7 7',
  file: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zM14 3v5h5M9 13h6M9 17h4',
  location:
    'M12 21.5c5-4.5 7.5-8.2 7.5-11.5a7.5 7.5 0 0 0-15 0c0 3.3 2.5 7 7.5 11.5zM9.5 10a2.5 2.5 0 1 0 5 0 2.5 2.5 0 1 0-5 0',
  thermometer: 'M10 14.5V5a2 2 0 0 1 4 0v9.5a4 4 0 1 1-4 0z',
};

export function renderIcon(name: keyof typeof ICON_PATHS): Markup {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}

export function getInitial(user: Pick<User, 'displayName'> | null): string {
  const [grapheme] = graphemeSegmenter.segment(user?.displayName ?? '');
  return grapheme?.segment.toUpperCase() ?? '';
}

export function renderEnvelope(initial: string): Markup {
  return html`<svg class="envelope" viewBox="${envelope.viewBox}" aria-hidden="true">
    <use href="#envelope" />
    <text transform="${envelope.sealTransform}">${initial}</text>
  </svg>`;
}
