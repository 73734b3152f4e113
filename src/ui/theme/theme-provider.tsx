import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { PaletteContext } from './theme';

export type ThemeChoice = 'system' | 'light' | 'dark';

function navigationTheme({ dark, color }: Palette): Theme {
  const base = dark ? DarkTheme : DefaultTheme;
  return { ...base, colors: { ...base.colors, background: color.page } };
}

export function ThemeProvider({
  choice,
  children,
}: {
  choice: ThemeChoice;
  children: ReactNode;
}): ReactNode {
  const system = useColorScheme();
  const palette = (choice === 'system' ? system : choice) === 'dark' ? darkPalette : lightPalette;
  const navigation = useMemo(() => navigationTheme(palette), [palette]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.dark ? 'light' : 'dark'} />
      <NavigationTheme value={navigation}>{children}</NavigationTheme>
    </PaletteContext>
  );
}
