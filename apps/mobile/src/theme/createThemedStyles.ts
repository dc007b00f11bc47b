import { StyleSheet } from 'react-native';

import { THEMES, useTheme, type Theme } from './ThemeProvider';

/** Returns a hook for the current theme's style sheet. `createStyles` runs once per scheme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(createStyles(THEMES.light)),
    dark: StyleSheet.create(createStyles(THEMES.dark)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
