import { router } from 'expo-router';
import { useEffect } from 'react';
import { useProfile } from '@/features/account';
import { useLanguage } from '@/platform/i18n';
import { useOnline } from '@/platform/network';
import { useAppInFront } from '@/platform/visibility';
import { useServices } from '@/services';
import type { Push } from '@/services/push';
import { syncRegistration, usePushSettings, usePushSyncStatus } from './registration';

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
    if (isActive) void syncRegistration(push);
  }, [push, isActive, isEnabled, profileId, language]);

  useEffect(() => {
    if (!isActive || !hasFailed) return;
    const timer = setInterval(() => syncRegistration(push), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [push, isActive, hasFailed]);
}

/** Keeps this device's registration current, and opens the link of a tapped message. */
export function usePushDelivery(): void {
  const { push } = useServices();
  useRegistrationSync(push);
  useEffect(() => push.onMessage((link) => router.push(link)), [push]);
}
