// Composes docs/images/screens.jpg from the output of `npm run screenshots`. Take the screenshots
// with DEMO_PHOTO_DIRECTORY set, or the capsules show drawings instead of photos.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { CAPSULE_PALETTES, THEME_COLORS } from '../apps/mobile/src/theme/colors.ts';

const SCREENSHOT_DIRECTORY = new URL('../output/screenshots/', import.meta.url);
const OUTPUT_PATH = fileURLToPath(new URL('../docs/images/screens.jpg', import.meta.url));

interface Screenshot {
  path: string;
  statusBarColor: string;
  homeBarColor: string;
}

const { light, dark } = THEME_COLORS;
const LIGHT_BARS = { statusBarColor: light.text, homeBarColor: light.text };
const DARK_BARS = { statusBarColor: dark.text, homeBarColor: dark.text };

const SCREENSHOTS: Screenshot[] = [
  { path: 'create/write.light.png', ...LIGHT_BARS },
  { path: 'detail/sealed-recipient.light.png', ...LIGHT_BARS },
  { path: 'detail/ready-with-others.dark.png', ...DARK_BARS },
  { path: 'detail/opened.light.png', ...LIGHT_BARS, statusBarColor: light.onPhoto },
  { path: 'library/opened.dark.png', ...DARK_BARS },
];

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 844;
const SCREEN_RADIUS = 52;
const BEZEL_WIDTH = 10;
const GAP = 56;
const MARGIN = 84;
/** Every second phone is lower by this much. */
const STAGGER_OFFSET = 44;
const IMAGE_WIDTH = 2 * MARGIN + SCREENSHOTS.length * (SCREEN_WIDTH + GAP) - GAP;
const IMAGE_HEIGHT = 2 * MARGIN + SCREEN_HEIGHT + STAGGER_OFFSET;

function drawStatusBar(color: string): string {
  return `<g fill="${color}">
    <text x="72" y="35" text-anchor="middle" font-family="sans-serif" font-size="16" font-weight="600">9:41</text>
    <path d="M296 31h3v4h-3zM301 28h3v7h-3zM306 25.5h3V35h-3zM311 23h3v12h-3z"/>
    <rect x="324.5" y="23.5" width="24" height="12" rx="3.5" fill="none" stroke="${color}" opacity="0.5"/>
    <rect x="326.5" y="25.5" width="20" height="8" rx="2"/>
    <rect x="137" y="12" width="116" height="33" rx="16.5" fill="#000"/>
  </g>`;
}

async function drawPhone(screenshot: Screenshot, index: number): Promise<string> {
  const png = await readFile(new URL(screenshot.path, SCREENSHOT_DIRECTORY), 'base64');
  const left = MARGIN + index * (SCREEN_WIDTH + GAP);
  const top = MARGIN + (index % 2) * STAGGER_OFFSET;
  return `<g transform="translate(${left} ${top})">
    <use href="#body" y="26" fill="#4A2A1A" opacity="0.32" filter="url(#blur)"/>
    <use href="#body" fill="#0B0A0E" stroke="#57525F" stroke-width="2"/>
    <image href="data:image/png;base64,${png}" width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}" clip-path="url(#screen)"/>
    ${drawStatusBar(screenshot.statusBarColor)}
    <rect x="128" y="830" width="134" height="5" rx="2.5" fill="${screenshot.homeBarColor}"/>
  </g>`;
}

const phones = await Promise.all(SCREENSHOTS.map(drawPhone));
const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_WIDTH}" height="${IMAGE_HEIGHT}">
  <defs>
    <linearGradient id="background" x2="1" y2="0.4">
      <stop stop-color="${CAPSULE_PALETTES.honey.flap}"/>
      <stop offset="0.5" stop-color="${CAPSULE_PALETTES.coral.flap}"/>
      <stop offset="1" stop-color="${CAPSULE_PALETTES.lilac.flap}"/>
    </linearGradient>
    <filter id="blur" x="-30%" y="-20%" width="160%" height="140%"><feGaussianBlur stdDeviation="22"/></filter>
    <clipPath id="screen"><rect width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}" rx="${SCREEN_RADIUS}"/></clipPath>
    <rect id="body" x="${-BEZEL_WIDTH}" y="${-BEZEL_WIDTH}" width="${SCREEN_WIDTH + 2 * BEZEL_WIDTH}" height="${SCREEN_HEIGHT + 2 * BEZEL_WIDTH}" rx="${SCREEN_RADIUS + BEZEL_WIDTH}"/>
  </defs>
  <rect width="100%" height="100%" fill="url(#background)"/>
  ${phones.join('')}
</svg>`;

const { size } = await sharp(Buffer.from(svg))
  .jpeg({ quality: 88, chromaSubsampling: '4:4:4', mozjpeg: true })
  .toFile(OUTPUT_PATH);
console.log(`Wrote ${OUTPUT_PATH} (${Math.round(size / 1000)} KB)`);
