import type { Trip } from '@marhala/core/trip';
import { currentLanguage, formatIn } from '@/platform/i18n';
import { confirm, toast } from '@/ui';
import { deleteTrip } from './store/mutations';
import { getStrings } from './strings';

export async function confirmAndDeleteTrip(trip: Trip): Promise<void> {
  const t = getStrings(currentLanguage());
  const dates = formatIn(currentLanguage()).dateRange(trip.arrival, trip.departure);
  const isConfirmed = await confirm({
    title: t('trips.deleteTitle'),
    message: t('trips.deleteMessage', { dates }),
    confirmLabel: t('trips.delete'),
    destructive: true,
  });
  if (!isConfirmed) return;
  deleteTrip(trip.id);
  toast(t('result.tripDeleted'));
}
