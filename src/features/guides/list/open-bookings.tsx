import { isOpenBooking } from '@marhala/core/guides';
import { memo, type ReactNode } from 'react';
import { GroupedList, Section } from '@/ui';
import { BookingRow } from '../booking-row';
import { usePilgrimBookings } from '../queries';
import { useStrings } from '../strings';

export const OpenBookings = memo(function OpenBookings(): ReactNode {
  const t = useStrings();
  const openBookings = usePilgrimBookings().data?.filter(isOpenBooking) ?? [];
  if (openBookings.length === 0) return null;
  return (
    <Section title={t('list.yourBookings')}>
      <GroupedList>
        {openBookings.map((booking) => (
          <BookingRow key={booking.id} booking={booking} title={booking.guideName} />
        ))}
      </GroupedList>
    </Section>
  );
});
