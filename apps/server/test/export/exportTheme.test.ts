import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import storedTheme from '../../data/export-theme.json' with { type: 'json' };
import { createTemporaryDirectory } from '../support/directories.ts';

const GENERATOR_PATH = join(__dirname, '../../../../scripts/generateExportTheme.mts');

it('export-theme.json equals the output of `npm run generate:export-theme`', () => {
  const outputPath = join(createTemporaryDirectory(), 'export-theme.json');

  execFileSync(process.execPath, ['--import', 'tsx', GENERATOR_PATH, outputPath]);

  expect(storedTheme).toEqual(JSON.parse(readFileSync(outputPath, 'utf8')));
});
