import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palettes';
import { useTheme } from './theme';
import { fonts } from './tokens';

function toPaper({ dark, color, tint }: Palette): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fonts.text, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: color.accent,
      onPrimary: color.onAccent,
      primaryContainer: tint.accent,
      onPrimaryContainer: color.accent,
      secondaryContainer: tint.accent,
      background: color.card,
      onBackground: color.text,
      surface: color.card,
      onSurface: color.text,
      surfaceVariant: color.inset,
      onSurfaceVariant: color.muted,
      outline: color.outline,
      outlineVariant: color.line,
      error: color.danger,
      backdrop: color.scrim,
      elevation: { ...base.colors.elevation, level3: color.card },
    },
  };
}

const themes = { dark: toPaper(darkPalette), light: toPaper(lightPalette) };

/** Handed to each Paper component, so that Paper does no work until a screen uses one. */
export function usePaperTheme(): MD3Theme {
  return useTheme().dark ? themes.dark : themes.light;
}
