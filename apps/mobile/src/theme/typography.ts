import type { TextStyle } from 'react-native';

/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  serif: 'Fraunces_400Regular',
  serifItalic: 'Fraunces_400Regular_Italic',
  serifStrong: 'Fraunces_600SemiBold',
  sans: 'DMSans_400Regular',
  sansStrong: 'DMSans_600SemiBold',
} as const;

const { serif, serifItalic, serifStrong, sans, sansStrong } = FONT_FAMILIES;

export const TYPOGRAPHY = {
  display: { fontFamily: serifStrong, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: serifStrong, fontSize: 26, lineHeight: 32, letterSpacing: -0.3 },
  heading: { fontFamily: serifStrong, fontSize: 20, lineHeight: 25, letterSpacing: -0.2 },
  subheading: { fontFamily: serifStrong, fontSize: 17, lineHeight: 22 },
  note: { fontFamily: serif, fontSize: 18, lineHeight: 27 },
  quote: { fontFamily: serifItalic, fontSize: 16, lineHeight: 22 },
  numeral: { fontFamily: serif, fontSize: 22, lineHeight: 26 },
  numeralLarge: { fontFamily: serif, fontSize: 40, lineHeight: 48 },
  body: { fontFamily: sans, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: sansStrong, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: sansStrong, fontSize: 14, lineHeight: 20 },
  footnote: { fontFamily: sans, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: sans, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: sansStrong, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: sansStrong, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const MAX_FONT_SCALE = 2;
