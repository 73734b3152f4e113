import { isPushLink } from '@marhala/core/push';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useProfile } from '@/features/account';
import { useLanguage } from '@/platform/i18n';
import { useOnline } from '@/platform/network';
import { useAppInFront } from '@/platform/visibility';
import { useServices } from '@/services';
import type { Push, PushEvent } from '@/services/push';
import { toast } from '@/ui';
import { syncRegistration, usePushSettings, usePushSyncStatus } from './registration';
import { useStrings } from './strings';

const RETRY_INTERVAL_MS = 60_000;

function useRegistrationSync(push: Push): void {
  const isEnabled = usePushSettings((settings) => settings.isEnabled);
  const hasFailed = usePushSyncStatus((status) => status.hasFailed);
  const profileId = useProfile()?.id;
  const language = useLanguage();
  const isOnline = useOnline();
  const isActive = useAppInFront() && isOnline;

  // Syncing on each return to the foreground also picks up a rotated token or revoked permission.
  useEffect(() => {
    if (isActive) syncRegistration(push);
  }, [push, isActive, isEnabled, profileId, language]);

  useEffect(() => {
    if (!isActive || !hasFailed) return;
    const timer = setInterval(() => syncRegistration(push), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [push, isActive, hasFailed]);
}

/** Keeps this device's registration current, and displays or opens incoming messages. */
export function usePushDelivery(): void {
  const t = useStrings();
  const { push } = useServices();
  useRegistrationSync(push);

  const handleEvent = useEffectEvent(({ type, title, link }: PushEvent) => {
    if (!isPushLink(link)) return;
    const openLink = (): void => router.push(link);
    if (type === 'opened') openLink();
    else toast(title, { icon: 'bell-ring', action: { label: t('open'), onPress: openLink } });
  });
  useEffect(() => push.onMessage((event) => handleEvent(event)), [push]);
}
