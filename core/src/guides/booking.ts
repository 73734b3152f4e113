import type { Profile } from '../account';
import type { PayableOrder } from '../checkout';
import { addDays, getSaudiDate, HOUR_MS, instantAt, SAUDI_ZONE, type IsoDate } from '../time';
import { containsRange, countDays, isRangeFree, type DateRange } from './date-ranges';
import type { Mutawwif } from './guide';

export const DEPOSIT_PERCENT = 20;
export const MAX_BOOKING_DAYS = 30;
export const MAX_PARTY_SIZE = 50;
const PAYMENT_WINDOW_MS = 48 * HOUR_MS;
const REFUND_NOTICE_DAYS = 7;

export type BookingStatus =
  'requested' | 'accepted' | 'declined' | 'paid' | 'completed' | 'cancelled';
export const OPEN_BOOKING_STATUSES: BookingStatus[] = ['requested', 'accepted', 'paid'];

export type BookingActor = 'pilgrim' | 'guide' | 'staff';
export type CancelReason = BookingActor | 'expired' | 'lapsed' | 'accountDeleted';

export const DEPOSIT_OUTCOMES = ['unpaid', 'refund', 'forfeit'] as const;
type DepositOutcome = (typeof DEPOSIT_OUTCOMES)[number];

export const BOOKING_ERROR_CODES = [
  'datesUnavailable',
  'datesOutsideWindow',
  'tooManyDays',
  'guideUnavailable',
  'ownProfile',
  'rateChanged',
  'alreadyRequested',
  'statusChanged',
  'termsChanged',
  'alreadyReviewed',
  'missingGuideRole',
] as const;
export type BookingErrorCode = (typeof BOOKING_ERROR_CODES)[number];

export interface BookingPrice {
  dailyRateCents: number;
  totalCents: number;
  depositCents: number;
  currency: string;
}

/** Document `bookings/{id}`. A party's id and name become null when their account is deleted. */
export interface Booking extends PayableOrder, BookingPrice {
  mutawwifId: string | null;
  guideName: string | null;
  pilgrimName: string | null;
  tripId: string | null;
  partySize: number;
  note: string;
  startDate: IsoDate;
  endDate: IsoDate;
  status: BookingStatus;
  acceptedAt: number | null;
  /** The exclusive deadline for the deposit. Set on acceptance. */
  payBy: number | null;
  /** When `status` became `paid`. */
  confirmedAt: number | null;
  /** When `status` became `declined`, `completed` or `cancelled`. */
  closedAt: number | null;
  cancelReason: CancelReason | null;
  /** Both phone numbers are null unless `status` is `paid` or `completed`. */
  guidePhone: string | null;
  pilgrimPhone: string | null;
  reviewStars: number | null;
}

/** The fields of a Booking that every new request starts with. */
export const NEW_BOOKING_FIELDS = {
  status: 'requested',
  acceptedAt: null,
  payBy: null,
  confirmedAt: null,
  closedAt: null,
  cancelReason: null,
  guidePhone: null,
  pilgrimPhone: null,
  reviewStars: null,
} satisfies Partial<Booking>;

export function getBookingDates({ startDate, endDate }: Booking): DateRange {
  return { start: startDate, end: endDate };
}

export function isOpenBooking({ status }: Booking): boolean {
  return OPEN_BOOKING_STATUSES.includes(status);
}

export function isCancelledOrDeclined({ status }: Booking): boolean {
  return status === 'cancelled' || status === 'declined';
}

export function calculatePrice(
  { dailyRateCents, currency }: Pick<Mutawwif, 'dailyRateCents' | 'currency'>,
  dates: DateRange,
): BookingPrice {
  const totalCents = dailyRateCents * countDays(dates);
  const depositCents = Math.round((totalCents * DEPOSIT_PERCENT) / 100);
  return { dailyRateCents, totalCents, depositCents, currency };
}

/** Returns why `dates` cannot be requested, or null if they can. */
export function findDatesError(
  dates: DateRange,
  freeRanges: DateRange[],
  bookingWindow: DateRange,
): BookingErrorCode | null {
  if (!containsRange(bookingWindow, dates)) return 'datesOutsideWindow';
  if (countDays(dates) > MAX_BOOKING_DAYS) return 'tooManyDays';
  if (!isRangeFree(freeRanges, dates)) return 'datesUnavailable';
  return null;
}

/** 48 hours after `acceptedAt`, or the end of `endDate` in Saudi time if that is earlier. */
export function getPaymentDeadline(endDate: IsoDate, acceptedAt: number): number {
  const bookingEndsAt = instantAt(addDays(endDate, 1), '00:00', SAUDI_ZONE);
  return Math.min(acceptedAt + PAYMENT_WINDOW_MS, bookingEndsAt);
}

export function isDepositPayable({ status, payBy }: Booking, now: number): boolean {
  return status === 'accepted' && payBy !== null && now < payBy;
}

/** The time-based transition that is due at `now`, whether or not the sweep has applied it. */
export function getDueTransition(
  booking: Booking,
  now: number,
): 'expired' | 'lapsed' | 'completed' | null {
  const today = getSaudiDate(now);
  if (booking.status === 'accepted' && !isDepositPayable(booking, now)) return 'expired';
  if (booking.status === 'requested' && booking.startDate < today) return 'lapsed';
  if (booking.status === 'paid' && booking.endDate < today) return 'completed';
  return null;
}

export function isCancellable(booking: Booking, now: number): boolean {
  return isOpenBooking(booking) && getDueTransition(booking, now) !== 'completed';
}

export function isReviewable({ status, reviewStars, mutawwifId }: Booking): boolean {
  return status === 'completed' && reviewStars === null && mutawwifId !== null;
}

/** The last Saudi date on which a pilgrim's cancellation refunds the deposit. */
export function getLastRefundableDate({ startDate }: Booking): IsoDate {
  return addDays(startDate, -REFUND_NOTICE_DAYS);
}

/** What happens to the deposit if `actor` cancels `booking` at `now`. */
export function getDepositOutcome(
  booking: Booking,
  actor: BookingActor,
  now: number,
): DepositOutcome {
  if (booking.status !== 'paid') return 'unpaid';
  const isLate = getSaudiDate(now) > getLastRefundableDate(booking);
  return actor === 'pilgrim' && isLate ? 'forfeit' : 'refund';
}

/** How `profile` relates to `booking`. Staff count as the pilgrim on their own bookings. */
export function getBookingActor(booking: Booking, profile: Profile): BookingActor | null {
  if (profile.id === booking.profileId) return 'pilgrim';
  if (profile.id === booking.mutawwifId && profile.role === 'mutawwif') return 'guide';
  return profile.role === 'staff' ? 'staff' : null;
}
