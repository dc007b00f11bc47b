import sharp from 'sharp';

import { SCENE_NAMES, SCENES, type Scene, type SceneName } from './landscapeScenes.ts';

const WIDTH = 1440;
const HEIGHT = 1200;
const WATER_Y = 800;
const RIDGE_STEP_X = 6;
const FIRST_RIDGE_Y = 540;

/** Returns a JPEG. The same scene always yields the same picture. */
export function drawLandscape(sceneName: SceneName): Promise<Buffer> {
  const scene: Scene = SCENES[sceneName];
  const seed = SCENE_NAMES.indexOf(sceneName) * 100;
  const { features } = scene;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <g id="land">
      ${drawSky(scene)}
      ${features.includes('stars') ? drawStars(seed) : ''}
      ${features.includes('birds') ? drawBirds(scene, seed) : ''}
      ${scene.ridgeColors.map((color, index) => drawRidge(scene, color, index, seed + index)).join('')}
    </g>
    ${features.includes('water') ? drawWater(scene, seed) : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}

/** Hashes two numbers to a value from 0 to 1. */
function getRandomValue(seed: number, index: number): number {
  return Math.abs(Math.sin(seed * 127.1 + index * 311.7) * 43758.5453) % 1;
}

/** Smoothly interpolated value noise, from 0 to 1. */
function getNoise(seed: number, position: number): number {
  const index = Math.floor(position);
  const weight = (1 - Math.cos((position - index) * Math.PI)) / 2;
  return getRandomValue(seed, index) * (1 - weight) + getRandomValue(seed, index + 1) * weight;
}

function drawRepeatedly(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join(' ');
}

function drawSky({ skyColors, sun }: Scene): string {
  const center = `cx="${sun.x * WIDTH}" cy="${sun.y * HEIGHT}"`;
  return `
    <linearGradient id="sky" x2="0" y2="1">
      ${skyColors.map((color, index) => `<stop offset="${index * 0.25}" stop-color="${color}"/>`).join('')}
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="${sun.color}" stop-opacity="0.6"/>
      <stop offset="0.35" stop-color="${sun.color}" stop-opacity="0.16"/>
      <stop offset="1" stop-color="${sun.color}" stop-opacity="0"/>
    </radialGradient>
    <rect width="${WIDTH}" height="${HEIGHT}" fill="url(#sky)"/>
    <circle ${center} r="520" fill="url(#glow)"/>
    <circle ${center} r="72" fill="${sun.color}"/>`;
}

function drawStars(seed: number): string {
  return drawRepeatedly(140, (index) => {
    const x = getRandomValue(seed + 10, index) * WIDTH;
    const y = getRandomValue(seed + 11, index) * FIRST_RIDGE_Y;
    const radius = 0.8 + getRandomValue(seed + 12, index) * 1.8;
    return `<circle cx="${x}" cy="${y}" r="${radius}" fill="#FFF" opacity="${1 - y / FIRST_RIDGE_Y}"/>`;
  });
}

function drawBirds({ ridgeColors }: Scene, seed: number): string {
  const outlines = drawRepeatedly(5, (index) => {
    const x = 380 + index * 48 + getRandomValue(seed + 20, index) * 30;
    const y = 210 + getRandomValue(seed + 21, index) * 110;
    return `M${x} ${y} q10 -9 17 3 q8 -12 18 -5`;
  });
  return `<path d="${outlines}" fill="none" stroke="${ridgeColors.at(-1)}" stroke-width="3" stroke-linecap="round" opacity="0.6"/>`;
}

function getRidgeY({ roughness, features }: Scene, index: number, seed: number, x: number): number {
  const hasWater = features.includes('water');
  const baseY = FIRST_RIDGE_Y + index * (hasWater ? 76 : 122);
  const amplitude = hasWater ? 300 - index * 62 : 230;
  const peaks = Math.abs(getNoise(seed + 0.1, x / 170) - 0.5) * -0.8 + 0.2;
  const detail = getNoise(seed + 0.2, x / 45) * 0.09 + getNoise(seed + 0.3, x / 14) * 0.03;
  return baseY - amplitude * (getNoise(seed, x / 430) - 0.5 + roughness * (peaks + detail));
}

function drawRidge(scene: Scene, color: string, index: number, seed: number): string {
  const getY = (x: number): number => getRidgeY(scene, index, seed, x);
  const outline = drawRepeatedly(WIDTH / RIDGE_STEP_X + 1, (step) => {
    return `${step * RIDGE_STEP_X},${getY(step * RIDGE_STEP_X)}`;
  });
  const points = `0,${HEIGHT} ${outline} ${WIDTH},${HEIGHT}`;
  const isNearest = index === scene.ridgeColors.length - 1;
  const hasTrees = scene.features.includes('trees') && index >= 2;
  return `
    <linearGradient id="haze${index}" x2="0" y2="1">
      <stop offset="0.1" stop-color="${scene.skyColors[2]}" stop-opacity="0"/>
      <stop offset="0.7" stop-color="${scene.skyColors[2]}" stop-opacity="${isNearest ? 0 : 0.4}"/>
    </linearGradient>
    ${hasTrees ? drawTrees(getY, color, 14 * 2 ** (index - 1), seed) : ''}
    <polygon points="${points}" fill="${color}"/>
    <polygon points="${points}" fill="url(#haze${index})"/>`;
}

function drawTrees(getY: (x: number) => number, color: string, size: number, seed: number): string {
  const outlines = drawRepeatedly(Math.round(3600 / size), (index) => {
    const x = getRandomValue(seed + 30, index) * WIDTH;
    if (getNoise(seed + 31, x / 200) < 0.45) return '';
    const height = size * (0.8 + getRandomValue(seed + 32, index));
    return drawRepeatedly(5, (tier) => {
      const halfWidth = height * (0.09 + tier * 0.04);
      const topY = getY(x) - height * (0.9 - tier * 0.17);
      return `M${x} ${topY} l${halfWidth} ${height * 0.32} h${-2 * halfWidth} z`;
    });
  });
  return `<path d="${outlines}" fill="${color}"/>`;
}

function drawWater({ ridgeColors, sun }: Scene, seed: number): string {
  const area = `y="${WATER_Y}" width="${WIDTH}" height="${HEIGHT - WATER_Y}"`;
  const ripples = drawRepeatedly(70, (index) => {
    const depth = getRandomValue(seed + 40, index);
    const x = sun.x * WIDTH + (getRandomValue(seed + 41, index) - 0.6) * (260 + depth * 800);
    return `M${x} ${WATER_Y + depth * (HEIGHT - WATER_Y)} h${20 + getRandomValue(seed + 42, index) * 120}`;
  });
  return `
    <clipPath id="water"><rect ${area}/></clipPath>
    <g clip-path="url(#water)">
      <use href="#land" transform="translate(0 ${WATER_Y * 1.7}) scale(1 -0.7)"/>
    </g>
    <rect ${area} fill="${ridgeColors.at(-1)}" opacity="0.42"/>
    <path d="M0 ${WATER_Y} H${WIDTH} ${ripples}" stroke="${sun.color}" stroke-width="2.5" stroke-linecap="round" opacity="0.28"/>`;
}
