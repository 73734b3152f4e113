import { intersectRanges, type DateRange } from '@marhala/core/guides';
import { useMemo } from 'react';
import { useCurrentTrip } from '@/features/trip';
import { useBookingWindow } from './use-booking-window';

/** The dates of the current trip that can still be booked, or null if there are none. */
export function useTripDates(): DateRange | null {
  const trip = useCurrentTrip();
  const { start, end } = useBookingWindow();
  return useMemo(
    () => trip && intersectRanges({ start: trip.arrival, end: trip.departure }, { start, end }),
    [trip, start, end],
  );
}
