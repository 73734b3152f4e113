import { MINUTE_MS } from '../time';
import type { Place } from './place';
import { PRAYERS, type Prayer, type PrayerSettings } from './settings';
import { listUpcomingPrayers, type PrayerEvent } from './timeline';

export interface AlertSettings {
  enabledPrayers: Prayer[];
  /** Minutes before each prayer at which an additional reminder fires. 0 disables reminders. */
  leadMinutes: number;
}

export interface PrayerAlert extends PrayerEvent {
  firesAt: number;
  /** 0 for the alert at the start of the prayer. */
  leadMinutes: number;
}

export const LEAD_MINUTE_OPTIONS = [0, 5, 10, 15, 30, 60];

/** iOS keeps 64 pending notifications per app. The remainder is left for other uses. */
const MAX_ALERT_COUNT = 60;

/** Plans the next `MAX_ALERT_COUNT` alerts in chronological order. All of them fire after `now`. */
export function planPrayerAlerts(
  place: Place,
  now: number,
  settings: Partial<PrayerSettings>,
  { enabledPrayers, leadMinutes }: AlertSettings,
): PrayerAlert[] {
  if (enabledPrayers.length === 0) return [];
  const dayCount = Math.ceil(MAX_ALERT_COUNT / enabledPrayers.length);
  const leadTimes = leadMinutes > 0 ? [leadMinutes, 0] : [0];
  return listUpcomingPrayers(place, now, dayCount * PRAYERS.length, settings)
    .filter((event) => enabledPrayers.includes(event.prayer))
    .flatMap((event) =>
      leadTimes.map((minutes) => ({
        ...event,
        leadMinutes: minutes,
        firesAt: event.startsAt - minutes * MINUTE_MS,
      })),
    )
    .filter((alert) => alert.firesAt > now)
    .sort((a, b) => a.firesAt - b.firesAt)
    .slice(0, MAX_ALERT_COUNT);
}
