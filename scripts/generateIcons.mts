// Regenerates apps/mobile/assets from the envelope's geometry.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import {
  BODY_PATH,
  BOTTOM_FOLD_PATH,
  ENVELOPE,
  FLAP_EDGE_PATH,
  FLAP_PATH,
  SEAL,
  SEAL_HIGHLIGHT_PATH,
  SEAL_PATH,
} from '../apps/mobile/src/components/envelope/envelopeGeometry.ts';
import {
  CAPSULE_PALETTES,
  mixColors,
  THEME_COLORS,
  type CapsulePalette,
} from '../apps/mobile/src/theme/colors.ts';

const OUTPUT_DIRECTORY = new URL('../apps/mobile/assets/', import.meta.url);
const CANVAS_SIZE = 1024;
const SEAL_TRANSFORM = `translate(${ENVELOPE.width / 2} ${SEAL.centerY}) scale(1.6)`;
const HOURGLASS_PATH =
  'M-7.5 -11 H7.5 Q7.5 -4 1.4 0 Q7.5 4 7.5 11 H-7.5 Q-7.5 4 -1.4 0 Q-7.5 -4 -7.5 -11 Z';
const ICON_PALETTE = { body: '#F6E3CF', flap: '#FFF8EC', seal: THEME_COLORS.light.accent };

function drawEnvelope({ body, flap, seal }: CapsulePalette): string {
  const lightWax = mixColors(seal, '#FFFFFF', 0.3);
  const darkWax = mixColors(seal, '#000000', 0.32);
  return `
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dy="9" stdDeviation="9" flood-color="#3A1005" flood-opacity="0.28"/>
    </filter>
    <filter id="lift" x="-50%" y="-50%" width="200%" height="200%">
      <feDropShadow dy="3" stdDeviation="2.4" flood-color="#3A1005" flood-opacity="0.3"/>
    </filter>
    <clipPath id="body"><path d="${BODY_PATH}"/></clipPath>
    <linearGradient id="wax" x1="0.2" x2="0.8" y2="1">
      <stop stop-color="${lightWax}"/><stop offset="0.45" stop-color="${seal}"/>
      <stop offset="1" stop-color="${darkWax}"/>
    </linearGradient>
    <linearGradient id="bevel" x1="0.2" x2="0.8" y2="1">
      <stop stop-color="${darkWax}"/><stop offset="1" stop-color="${lightWax}"/>
    </linearGradient>
    <path d="${BODY_PATH}" fill="${body}" filter="url(#shadow)"/>
    <path d="${BOTTOM_FOLD_PATH}" fill="${flap}" fill-opacity="0.55"/>
    <g clip-path="url(#body)"><path d="${FLAP_PATH}" fill="${flap}" filter="url(#lift)"/></g>
    <g transform="${SEAL_TRANSFORM}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">
      <path d="${SEAL_PATH}" fill="url(#wax)" filter="url(#lift)"/>
      <circle r="${SEAL.imprintRadius}" fill="${seal}" stroke="url(#bevel)"/>
      <path d="${SEAL_HIGHLIGHT_PATH}" fill="none" stroke="#FFFFFF" stroke-opacity="0.36"/>
      <path d="${HOURGLASS_PATH}" fill="#FFF3E4" stroke="#FFF3E4"/>
    </g>`;
}

/** Android uses only the alpha channel of monochrome and notification icons. */
function drawSilhouette(): string {
  return `
    <mask id="cutouts">
      <path d="${BODY_PATH}" fill="white"/>
      <path d="${FLAP_EDGE_PATH}" fill="none" stroke="black" stroke-width="14" stroke-linecap="square"/>
      <g transform="${SEAL_TRANSFORM}">
        <circle r="37" fill="black"/>
        <path d="${SEAL_PATH}" fill="white" transform="scale(0.92)"/>
        <path d="${HOURGLASS_PATH}" fill="black" transform="scale(1.3)"/>
      </g>
    </mask>
    <path d="${BODY_PATH}" fill="white" mask="url(#cutouts)"/>`;
}

function drawBackground(): string {
  return `
    <linearGradient id="background" x2="0" y2="1">
      <stop stop-color="#DB6A47"/><stop offset="1" stop-color="${CAPSULE_PALETTES.coral.seal}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#background)"/>`;
}

/** Centers `drawing` on the canvas, with the envelope's width at `widthRatio` of the canvas. */
function centerEnvelope(drawing: string, widthRatio: number, tiltDegrees: number): string {
  const transform = [
    `translate(${CANVAS_SIZE / 2} ${CANVAS_SIZE / 2})`,
    `rotate(${tiltDegrees})`,
    `scale(${(CANVAS_SIZE * widthRatio) / ENVELOPE.width})`,
    `translate(${-ENVELOPE.width / 2} ${-ENVELOPE.height / 2})`,
  ].join(' ');
  return `<g transform="${transform}">${drawing}</g>`;
}

const images = [
  {
    name: 'icon',
    content: drawBackground() + centerEnvelope(drawEnvelope(ICON_PALETTE), 0.72, -6),
    // The App Store rejects an icon that has an alpha channel.
    isOpaque: true,
  },
  // An adaptive icon's safe zone is a circle with 61% of the canvas width as its diameter.
  { name: 'adaptive-icon', content: centerEnvelope(drawEnvelope(ICON_PALETTE), 0.48, -6) },
  { name: 'monochrome-icon', content: centerEnvelope(drawSilhouette(), 0.48, -6) },
  { name: 'notification-icon', content: centerEnvelope(drawSilhouette(), 0.92, 0), size: 96 },
  { name: 'splash-light', content: centerEnvelope(drawEnvelope(CAPSULE_PALETTES.coral), 0.74, -6) },
  { name: 'splash-dark', content: centerEnvelope(drawEnvelope(ICON_PALETTE), 0.74, -6) },
];

for (const { name, content, size = CANVAS_SIZE, isOpaque = false } of images) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
  const image = sharp(Buffer.from(svg)).resize(size);
  if (isOpaque) image.removeAlpha();
  await image
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY)));
}
