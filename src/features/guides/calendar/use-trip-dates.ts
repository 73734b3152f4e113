import { intersectRanges, type DateRange } from '@marhala/core/guides';
import { useCurrentTrip } from '@/features/trip';
import { useBookingWindow } from './use-booking-window';

/** The dates of the current trip that can still be booked, or null if there are none. */
export function useTripDates(): DateRange | null {
  const trip = useCurrentTrip();
  const bookingWindow = useBookingWindow();
  if (!trip) return null;
  return intersectRanges({ start: trip.arrival, end: trip.departure }, bookingWindow);
}
