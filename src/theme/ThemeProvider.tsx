import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Appearance } from '../domain/records';
import { useServices } from '../services/ServicesContext';
import { ThemeContext, themes } from './theme';

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const { systemSettings } = useServices();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;

  useLayoutEffect(() => {
    systemSettings.setColorScheme(appearance);
  }, [appearance, systemSettings]);

  return (
    <ThemeContext value={themes[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}
