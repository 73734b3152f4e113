import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { lightPalette, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(lightPalette);

export function useTheme(): Palette {
  return use(PaletteContext);
}

/** Gives a hook to a style sheet that is built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  return function useStyles() {
    const theme = useTheme();
    if (!sheets.has(theme)) sheets.set(theme, StyleSheet.create(build(theme)));
    return sheets.get(theme)!;
  };
}
