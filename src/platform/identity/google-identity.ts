import Constants from 'expo-constants';
import type { Identity } from '@/services/identity';

type GoogleModule = typeof import('@react-native-google-signin/google-signin');

// Imported on demand: without its native half, as in Expo Go, the module throws at import.
async function configuredGoogle(): Promise<GoogleModule['GoogleSignin']> {
  const { GoogleSignin } = await import('@react-native-google-signin/google-signin');
  GoogleSignin.configure(Constants.expoConfig?.extra?.google);
  return GoogleSignin;
}

export const googleIdentity: Identity = {
  async signIn({ withIdToken }) {
    const google = await configuredGoogle();
    await google.hasPlayServices();
    const response = await google.signIn();
    if (response.type === 'cancelled') return false;
    if (!response.data.idToken) throw new Error('Google sent no ID token: set the web client id.');
    await withIdToken(response.data.idToken);
    return true;
  },
  async signOut() {
    await (await configuredGoogle()).signOut();
  },
};
