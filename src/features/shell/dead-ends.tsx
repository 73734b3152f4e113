import { router, SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { usePreferences } from '@/features/preferences';
import { useCommon } from '@/platform/i18n';
import { NotFound, Screen, StateView, ThemeProvider } from '@/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Marhala">
      <NotFound />
    </Screen>
  );
}

/** It replaces the root layout, so it brings its own theme. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useCommon();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ThemeProvider choice={usePreferences((state) => state.theme)}>
      <Screen tab title="Marhala">
        <StateView
          icon="alert-circle-outline"
          tone="danger"
          title={t('crashed')}
          message={t('crashedHelp')}
          action={{ label: t('action.retry'), onPress: retry }}
          secondAction={{
            label: t('action.goHome'),
            onPress: () => void retry().then(() => router.replace('/')),
          }}
        />
      </Screen>
    </ThemeProvider>
  );
}
