import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_400Regular_Italic } from '@expo-google-fonts/fraunces/400Regular_Italic';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';

import { FONT_FAMILIES } from './typography';

export const FONT_ASSETS = {
  [FONT_FAMILIES.serif]: Fraunces_400Regular,
  [FONT_FAMILIES.serifItalic]: Fraunces_400Regular_Italic,
  [FONT_FAMILIES.serifStrong]: Fraunces_600SemiBold,
  [FONT_FAMILIES.sans]: DMSans_400Regular,
  [FONT_FAMILIES.sansStrong]: DMSans_600SemiBold,
};
