import { registerPushToken, unregisterPushToken } from '@marhala/core/push';
import { create } from 'zustand';
import { currentProfile } from '@/features/account';
import { callServer } from '@/platform/backend';
import { currentLanguage } from '@/platform/i18n';
import { createSavedStore } from '@/platform/storage';
import type { Push } from '@/services/push';

interface PushSettings {
  isEnabled: boolean;
  /** The last token sent to the server, kept until it has been unregistered. */
  registeredToken: string | null;
}

export const usePushSettings = createSavedStore<PushSettings>({
  name: 'push',
  owner: 'device',
  initial: { isEnabled: false, registeredToken: null },
});

export const usePushSyncStatus = create(() => ({ hasFailed: false }));

async function updateRegistration(push: Push): Promise<void> {
  const { isEnabled, registeredToken } = usePushSettings.getState();
  const device = isEnabled ? await push.getToken() : null;
  // Permission was revoked in the system settings.
  if (isEnabled && !device) usePushSettings.setState({ isEnabled: false });

  if (registeredToken && registeredToken !== device?.token) {
    await callServer(unregisterPushToken, { token: registeredToken });
    usePushSettings.setState({ registeredToken: null });
  }
  if (!device) return;
  try {
    await callServer(registerPushToken, {
      ...device,
      language: currentLanguage(),
      linkToAccount: currentProfile() !== null,
    });
  } finally {
    // A request that timed out may still have reached the server.
    usePushSettings.setState({ registeredToken: device.token });
  }
}

let lastSync = Promise.resolve();

/**
 * Makes the server's registration match the current setting, language and account. Calls are
 * serialised, so an older state never overwrites a newer one. Failure sets `usePushSyncStatus`.
 */
export function syncRegistration(push: Push): Promise<void> {
  lastSync = lastSync
    .then(() => updateRegistration(push))
    .then(
      () => usePushSyncStatus.setState({ hasFailed: false }),
      () => usePushSyncStatus.setState({ hasFailed: true }),
    );
  return lastSync;
}
