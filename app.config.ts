import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the publisher's settings, from `.env`, to `app.json`. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const { env } = process;
  const iosClientId = env.GOOGLE_IOS_CLIENT_ID || undefined;
  const plugins = [...(config.plugins ?? [])];
  if (iosClientId) {
    const iosUrlScheme = iosClientId.split('.').reverse().join('.');
    plugins.push(['@react-native-google-signin/google-signin', { iosUrlScheme }]);
  }
  return {
    ...config,
    plugins,
    android: { ...config.android, googleServicesFile: env.GOOGLE_SERVICES_FILE || undefined },
    extra: {
      firebase: {
        apiKey: env.FIREBASE_API_KEY,
        appId: env.FIREBASE_APP_ID,
        authDomain: env.FIREBASE_AUTH_DOMAIN,
        projectId: env.FIREBASE_PROJECT_ID,
      },
      google: { webClientId: env.GOOGLE_WEB_CLIENT_ID, iosClientId },
    },
  };
}
