// First, so that Fast Refresh works in a browser.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';
import { registerWidgets } from '@/features/widgets';
import { connectBackend } from '@/platform/backend';
import { ServicesContext, type Services } from '@/services';
import { routes } from './routes';

export function start(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  connectBackend(services.connection);
  registerWidgets();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
