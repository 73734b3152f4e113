import { deleteAccount, type Profile } from '@marhala/core/account';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { leaveAccount, SignedInOnly, useServerAction } from '@/features/account';
import { callServer } from '@/platform/backend';
import { useCommon } from '@/platform/i18n';
import { clearDevice } from '@/platform/storage';
import { useServices } from '@/services';
import { ActionButton, Banner, confirm, Screen, toast } from '@/ui';
import { ExplanationCard } from './explanation-card';
import { useStrings } from './strings';

const DELETION_TIMEOUT_MS = 90_000;

const CONSEQUENCES = [
  { key: 'removed', icon: 'delete-outline', tone: 'danger' },
  { key: 'cancelled', icon: 'calendar-remove-outline', tone: 'warning' },
  { key: 'kept', icon: 'receipt-text-outline', tone: 'accent' },
] as const;

function DeleteAccountForm({ profile }: { profile: Profile }): ReactNode {
  const t = useStrings();
  const common = useCommon();
  const { identity } = useServices();
  const action = useServerAction((reason) =>
    reason === 'lastStaff' ? t('deletion.lastStaff') : undefined,
  );

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { name: profile.displayName }),
      confirmLabel: common('action.delete'),
      destructive: true,
    });
    if (!isConfirmed) return;
    await action.run(async () => {
      await callServer(deleteAccount, {}, DELETION_TIMEOUT_MS);
      await clearDevice('device');
      await leaveAccount(identity);
      router.dismissTo('/');
      toast(t('deletion.done'));
    });
  }

  return (
    <Screen
      title={t('deletion.title')}
      parent="/settings"
      footer={
        <ActionButton
          action={action}
          variant="danger"
          label={t('deletion.action')}
          onPress={confirmAndDelete}
        />
      }
    >
      <Banner tone="warning" title={t('deletion.intro')} />
      {CONSEQUENCES.map(({ key, icon, tone }) => (
        <ExplanationCard
          key={key}
          icon={icon}
          tone={tone}
          title={t(`deletion.${key}.title`)}
          detail={t(`deletion.${key}.detail`)}
        />
      ))}
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactNode {
  const t = useStrings();
  return (
    <SignedInOnly title={t('deletion.title')}>
      {(profile) => <DeleteAccountForm profile={profile} />}
    </SignedInOnly>
  );
}
