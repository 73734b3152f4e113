import { DEFAULT_PRAYER_SETTINGS, type PrayerSettings } from '@marhala/core/prayer';
import { createSavedStore } from '@/platform/storage';

const useSettingsStore = createSavedStore<PrayerSettings>({
  name: 'prayer-settings',
  owner: 'device',
  initial: DEFAULT_PRAYER_SETTINGS,
});

export function usePrayerSettings(): PrayerSettings {
  return useSettingsStore();
}

export function getPrayerSettings(): PrayerSettings {
  return useSettingsStore.getState();
}

export function updatePrayerSettings(changes: Partial<PrayerSettings>): void {
  useSettingsStore.setState(changes);
}
