export { NextPrayerHero } from './hero/next-prayer-hero';
export { getPrayerName, TIME_ICONS, useMethodSummary, useTodayLine } from './labels';
export { pickPlace } from './place/place-picker';
export { PlaceRequired } from './place/place-required';
export { getPlace, usePlace } from './place/place-store';
export { getPrayerSettings, usePrayerSettings } from './settings/settings-store';
export { usePrayerBackgroundTasks } from './use-background-tasks';
