import type { Booking } from '@marhala/core/guides';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useFormat } from '@/platform/i18n';
import { ListRow } from '@/ui';
import { STATUS_APPEARANCE } from './booking-status';
import { useSummaryStrings } from './strings/summary';

export function BookingRow({
  booking,
  title,
}: {
  booking: Booking;
  title: string | null;
}): ReactNode {
  const t = useSummaryStrings();
  const format = useFormat();
  return (
    <ListRow
      {...STATUS_APPEARANCE[booking.status]}
      title={title ?? t('deletedAccount')}
      detail={`${format.dateRange(booking.startDate, booking.endDate)}\n${t(`status.${booking.status}`)}`}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    />
  );
}
