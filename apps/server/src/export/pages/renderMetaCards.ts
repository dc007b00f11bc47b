import type { LocationMeta, MusicMeta, WeatherMeta } from '@capsule/contract';
import { html } from 'hono/html';

import { getConditionName } from '../../weather/getConditionName.ts';
import type { ExportedCapsule } from '../exportFormat.ts';
import { renderIcon } from './drawings.ts';
import type { Markup } from './markup.ts';
import type { PageContext } from './renderPage.ts';

function renderLocation({ label, lat, lng }: LocationMeta): Markup {
  const mapLink =
    lat !== null &&
    lng !== null &&
    html`<a href="https://www.openstreetmap.org/?mlat=${lat}&mlon=${lng}" rel="noreferrer">
      ${lat.toFixed(4)}, ${lng.toFixed(4)}
    </a>`;
  return html`<div class="tile location">
    ${renderIcon('location')}
    <h3 dir="auto">${label}</h3>
    ${mapLink}
  </div>`;
}

function renderWeatherSource({ timeFormatter }: PageContext, weather: WeatherMeta): Markup | null {
  switch (weather.source) {
    case 'normals':
      return html`<p>Typical for ${timeFormatter.formatMonth(weather.observedAt)}</p>`;
    case 'live':
      return html`<a href="https://open-meteo.com/" rel="noreferrer">Data by Open-Meteo.com</a>`;
    case 'manual':
      return null;
  }
}

function renderWeather(context: PageContext, weather: WeatherMeta): Markup {
  const condition = weather.condition ?? getConditionName(weather.code);
  const tempF = (weather.tempC * 9) / 5 + 32;
  return html`<div class="tile weather">
    ${renderIcon('thermometer')}
    <p><span class="numeral">${Math.round(weather.tempC)}°C</span> ${Math.round(tempF)}°F</p>
    <p>${condition && html`<bdi>${condition}</bdi> · `}${Math.round(weather.windKmh)} km/h wind</p>
    ${renderWeatherSource(context, weather)}
  </div>`;
}

/** The contract accepts only an http or https `link`. */
function renderMusic({ title, artist, link }: MusicMeta): Markup {
  return html`<div class="card row music">
    <span class="record"></span>
    <div>
      <p>
        <strong><bdi>${title}</bdi></strong>
      </p>
      <p class="detail"><bdi>${artist}</bdi></p>
    </div>
    ${link && html`<a class="button" href="${link}" rel="noreferrer">Listen</a>`}
  </div>`;
}

export function renderMetaCards(context: PageContext, capsule: ExportedCapsule): Markup | null {
  const cards = capsule.attachments.flatMap((attachment) => {
    if (attachment.kind === 'location') return [renderLocation(attachment.meta)];
    if (attachment.kind === 'weather') return [renderWeather(context, attachment.meta)];
    return attachment.kind === 'music' ? [renderMusic(attachment.meta)] : [];
  });
  return cards.length === 0 ? null : html`<div class="tiles">${cards}</div>`;
}
