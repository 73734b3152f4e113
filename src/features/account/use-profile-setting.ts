import { UNCHOSEN_SETTINGS } from '@marhala/core/account';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useAccount, type ProfileSettings } from './account-store';

function queue(field: keyof ProfileSettings, value: string): void {
  useAccount.setState(({ unsent }) => ({ unsent: { ...unsent, [field]: value } }));
}

/**
 * Makes a device setting follow the account to other phones. Whichever side changed last wins,
 * except that an account which has never chosen takes what was chosen here as a guest.
 */
export function useProfileSetting<Field extends keyof ProfileSettings>(
  field: Field,
  local: ProfileSettings[Field],
  apply: (value: ProfileSettings[Field]) => void,
): void {
  const remote = useAccount(({ profile, unsent }) => profile && { ...profile, ...unsent }[field]);
  const last = useRef({ local, remote });
  const applyRemote = useEffectEvent(apply);

  useEffect(() => {
    const before = last.current;
    last.current = { local, remote };
    if (remote === null || remote === local) return;
    const neverChosen = before.remote === null && remote === UNCHOSEN_SETTINGS[field];
    if (remote === before.remote || neverChosen) queue(field, local);
    else applyRemote(remote);
  }, [field, local, remote]);
}
