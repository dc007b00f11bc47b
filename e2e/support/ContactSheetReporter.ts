import type { Reporter, TestCase } from '@playwright/test/reporter';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

import { CAPTURE_ANNOTATION, COLOR_SCHEMES, SCREENSHOT_DIRECTORY } from './captureState.ts';

const SHEET_DIRECTORY = join(SCREENSHOT_DIRECTORY, '../contact-sheets');
const COLUMN_COUNT = 5;
const DEVICE_SCALE_FACTOR = 2;
const CELL_WIDTH = 390;
const CELL_HEIGHT = 844;
const GAP = 20;
const LABEL_HEIGHT = 30;

/** Rebuilds the contact sheets of each area that the run has captured. */
export default class ContactSheetReporter implements Reporter {
  private readonly areas = new Set<string>();

  onTestEnd({ annotations }: TestCase): void {
    for (const { type, description } of annotations) {
      if (type === CAPTURE_ANNOTATION && description) this.areas.add(dirname(description));
    }
  }

  async onEnd(): Promise<void> {
    for (const area of this.areas) await buildAreaSheets(area);
  }
}

async function buildAreaSheets(area: string): Promise<void> {
  const outputDirectory = join(SHEET_DIRECTORY, area);
  await rm(outputDirectory, { recursive: true, force: true });
  await mkdir(outputDirectory, { recursive: true });
  const fileNames = (await readdir(join(SCREENSHOT_DIRECTORY, area))).sort();

  for (const colorScheme of COLOR_SCHEMES) {
    const paths = fileNames
      .filter((fileName) => fileName.endsWith(`.${colorScheme}.png`))
      .map((fileName) => join(SCREENSHOT_DIRECTORY, area, fileName));
    for (let index = 0; index * COLUMN_COUNT < paths.length; index += 1) {
      const sheetPaths = paths.slice(index * COLUMN_COUNT, (index + 1) * COLUMN_COUNT);
      await writeSheet(sheetPaths, join(outputDirectory, `${colorScheme}-${index + 1}.png`));
    }
  }
  console.log(`Contact sheets: ${outputDirectory}`);
}

async function writeSheet(screenshotPaths: string[], outputPath: string): Promise<void> {
  const width = GAP + screenshotPaths.length * (CELL_WIDTH + GAP);
  const height = GAP + CELL_HEIGHT + LABEL_HEIGHT + GAP / 2;
  const cells = await Promise.all(screenshotPaths.map(createCell));
  await sharp({ create: { width, height, channels: 3, background: '#6F6A73' } })
    .composite(cells.flat())
    .toFile(outputPath);
}

async function createCell(path: string, columnIndex: number): Promise<OverlayOptions[]> {
  const left = GAP + columnIndex * (CELL_WIDTH + GAP);
  const { width } = await sharp(path).metadata();
  const screenshot = await sharp(path)
    .resize(Math.round(width / DEVICE_SCALE_FACTOR))
    .toBuffer();
  const label = `<svg xmlns="http://www.w3.org/2000/svg" width="${CELL_WIDTH}" height="${LABEL_HEIGHT}">
    <text y="24" font-family="sans-serif" font-size="19" fill="#FFF">${basename(path).split('.')[0]}</text>
  </svg>`;
  return [
    { input: screenshot, left, top: GAP },
    { input: Buffer.from(label), left, top: GAP + CELL_HEIGHT },
  ];
}
