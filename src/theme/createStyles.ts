import { StyleSheet } from 'react-native';

import { themes, useTheme, type Theme } from './theme';

/** Returns a hook that yields the style sheet for the active theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(themes.light)),
    dark: StyleSheet.create(buildStyles(themes.dark)),
  };
  return function useStyles() {
    return styleSheets[useTheme().colorScheme];
  };
}
