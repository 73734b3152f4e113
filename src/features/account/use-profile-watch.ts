import type { Profile } from '@marhala/core/account';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';
import { watchDoc, writeDocs } from '@/platform/backend';
import { useOnline } from '@/platform/network';
import { useAppInFront } from '@/platform/visibility';
import { useAccount } from './account-store';

// A lapsed sign-in shows itself on the screens that need it, which offer to sign in again.
// The saved Profile stays until then, and with it any unsent trip edits.
const waitForNextChance = (): void => {};

/** Keeps the saved Profile current, so that a change of role shows at once, and sends settings. */
export function useProfileWatch(): void {
  const { profile, unsent } = useAccount();
  const online = useOnline();
  const connected = useAppInFront() && online;

  useEffect(() => {
    if (!profile || !connected) return;
    return watchDoc<Profile>(`profiles/${profile.id}`, {
      onData(latest) {
        if (latest && !shallow(latest, profile)) useAccount.setState({ profile: latest });
      },
      onError: waitForNextChance,
    });
  }, [profile, connected]);

  const profileId = profile?.id;
  useEffect(() => {
    if (!profileId || !connected || Object.keys(unsent).length === 0) return;
    const markSent = (): void =>
      useAccount.setState((state) =>
        state.profile && state.unsent === unsent
          ? { profile: { ...state.profile, ...unsent }, unsent: {} }
          : state,
      );
    writeDocs([{ path: `profiles/${profileId}`, update: unsent }]).then(
      markSent,
      waitForNextChance,
    );
  }, [profileId, connected, unsent]);
}
