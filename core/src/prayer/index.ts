export * from './alerts';
export { getJakimZoneOnDate } from './jakim-rezoning';
export { resolveMethod, type Method } from './methods';
export * from './place';
export { prayerDay, type PrayerDay } from './prayer-day';
export * from './settings';
export * from './timeline';
