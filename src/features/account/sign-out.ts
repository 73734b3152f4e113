import { signOutOfBackend } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { clearDevice } from '@/platform/storage';
import { useServices } from '@/services';
import type { Identity } from '@/services/identity';
import { confirm, toast } from '@/ui';
import { useStrings } from './strings';

const unsentChecks: (() => boolean)[] = [];

/** Lets a store say that signing out now would lose edits that the server does not have. */
export function warnBeforeSignOut(hasUnsent: () => boolean): void {
  unsentChecks.push(hasUnsent);
}

export function hasUnsentEdits(): boolean {
  return unsentChecks.some((hasUnsent) => hasUnsent());
}

/** Ends the sign-in and removes the account's data from the device. */
export async function leaveAccount(identity: Identity): Promise<void> {
  await clearDevice('account');
  await signOutOfBackend();
  await identity.signOut();
}

export function useSignOut(): () => Promise<void> {
  const t = useStrings();
  const common = useCommon();
  const { identity } = useServices();
  return async () => {
    const unsent = hasUnsentEdits();
    const agreed = await confirm({
      title: t('signOut.title'),
      message: t(unsent ? 'signOut.unsent' : 'signOut.message'),
      confirmLabel: t('signOut.confirm'),
      destructive: unsent,
    });
    if (agreed)
      await leaveAccount(identity).catch(() => toast(common('failed'), { tone: 'danger' }));
  };
}
