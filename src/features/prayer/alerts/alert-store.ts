import type { AlertSettings } from '@marhala/core/prayer';
import { create } from 'zustand';
import type { NotificationPermission } from '@/platform/notifications';
import { createSavedStore } from '@/platform/storage';

/** The outcome of the latest attempt to schedule alerts. */
interface AlertStatus {
  permission: NotificationPermission | null;
  /** When the last scheduled alert fires, in epoch milliseconds. */
  scheduledUntil: number | null;
  hasFailed: boolean;
}

export const useAlertSettings = createSavedStore<AlertSettings>({
  name: 'prayer-alerts',
  owner: 'device',
  initial: { enabledPrayers: [], leadMinutes: 0 },
});

export const useAlertStatus = create<AlertStatus>(() => ({
  permission: null,
  scheduledUntil: null,
  hasFailed: false,
}));
