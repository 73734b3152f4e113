import { BOOKING_ERROR_CODES, MAX_BOOKING_DAYS } from '@marhala/core/guides';
import { useServerAction } from '@/features/account';
import { useStrings } from './strings';

/** Returns a function that localises a BookingErrorCode, and returns undefined for other reasons. */
export function useBookingErrorMessage(): (reason: string) => string | undefined {
  const t = useStrings();
  return (reason) => {
    const errorCode = BOOKING_ERROR_CODES.find((code) => code === reason);
    return errorCode && t(`error.${errorCode}`, { maxDays: MAX_BOOKING_DAYS });
  };
}

export function useBookingAction(): ReturnType<typeof useServerAction> {
  return useServerAction(useBookingErrorMessage());
}
