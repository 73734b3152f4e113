import type { Profile } from '@marhala/core/account';
import { createSavedStore } from '@/platform/storage';

export type ProfileSettings = Pick<Profile, 'locale' | 'prayerMethod'>;

interface AccountState {
  /** The last Profile that the server sent, so that no screen waits for Auth. */
  profile: Profile | null;
  /** Settings changed on this phone that the Profile does not have yet. */
  unsent: Partial<ProfileSettings>;
}

export const useAccount = createSavedStore<AccountState>({
  name: 'account',
  owner: 'account',
  initial: { profile: null, unsent: {} },
});

/** Null for a guest. */
export function useProfile(): Profile | null {
  return useAccount((state) => state.profile);
}

export function currentProfile(): Profile | null {
  return useAccount.getState().profile;
}
