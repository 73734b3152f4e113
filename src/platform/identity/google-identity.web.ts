import type { Identity } from '@/services/identity';

export const googleIdentity: Identity = {
  signIn: ({ withPopup }) => withPopup(),
  // The popup asks for an account each time, so there is nothing of Google's to forget.
  signOut: () => Promise.resolve(),
};
