export { NotFound as PrayerScreen } from '@/ui';
