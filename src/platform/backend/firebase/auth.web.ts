import type { FirebaseApp } from 'firebase/app';
import {
  AuthErrorCodes,
  browserLocalPersistence,
  browserPopupRedirectResolver,
  GoogleAuthProvider,
  initializeAuth,
  signInWithPopup,
  type Auth,
  type AuthError,
} from 'firebase/auth';

export function createAuth(app: FirebaseApp): Auth {
  // Without a popup resolver here, Auth loads nothing from Google until the user signs in.
  return initializeAuth(app, { persistence: browserLocalPersistence });
}

export async function openGooglePopup(auth: Auth): Promise<boolean> {
  const provider = new GoogleAuthProvider().setCustomParameters({ prompt: 'select_account' });
  try {
    await signInWithPopup(auth, provider, browserPopupRedirectResolver);
    return true;
  } catch (error) {
    if ((error as AuthError).code === AuthErrorCodes.POPUP_CLOSED_BY_USER) return false;
    throw error;
  }
}
