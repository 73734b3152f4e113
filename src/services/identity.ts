/** The two ways to finish a Google sign-in with Firebase Auth. */
export interface GoogleSignIn {
  withIdToken(idToken: string): Promise<void>;
  /** Browsers only. False if the user closed the window. */
  withPopup(): Promise<boolean>;
}

export interface Identity {
  /** False if the user backed out. Rejects if sign-in was refused or could not be reached. */
  signIn(google: GoogleSignIn): Promise<boolean>;
  signOut(): Promise<void>;
}
