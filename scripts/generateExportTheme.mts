// Copies the app's colors, envelope and fonts to the server, which styles exported pages with them.
// An optional argument replaces the output path.
import { readFileSync, writeFileSync } from 'node:fs';

import * as geometry from '../apps/mobile/src/components/envelope/envelopeGeometry.ts';
import { CAPSULE_PALETTES, THEME_COLORS } from '../apps/mobile/src/theme/colors.ts';

const DEFAULT_OUTPUT_URL = new URL('../apps/server/data/export-theme.json', import.meta.url);

const FONTS = [
  { family: 'Fraunces', weight: 400, path: 'fraunces/400Regular/Fraunces_400Regular.ttf' },
  { family: 'Fraunces', weight: 600, path: 'fraunces/600SemiBold/Fraunces_600SemiBold.ttf' },
  { family: 'DM Sans', weight: 400, path: 'dm-sans/400Regular/DMSans_400Regular.ttf' },
  { family: 'DM Sans', weight: 600, path: 'dm-sans/600SemiBold/DMSans_600SemiBold.ttf' },
];
const LICENSE_PATHS = ['fraunces/LICENSE_FONT', 'dm-sans/LICENSE_FONT'];

function readFontPackageFile(path: string): Buffer {
  return readFileSync(new URL(import.meta.resolve(`@expo-google-fonts/${path}`)));
}

const theme = {
  generatedBy: 'scripts/generateExportTheme.mts',
  colors: THEME_COLORS,
  palettes: CAPSULE_PALETTES,
  envelope: {
    viewBox: geometry.ENVELOPE_VIEW_BOX,
    bodyPath: geometry.BODY_PATH,
    bottomFoldPath: geometry.BOTTOM_FOLD_PATH,
    flapShadowPath: geometry.getFlapShadowPath(4),
    flapPath: geometry.FLAP_PATH,
    sealPath: geometry.SEAL_PATH,
    sealImprintRadius: geometry.SEAL.imprintRadius,
    sealTransform: `translate(${geometry.ENVELOPE.width / 2} ${geometry.SEAL.centerY})`,
  },
  fonts: FONTS.map(({ path, ...font }) => ({
    ...font,
    base64: readFontPackageFile(path).toString('base64'),
  })),
  fontLicenses: LICENSE_PATHS.map((path) => readFontPackageFile(path).toString()).join('\n\n'),
};

writeFileSync(process.argv[2] ?? DEFAULT_OUTPUT_URL, `${JSON.stringify(theme, null, 2)}\n`);
