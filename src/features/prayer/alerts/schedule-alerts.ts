import { planPrayerAlerts, type Place, type PrayerAlert } from '@marhala/core/prayer';
import { clockIn, MINUTE_MS } from '@marhala/core/time';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { currentLanguage, useLanguage } from '@/platform/i18n';
import {
  configureNotifications,
  localNotifications,
  type Channel,
  type ScheduledNotification,
} from '@/platform/notifications';
import { useAppInFront } from '@/platform/visibility';
import { getPrayerName, joinLabels } from '../labels';
import { getPlace, usePlace } from '../place/place-store';
import { getPrayerSettings, usePrayerSettings } from '../settings/settings-store';
import { getStrings } from '../strings';
import { useAlertSettings, useAlertStatus } from './alert-store';

const CHANNEL_ID = 'prayer-alerts';

function getChannel(): Channel {
  return { id: CHANNEL_ID, name: getStrings(currentLanguage())('alerts.title') };
}

function toNotification(alert: PrayerAlert, place: Place): ScheduledNotification {
  const t = getStrings(currentLanguage());
  const { leadMinutes } = alert;
  const prayer = getPrayerName(alert.prayer, alert.date);
  return {
    id: `${alert.date}-${alert.prayer}-${leadMinutes}`,
    title: t(leadMinutes ? 'notification.reminder' : 'notification.start', { prayer, leadMinutes }),
    body: joinLabels(clockIn(alert.startsAt, place.timeZone), place.name),
    firesAt: alert.firesAt,
  };
}

/** Follows the last alert, so that alerts never stop without notice while the app stays closed. */
function createRenewalNotice(lastAlertAt: number): ScheduledNotification {
  const t = getStrings(currentLanguage());
  return {
    id: 'renewal',
    title: t('notification.renewal'),
    body: t('notification.renewalHelp'),
    firesAt: lastAlertAt + MINUTE_MS,
  };
}

function planNotifications(): ScheduledNotification[] {
  const place = getPlace();
  if (!place) return [];
  const alerts = planPrayerAlerts(
    place,
    Date.now(),
    getPrayerSettings(),
    useAlertSettings.getState(),
  );
  const lastAlert = alerts.at(-1);
  if (!lastAlert) return [];
  return [
    ...alerts.map((alert) => toNotification(alert, place)),
    createRenewalNotice(lastAlert.firesAt),
  ];
}

/** Replaces the pending alerts, and records the outcome in `useAlertStatus`. */
export async function scheduleAlerts({ shouldPrompt = false } = {}): Promise<void> {
  if (!localNotifications) return;
  try {
    const permission = shouldPrompt
      ? await localNotifications.requestPermission(getChannel())
      : await localNotifications.getPermission();
    const notifications = permission === 'granted' ? planNotifications() : [];
    await localNotifications.replaceScheduled(getChannel(), notifications);
    const scheduledUntil = notifications.at(-1)?.firesAt ?? null;
    useAlertStatus.setState({ permission, scheduledUntil, hasFailed: false });
  } catch {
    useAlertStatus.setState({ scheduledUntil: null, hasFailed: true });
  }
}

/** Reschedules on each return to the app, and whenever an input of the schedule changes. */
export function useAlertScheduling(): void {
  const isAppInFront = useAppInFront();
  const place = usePlace();
  const prayerSettings = usePrayerSettings();
  const alertSettings = useAlertSettings();
  const language = useLanguage();

  useEffect(() => {
    configureNotifications();
    return localNotifications?.addTapListener(CHANNEL_ID, () => router.navigate('/prayer'));
  }, []);

  useEffect(() => {
    if (isAppInFront) void scheduleAlerts();
  }, [isAppInFront, place, prayerSettings, alertSettings, language]);
}
