import {
  getBookingDates,
  isOpenBooking,
  type Booking,
  type BookingStatus,
  type DateRange,
} from '@marhala/core/guides';
import type { Trip } from '@marhala/core/trip';

export type TripDates = Pick<Trip, 'id' | 'arrival' | 'departure'>;

const STATUSES_BY_PRIORITY: BookingStatus[] = ['accepted', 'paid', 'requested', 'completed'];

export function overlapsTrip({ start, end }: DateRange, trip: TripDates): boolean {
  return start <= trip.departure && trip.arrival <= end;
}

/** True if `booking` is open and has a day outside `trip`, as after the trip's dates are edited. */
export function hasDateMismatch(booking: Booking, trip: TripDates): boolean {
  return (
    isOpenBooking(booking) && (booking.startDate < trip.arrival || booking.endDate > trip.departure)
  );
}

/**
 * The booking for the checklist of `trip`: one with a date mismatch, else an open or completed
 * one, else the newest. `bookings` must be sorted newest first.
 */
export function findTripBooking(bookings: Booking[], trip: TripDates): Booking | undefined {
  const tripBookings = bookings.filter(
    (booking) => booking.tripId === trip.id || overlapsTrip(getBookingDates(booking), trip),
  );
  const mismatchedBooking = tripBookings.find((booking) => hasDateMismatch(booking, trip));
  if (mismatchedBooking) return mismatchedBooking;
  for (const status of STATUSES_BY_PRIORITY) {
    const booking = tripBookings.find((candidate) => candidate.status === status);
    if (booking) return booking;
  }
  return tripBookings[0];
}
