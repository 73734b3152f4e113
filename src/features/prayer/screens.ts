export { AlertsScreen } from './alerts/alerts-screen';
export { MonthScreen } from './month/month-screen';
export { loadPlacesModule as preloadData } from './place/places-module';
export { PrayerSettingsScreen } from './settings/settings-screen';
export { PrayerScreen } from './times/prayer-screen';
