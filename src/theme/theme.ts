import { createContext, useContext } from 'react';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Colors;
  /** Values for the `boxShadow` style. */
  shadows: { card?: string; floating: string; centerTab: string };
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  dark: {
    colorScheme: 'dark',
    colors: darkColors,
    shadows: { floating: '0 8px 24px #00000066', centerTab: '0 6px 18px #4BE27752' },
  },
  light: {
    colorScheme: 'light',
    colors: lightColors,
    shadows: {
      card: '0 4px 14px #0F172A0F',
      floating: '0 8px 24px #0F172A2E',
      centerTab: '0 6px 18px #16A34A47',
    },
  },
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
