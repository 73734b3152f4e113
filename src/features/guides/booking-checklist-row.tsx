import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { ListRow } from '@/ui';
import { STATUS_APPEARANCE } from './booking-status';
import { usePilgrimBookings } from './queries';
import { useSummaryStrings } from './strings/summary';
import { findTripBooking, hasDateMismatch, type TripDates } from './trip-booking';

export function BookingChecklistRow({ trip }: { trip: TripDates }): ReactNode {
  const t = useSummaryStrings();
  const format = useFormat();
  const booking = findTripBooking(usePilgrimBookings().data ?? [], trip);
  if (!booking) {
    return (
      <ListRow
        icon="account-star-outline"
        tone="muted"
        title={t('checklist.title')}
        detail={t('checklist.notBooked')}
        onPress={() => router.navigate('/guides')}
      />
    );
  }
  const isMismatched = hasDateMismatch(booking, trip);
  const dates = isMismatched
    ? t('checklist.dateMismatch')
    : format.dateRange(booking.startDate, booking.endDate);
  return (
    <ListRow
      icon={isMismatched ? 'calendar-alert' : 'account-star-outline'}
      tone={isMismatched ? 'warning' : STATUS_APPEARANCE[booking.status].tone}
      title={t('checklist.title')}
      detail={`${t(`status.${booking.status}`)} · ${dates}`}
      onPress={() => router.navigate(`/bookings/${booking.id}`)}
    />
  );
}
