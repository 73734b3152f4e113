import { SplashScreen, Stack } from 'expo-router';
import { memo, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePreferences } from '@/features/preferences';
import { LanguageProvider } from '@/platform/i18n';
import { watchNetwork } from '@/platform/network';
import { loadDeviceState } from '@/platform/storage';
import { LayerHost, makeStyles, size, ThemeProvider, useTextFonts } from '@/ui';
import { Background } from './background';

const SCREEN_OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // iOS 26 enables it by default, so a sliding tap would leave the round counter.
  fullScreenGestureEnabled: false,
} as const;

interface RootLayoutProps {
  /** Called once the first screen has had time to draw. */
  onSettled(): void;
}

function useDeviceState(): boolean {
  const [result, setResult] = useState<{ error?: unknown }>();
  useEffect(() => {
    loadDeviceState().then(
      () => setResult({}),
      (error: unknown) => setResult({ error }),
    );
  }, []);
  if (result?.error) throw result.error;
  return result !== undefined;
}

const AppColumn = memo(function AppColumn({ onSettled }: RootLayoutProps): ReactNode {
  const styles = useStyles();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <View style={styles.window}>
      <View role="main" style={styles.column}>
        <Stack screenOptions={SCREEN_OPTIONS} />
        <LayerHost />
      </View>
      <Background onStart={onSettled} />
    </View>
  );
});

export function RootLayout(props: RootLayoutProps): ReactNode {
  const theme = usePreferences((state) => state.theme);
  const fontsReady = useTextFonts();
  const stateReady = useDeviceState();
  useEffect(() => watchNetwork(), []);
  return (
    <ThemeProvider choice={theme}>
      <LanguageProvider>{fontsReady && stateReady && <AppColumn {...props} />}</LanguageProvider>
    </ThemeProvider>
  );
}

const useStyles = makeStyles(({ color }) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: color.inset },
  column: { flex: 1, width: '100%', maxWidth: size.column, backgroundColor: color.page },
}));
