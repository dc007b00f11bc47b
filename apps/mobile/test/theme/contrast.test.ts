import { CAPSULE_COLORS } from '@capsule/contract';

import { BUTTON_COLORS } from '../../src/components/Button';
import {
  CAPSULE_PALETTES,
  GRADIENT_OPACITY,
  mixColors,
  NEUTRAL_PALETTES,
  PAPER,
  parseHexColor,
  THEME_COLORS,
  type ColorName,
} from '../../src/theme/colors';

/** WCAG 2.2 level AA, for text of any size. */
const MIN_TEXT_CONTRAST = 4.5;
/** WCAG 2.2 level AA, for the shape of a control. */
const MIN_CONTROL_CONTRAST = 3;

function getRelativeLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = parseHexColor(hexColor)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor: string, secondColor: string) {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function combine<First, Second>(firsts: readonly First[], seconds: readonly Second[]) {
  return firsts.flatMap((first) => seconds.map((second): [First, Second] => [first, second]));
}

const TEXT_COLOR_PAIRS = [
  ...combine<ColorName, ColorName>(
    ['text', 'textMuted', 'accent', 'success', 'danger'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...combine<ColorName, ColorName>(['text', 'textMuted'], ['accentMuted', 'dangerMuted']),
  ...combine<ColorName, ColorName>(['danger'], ['dangerMuted']),
  ...combine<ColorName, ColorName>(['text'], ['surfaceSelected']),
  ...combine<ColorName, ColorName>(['background'], ['text']),
];

it('measures black on white as 21:1', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each(['light', 'dark'] as const)('%s scheme', (scheme) => {
  const colors = THEME_COLORS[scheme];

  it.each(TEXT_COLOR_PAIRS)('%s is legible on %s', (foreground, background) => {
    const ratio = getContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(Object.entries(BUTTON_COLORS))('the %s button is legible', (_, button) => {
    const background = colors[button.background ?? 'background'];

    const ratio = getContrastRatio(colors[button.foreground], background);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(combine(['text', 'textMuted', 'accent'] as const, CAPSULE_COLORS))(
    '%s is legible at the top of the %s gradient',
    (foreground, capsuleColor) => {
      const { body } = CAPSULE_PALETTES[capsuleColor];
      const background = mixColors(colors.background, body, GRADIENT_OPACITY[scheme]);

      const ratio = getContrastRatio(colors[foreground], background);

      expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  it.each(['background', 'surface'] as const)(
    'an unchecked mark is visible on %s',
    (background) => {
      const ratio = getContrastRatio(colors.outline, colors[background]);

      expect(ratio).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
    },
  );

  it('the avatar of a deleted account is legible', () => {
    const { seal, flap } = NEUTRAL_PALETTES[scheme];

    expect(getContrastRatio(seal, flap)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe.each(CAPSULE_COLORS)('%s palette', (capsuleColor) => {
  const { flap, seal } = CAPSULE_PALETTES[capsuleColor];

  it.each([
    ['an avatar initial', seal, flap],
    ['a tile title', PAPER.text, flap],
    ['a tile subtitle', PAPER.textMuted, flap],
    ['a tile title before its cover loads', THEME_COLORS.dark.onPhoto, seal],
  ])('%s is legible', (_, foreground, background) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
