import type { Profile, Role } from '@marhala/core/account';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useCommon } from '@/platform/i18n';
import { Screen, StateView } from '@/ui';
import { useProfile } from './account-store';
import { promptSignIn } from './sign-in-sheet';
import { useStrings } from './strings';

interface GateProps {
  /** The title of the screen that stands behind the gate. */
  title: string;
  children: ReactNode | ((profile: Profile) => ReactNode);
}

/** Wraps a whole screen. A guest sees its title and an offer to sign in. */
export function SignedInOnly({
  title,
  message,
  children,
}: GateProps & { message?: string }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const profile = useProfile();
  if (profile) return typeof children === 'function' ? children(profile) : children;
  return (
    <Screen title={title}>
      <StateView
        icon="account-lock-outline"
        title={t('gate.title')}
        message={message ?? t('gate.message')}
        action={{ label: common('action.signIn'), onPress: promptSignIn }}
      />
    </Screen>
  );
}

/** Wraps a whole screen, and politely turns away anyone without the role. */
export function RoleOnly({
  only,
  title,
  children,
}: GateProps & { only: Exclude<Role, 'user'> }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const profile = useProfile();
  if (!profile || profile.role === only) {
    return (
      <SignedInOnly title={title} message={t(`only.${only}`)}>
        {children}
      </SignedInOnly>
    );
  }
  return (
    <Screen title={title}>
      <StateView
        icon="shield-account-outline"
        title={t(`only.${only}`)}
        message={t('only.message')}
        action={{ label: common('action.goHome'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
