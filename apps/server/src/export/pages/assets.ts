import theme from '../../../data/export-theme.json' with { type: 'json' };
import { BASE_STYLES } from './styles/baseStyles.ts';
import { CAPSULE_STYLES } from './styles/capsuleStyles.ts';
import { INDEX_STYLES } from './styles/indexStyles.ts';

export const STYLESHEET_PATH = 'assets/style.css';

function formatVariables(values: Record<string, string>): string {
  return Object.entries(values)
    .map(([name, value]) => `--${name}: ${value};`)
    .join(' ');
}

const colorRules = [
  `:root { ${formatVariables(theme.colors.light)} }`,
  `@media screen and (prefers-color-scheme: dark) { :root { ${formatVariables(theme.colors.dark)} } }`,
  ...Object.entries(theme.palettes).map(
    ([name, palette]) => `.palette-${name} { ${formatVariables(palette)} }`,
  ),
];

// Data URLs, because browsers restrict which font files a page opened from disk may load.
const fontRules = theme.fonts.map(
  ({ family, weight, base64 }) =>
    `@font-face { font-family: '${family}'; font-weight: ${weight}; src: url(data:font/ttf;base64,${base64}); }`,
);

/** The files that all pages of an archive share. */
export const ASSETS_BY_PATH = new Map([
  [
    STYLESHEET_PATH,
    [...colorRules, BASE_STYLES, INDEX_STYLES, CAPSULE_STYLES, ...fontRules].join('\n'),
  ],
  ['assets/font-licenses.txt', theme.fontLicenses],
]);
