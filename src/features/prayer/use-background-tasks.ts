import { METHOD_SETTINGS } from '@marhala/core/prayer';
import { useProfileSetting } from '@/features/account';
import { useAlertScheduling } from './alerts/schedule-alerts';
import { useLocationTracking } from './place/use-location-tracking';
import { updatePrayerSettings, usePrayerSettings } from './settings/settings-store';
import { useSelectedDateReset } from './times/view-store';

/** Ignores a `profileMethod` that is not in `METHOD_SETTINGS`, as a newer release may write. */
function applyProfileMethod(profileMethod: string): void {
  const method = METHOD_SETTINGS.find((known) => known === profileMethod);
  if (method) updatePrayerSettings({ method });
}

export function usePrayerBackgroundTasks(): void {
  useLocationTracking();
  useAlertScheduling();
  useSelectedDateReset();
  useProfileSetting('prayerMethod', usePrayerSettings().method, applyProfileMethod);
}
