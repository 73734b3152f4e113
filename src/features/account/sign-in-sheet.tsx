import { createProfile, type Profile } from '@marhala/core/account';
import { useState, type ReactNode } from 'react';
import { callServer, googleSignIn, signOutOfBackend } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { useOnline } from '@/platform/network';
import { clearDevice } from '@/platform/storage';
import { useServices } from '@/services';
import type { Identity } from '@/services/identity';
import {
  Banner,
  Button,
  Column,
  confirm,
  Hero,
  IconWell,
  Kaaba,
  OfflineBanner,
  present,
  Row,
  Sheet,
  Text,
} from '@/ui';
import { currentProfile, useAccount } from './account-store';
import { hasUnsentEdits } from './sign-out';
import { useStrings } from './strings';

const BENEFITS = [
  { key: 'trip', icon: 'cloud-check-outline' },
  { key: 'giving', icon: 'hand-heart-outline' },
  { key: 'services', icon: 'passport' },
] as const;

async function signIn(
  identity: Identity,
  confirmDataLoss: (previousProfile: Profile) => Promise<boolean>,
): Promise<Profile | null> {
  if (!(await identity.signIn(googleSignIn))) return null;
  const profile = await callServer(createProfile, {}).catch(async (error: unknown) => {
    // A sign-in without a Profile can do nothing, so the user stays a plain guest.
    await signOutOfBackend();
    throw error;
  });
  const previousProfile = currentProfile();
  if (previousProfile && previousProfile.id !== profile.id) {
    if (hasUnsentEdits() && !(await confirmDataLoss(previousProfile))) {
      await signOutOfBackend();
      await identity.signOut();
      return null;
    }
    await clearDevice('account');
  }
  useAccount.setState({ profile });
  return profile;
}

function SignInSheet({ onClose }: { onClose(profile: Profile | null): void }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const online = useOnline();
  const { identity } = useServices();
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');

  const confirmDataLoss = ({ displayName }: Profile): Promise<boolean> =>
    confirm({
      title: t('switchAccount.title'),
      message: t('switchAccount.message', { name: displayName }),
      confirmLabel: t('switchAccount.confirm'),
      destructive: true,
    });

  const startSignIn = (): void => {
    setState('busy');
    signIn(identity, confirmDataLoss).then(
      (profile) => (profile ? onClose(profile) : setState('idle')),
      () => setState('failed'),
    );
  };

  return (
    <Sheet
      title={common('action.signIn')}
      onClose={() => onClose(null)}
      footer={
        <>
          <OfflineBanner />
          {state === 'failed' && online && <Banner tone="danger" message={t('signIn.failed')} />}
          <Button
            icon="google"
            label={state === 'failed' ? common('action.retry') : t('signIn.google')}
            busy={state === 'busy'}
            disabled={!online}
            onPress={startSignIn}
          />
          <Button variant="text" label={t('signIn.stayGuest')} onPress={() => onClose(null)} />
        </>
      }
    >
      <Hero>
        <Row gap="lg">
          <Column gap="xs" grow>
            <Text variant="title" color="onHero">
              {t('signIn.heading')}
            </Text>
            <Text variant="detail" color="onHeroSoft">
              {t('signIn.free')}
            </Text>
          </Column>
          <Kaaba size={72} />
        </Row>
      </Hero>
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key}>
          <IconWell icon={icon} />
          <Text grow>{t(`signIn.benefit.${key}`)}</Text>
        </Row>
      ))}
    </Sheet>
  );
}

let prompt: Promise<Profile | null> | undefined;

export function promptSignIn(): Promise<Profile | null> {
  prompt ??= present<Profile | null>((close) => <SignInSheet onClose={close} />).finally(() => {
    prompt = undefined;
  });
  return prompt;
}

/** Signs in over the current screen, so what was typed stays. Null if the user stays a guest. */
export async function requireSignIn(): Promise<Profile | null> {
  return currentProfile() ?? promptSignIn();
}
