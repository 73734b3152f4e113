import { MAKKAH, planPrayerAlerts, prayerDay, PRAYERS } from '.';
import { instantAt, MINUTE_MS } from '../time';

const DATE = '2026-01-01';
const DAY = prayerDay(MAKKAH, DATE);

function planAlertsAt(clock, alertSettings = {}) {
  const now = instantAt(DATE, clock, MAKKAH.timeZone);
  return planPrayerAlerts(
    MAKKAH,
    now,
    {},
    { enabledPrayers: [...PRAYERS], leadMinutes: 0, ...alertSettings },
  );
}

test('a phone switched on at 15:10 gets no alert for the prayers that it missed', () => {
  expect(planAlertsAt('15:10')[0]).toMatchObject({ prayer: 'asr', firesAt: DAY.asr });
});

test('five prayers are planned twelve days ahead', () => {
  expect(planAlertsAt('00:00').at(-1)).toMatchObject({ prayer: 'isha', date: '2026-01-12' });
});

test("reminders keep the plan below iOS's limit of 64", () => {
  expect(planAlertsAt('00:00', { leadMinutes: 10 })).toHaveLength(60);
});

test('only enabled prayers are planned', () => {
  const alerts = planAlertsAt('00:00', { enabledPrayers: ['fajr'] });
  expect(new Set(alerts.map((alert) => alert.prayer))).toEqual(new Set(['fajr']));
});

test('nothing is planned when every prayer is disabled', () => {
  expect(planAlertsAt('00:00', { enabledPrayers: [] })).toEqual([]);
});

test('a reminder precedes the alert by the lead time', () => {
  const [reminder, alert] = planAlertsAt('00:00', { leadMinutes: 15 });
  expect([reminder.firesAt, alert.firesAt]).toEqual([DAY.fajr - 15 * MINUTE_MS, DAY.fajr]);
});

test('an alert remains when its reminder is already in the past', () => {
  expect(planAlertsAt('15:20', { leadMinutes: 30 })[0].firesAt).toBe(DAY.asr);
});
