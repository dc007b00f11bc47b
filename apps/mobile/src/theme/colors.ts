import { CAPSULE_COLORS, type CapsuleColor } from '@capsule/contract';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#FAF6EF',
  surface: '#FFFFFF',
  surfaceMuted: '#F0E9DD',
  surfaceSelected: '#FFFFFF',
  text: '#221B16',
  textMuted: '#655B51',
  border: '#E8DFD1',
  borderStrong: '#CFC3B1',
  /** The outline of an unchecked checkbox or radio button. */
  outline: '#948878',
  accent: '#AA3620',
  accentMuted: '#F9E6DF',
  onAccent: '#FFFFFF',
  success: '#2E7048',
  danger: '#B3261E',
  dangerMuted: '#FBE4E1',
  onDanger: '#FFFFFF',
  star: '#E0A010',
  control: 'rgba(34, 27, 22, 0.07)',
  backdrop: 'rgba(20, 16, 12, 0.52)',
  scrim: 'rgba(16, 14, 20, 0.6)',
  onPhoto: '#FFFFFF',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

const DARK_COLORS: ThemeColors = {
  background: '#14121A',
  surface: '#1F1C27',
  surfaceMuted: '#2A2634',
  surfaceSelected: '#4C465C',
  text: '#F5EFE6',
  textMuted: '#B2AABC',
  border: '#2F2B3A',
  borderStrong: '#4C465C',
  outline: '#78718A',
  accent: '#F29274',
  accentMuted: '#3A2426',
  onAccent: '#26110A',
  success: '#7CCB9A',
  danger: '#FF8F86',
  dangerMuted: '#3D2127',
  onDanger: '#26110A',
  star: '#FFC94A',
  control: 'rgba(245, 239, 230, 0.09)',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  scrim: 'rgba(16, 14, 20, 0.6)',
  onPhoto: '#FFFFFF',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export interface CapsulePalette {
  body: string;
  flap: string;
  seal: string;
}

export const CAPSULE_PALETTES: Record<CapsuleColor, CapsulePalette> = {
  coral: { body: '#F0B39B', flap: '#F7C9B6', seal: '#A3301A' },
  honey: { body: '#EFCB7E', flap: '#F7DEA6', seal: '#944A14' },
  sage: { body: '#B4CBAE', flap: '#CCDDC6', seal: '#33614A' },
  sky: { body: '#A9C6E2', flap: '#C4DAEE', seal: '#2B5587' },
  lilac: { body: '#C7B6E2', flap: '#DACEEE', seal: '#5D4293' },
  rose: { body: '#EDB6C4', flap: '#F5CED8', seal: '#A12C52' },
};

/** Used for cancelled capsules and deleted accounts. */
export const NEUTRAL_PALETTES: Record<ColorScheme, CapsulePalette> = {
  light: { body: '#DBD5CB', flap: '#E6E1D8', seal: '#5F574E' },
  dark: { body: '#57525F', flap: '#67626F', seal: '#F5EFE6' },
};

/** Scheme-independent colors for content drawn on a capsule palette. */
export const PAPER = { background: '#FFFDF8', text: '#221B16', textMuted: '#54493F' };

/** Opacity of the capsule body color at the top of a gradient. */
export const GRADIENT_OPACITY: Record<ColorScheme, number> = { light: 0.5, dark: 0.24 };

/** Returns the same palette for a `userId` on every device. */
export function getUserPalette(userId: string): CapsulePalette {
  const checksum = [...userId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return CAPSULE_PALETTES[CAPSULE_COLORS[checksum % CAPSULE_COLORS.length] ?? 'coral'];
}

/** Returns the red, green and blue channels (0 to 255) of a `#RRGGBB` color. */
export function parseHexColor(hexColor: string): [number, number, number] {
  const parseChannel = (index: number): number => parseInt(hexColor.slice(index, index + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

export function withOpacity(hexColor: string, opacity: number): string {
  return `rgba(${parseHexColor(hexColor).join(', ')}, ${opacity})`;
}

/** Interpolates two `#RRGGBB` colors: `ratio` 0 returns `fromColor` and 1 returns `toColor`. */
export function mixColors(fromColor: string, toColor: string, ratio: number): string {
  const toChannels = parseHexColor(toColor);
  const hexChannels = parseHexColor(fromColor).map((channel, index) =>
    Math.round(channel + ((toChannels[index] ?? 0) - channel) * ratio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexChannels.join('')}`;
}
