import { getBookingWindow, type DateRange } from '@marhala/core/guides';
import { HOUR_MS } from '@marhala/core/time';
import { useNow } from '@/platform/visibility';

/** The bookable dates. `start` is today in Saudi time. */
export function useBookingWindow(): DateRange {
  return getBookingWindow(useNow(HOUR_MS));
}
